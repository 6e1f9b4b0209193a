// The sweep that clears uploads which nobody came back to.
import { pagesOf } from '../core/documents.js';
import { closeUpload, uploadRef } from './uploads.js';

export const clearAbandonedUploads = async (server) => {
    const { db, clock } = server;
    for await (const expired of pagesOf(
        db.collection('lessonUploads').where('expiresAt', '<=', clock.now()),
        50,
    )) {
        for (const { id } of expired) {
            await closeUpload(id, { status: 'cancelled' }, server);
            await uploadRef(db, id).delete();
        }
    }
};
