// An upload is 'open' until it becomes a lesson of the same id, or is 'refused' or 'cancelled'.
import { Refusal, refuse } from '../../domain/refusal.js';
import { readDoc, readOwnDoc } from '../core/documents.js';

const PASSING_FAULTS = ['not-found', 'storage-unavailable'];

export const uploadRef = (db, lessonId) => db.doc(`lessonUploads/${lessonId}`);

export const readOpenUpload = async ({ input, caller }, { db }, reader = db) => {
    const upload = await readOwnDoc(reader, uploadRef(db, input.lessonId), caller.uid, 'employerId');
    return upload.status === 'open' ? upload : refuse(upload.fault ?? 'not-found');
};

// The record stays until it expires, so that a part which was still on its way is cleared then.
export const closeUpload = async (lessonId, outcome, { db, files }) => {
    const upload = await db.runTransaction(async (transaction) => {
        const unfinished = await readDoc(transaction, uploadRef(db, lessonId));
        if (unfinished) {
            transaction.update(uploadRef(db, lessonId), outcome);
        }
        return unfinished;
    });
    if (upload) {
        await files.remove(upload.videoUrl);
    }
};

// Catches a fault of the video itself, which ends its upload.
export const refusingUpload = (upload, server) => async (error) => {
    if (error instanceof Refusal && !PASSING_FAULTS.includes(error.reason)) {
        await closeUpload(upload.id, { status: 'refused', fault: error.reason }, server);
    }
    throw error;
};
