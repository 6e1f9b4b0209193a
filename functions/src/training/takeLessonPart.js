// Stores one part of an upload, and refuses a video that will not play as soon as that shows.
import { refuse } from '../../domain/refusal.js';
import { lessonBytesInput } from '../../domain/schemas/training.js';
import { isOuterPart, partsOf } from '../../domain/training/parts.js';
import { checkPlayable } from './playable.js';
import { readOpenUpload, refusingUpload } from './uploads.js';
import { partKeyOf, readerOf } from './videoParts.js';

const unlessPartsAreMissing = (error) => (error.reason === 'not-found' ? null : Promise.reject(error));

const run = async (call, server) => {
    const { input, bytes } = call;
    const upload = await readOpenUpload(call, server);
    const part =
        partsOf(upload.sizeBytes).find(
            ({ start, end }) => start === input.offset && end - start === bytes.length,
        ) ?? refuse('invalid');
    await server.files.write(partKeyOf(upload, part), bytes);
    if (isOuterPart(part, upload.sizeBytes)) {
        await checkPlayable(readerOf(upload, server.files), upload.sizeBytes)
            .catch(unlessPartsAreMissing)
            .catch(refusingUpload(upload, server));
    }
};

export const takeLessonPart = { who: 'employer', verified: true, input: lessonBytesInput, run };
