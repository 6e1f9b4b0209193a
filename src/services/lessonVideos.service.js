// A lesson's video, up and down, a part at a time. A `transfer` is { signal, onProgress(fraction),
// insist(step) }, where `insist` repeats a step for as long as the server may yet answer.
import { sumOf } from '@gongdao/functions/domain/numbers.js';
import { refuse } from '@gongdao/functions/domain/refusal.js';
import { checkVideoSize } from '@gongdao/functions/domain/schemas/training.js';
import { isOuterPart, partsOf } from '@gongdao/functions/domain/training/parts.js';
import { serverCall } from './calls.service.js';
import { downloadFile, uploadFile } from './files.service.js';

const openUpload = serverCall('training.beginUpload');
const finishUpload = serverCall('training.finishUpload', { timeoutMs: 120_000 });

export const cancelUpload = serverCall('training.cancelUpload');

export const pickVideo = async (_, { device }) => {
    const file = (await device.videos.pick()) ?? refuse('cancelled');
    checkVideoSize(file.size);
    return file;
};

// Resolves to what sendVideo takes. The server knows a video by its hash, and asks only for the parts it lacks.
export const beginUpload = async ({ courseId, title, file }, context) => {
    const sha256 = await context.device.videos.sha256(file);
    return { file, ...(await openUpload({ courseId, title, sizeBytes: file.size, sha256 }, context)) };
};

export const sendVideo = async ({ lessonId, file, parts }, { signal, onProgress, insist }, context) => {
    const { videos } = context.device;
    const outerFirst = (one, other) => isOuterPart(other, file.size) - isOuterPart(one, file.size);
    let left = sumOf(parts, ({ start, end }) => end - start);

    for (const { start, end } of [...parts].sort(outerFirst)) {
        const report = (share) => onProgress(1 - (left - share * (end - start)) / file.size);
        report(0);
        const piece = await videos.slice(file, { start, end, name: `${lessonId}-${start}` });
        const request = { input: { lessonId, offset: start }, file: piece, signal, onProgress: report };
        await insist(() => uploadFile('lessonPart', request, context)).finally(() => videos.discard(piece));
        left -= end - start;
    }
    onProgress(1);
    await insist(() => finishUpload({ lessonId }, context));
    await videos.discard(file);
};

// What is kept is always the video's true beginning, so its size says where to go on from.
export const fetchVideo = async ({ id, sizeBytes }, { signal, onProgress, insist }, context) => {
    const { uid, device } = context;
    const { videos } = device;
    const kept = await videos.keptSize(uid, id);

    for (const { start, end } of partsOf(sizeBytes).filter((part) => part.end > kept)) {
        const offset = Math.max(start, kept);
        const report = (share) => onProgress((offset + share * (end - offset)) / sizeBytes);
        report(0);
        const request = {
            input: { lessonId: id, offset },
            name: `${id}-${offset}`,
            signal,
            onProgress: report,
        };
        const piece = await insist(async () => {
            const file = await downloadFile('lessonPart', request, context);
            // A Wi-Fi sign-in page, or half a part, must never get into the video.
            return (await videos.sizeOf(file)) === end - offset ? file : refuse('unreachable');
        });
        // Judged by the size afterwards, since iOS reports no error for a full disk.
        await videos.appendKept(uid, id, piece).catch(() => {});
        await videos.discard(piece);
        if ((await videos.keptSize(uid, id)) !== end) {
            refuse('no-room-for-lesson');
        }
    }
};
