// Makes a lesson of an upload that is whole and playable, at the end of its course.
import { FieldValue } from 'firebase-admin/firestore';
import { refuse } from '../../domain/refusal.js';
import { lessonInput } from '../../domain/schemas/training.js';
import { readDoc } from '../core/documents.js';
import { checkPlayable } from './playable.js';
import { readOpenUpload, refusingUpload, uploadRef } from './uploads.js';
import { digestOf, missingPartsOf, readerOf } from './videoParts.js';

const measure = async (upload, files) =>
    (await digestOf(upload, files)) === upload.sha256
        ? checkPlayable(readerOf(upload, files), upload.sizeBytes)
        : refuse('video-damaged');

const makeLesson = async (call, server) => {
    const { db, files } = server;
    const upload = await readOpenUpload(call, server);
    if ((await missingPartsOf(upload, files)).length > 0) {
        refuse('upload-incomplete');
    }
    const durationS = await measure(upload, files).catch(refusingUpload(upload, server));
    await db.runTransaction(async (transaction) => {
        const { id, status, expiresAt, ...lesson } = await readOpenUpload(call, server, transaction);
        transaction.create(db.doc(`lessons/${id}`), { ...lesson, durationS });
        transaction.update(db.doc(`courses/${lesson.courseId}`), { lessonIds: FieldValue.arrayUnion(id) });
        transaction.delete(uploadRef(db, id));
    });
};

// A repeat finds no upload, because the lesson has taken its place.
const run = (call, server) =>
    makeLesson(call, server).catch(async (error) => {
        const lesson = await readDoc(server.db, server.db.doc(`lessons/${call.input.lessonId}`));
        if (lesson?.employerId !== call.caller.uid) {
            throw error;
        }
    });

export const finishUpload = { who: 'employer', verified: true, input: lessonInput, run };
