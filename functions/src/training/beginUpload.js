// Opens an upload, or takes up the unfinished one of the same video, and says which parts to send.
import { DAY_MS } from '../../domain/dates.js';
import { LIMITS } from '../../domain/limits.js';
import { refuse } from '../../domain/refusal.js';
import { uploadInput } from '../../domain/schemas/training.js';
import { readDoc, rowsOf } from '../core/documents.js';
import { readOwnCourse } from './ownCourse.js';
import { uploadRef } from './uploads.js';
import { missingPartsOf, videoFolderOf } from './videoParts.js';

const KEPT_FOR_MS = DAY_MS;

const openUploadsOf = (db, courseId) =>
    db
        .collection('lessonUploads')
        .where('courseId', '==', courseId)
        .where('status', '==', 'open')
        .limit(LIMITS.lessonsPerCourse);

const run = async (call, server) => {
    const { input, caller, newId } = call;
    const { db, clock, files } = server;
    const video = await db.runTransaction(async (transaction) => {
        const course = await readOwnCourse(call, server, transaction);
        const finished = await readDoc(transaction, db.doc(`lessons/${newId}`));
        if (finished) {
            return finished;
        }
        const open = rowsOf(await transaction.get(openUploadsOf(db, course.id)));
        const same = open.find(
            ({ sha256, sizeBytes }) => sha256 === input.sha256 && sizeBytes === input.sizeBytes,
        );
        if (!same && course.lessonIds.length + open.length >= LIMITS.lessonsPerCourse) {
            refuse('course-full', { max: LIMITS.lessonsPerCourse });
        }
        const id = same?.id ?? newId;
        const upload = {
            ...input,
            employerId: caller.uid,
            videoUrl: videoFolderOf(caller.uid, id),
            status: 'open',
            expiresAt: clock.now() + KEPT_FOR_MS,
        };
        transaction.set(uploadRef(db, id), upload);
        return { ...upload, id };
    });
    return { lessonId: video.id, parts: await missingPartsOf(video, files) };
};

export const beginUpload = { who: 'employer', verified: true, input: uploadInput, run };
