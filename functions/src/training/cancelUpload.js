// Gives up an upload and clears its parts.
import { lessonInput } from '../../domain/schemas/training.js';
import { readOwnDoc } from '../core/documents.js';
import { closeUpload, uploadRef } from './uploads.js';

const run = async ({ input: { lessonId }, caller }, server) => {
    await readOwnDoc(server.db, uploadRef(server.db, lessonId), caller.uid, 'employerId');
    await closeUpload(lessonId, { status: 'cancelled' }, server);
};

export const cancelUpload = { who: 'employer', input: lessonInput, run };
