// A lesson's video on the volume. It stays in its parts, so no request ever holds or joins the whole.
import { createHash } from 'node:crypto';
import { partsOf } from '../../domain/training/parts.js';

export const videoFolderOf = (employerId, lessonId) => `lessons/${employerId}/${lessonId}`;

export const partKeyOf = ({ videoUrl }, { index }) => `${videoUrl}/${index}`;

export const missingPartsOf = async ({ videoUrl, sizeBytes }, files) => {
    const held = await files.list(videoUrl);
    return partsOf(sizeBytes).filter(({ index }) => !held.includes(String(index)));
};

// Returns (from, to) => those bytes of the video.
export const readerOf = (video, files) => async (from, to) => {
    const pieces = [];
    for (const part of partsOf(video.sizeBytes).filter(({ start, end }) => start < to && from < end)) {
        const bytes = await files.read(partKeyOf(video, part));
        pieces.push(bytes.subarray(Math.max(from - part.start, 0), to - part.start));
    }
    return pieces.length === 1 ? pieces[0] : Buffer.concat(pieces);
};

export const digestOf = async (video, files) => {
    const hash = createHash('sha256');
    for (const part of partsOf(video.sizeBytes)) {
        for await (const chunk of await files.stream(partKeyOf(video, part))) {
            hash.update(chunk);
        }
    }
    return hash.digest('hex');
};
