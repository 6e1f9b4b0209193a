// Stops a course from going to those who join later. Whoever has it keeps it.
import { audienceInput } from '../../domain/schemas/training.js';
import { readDoc } from '../core/documents.js';

const run = async ({ input, caller }, { db }) => {
    const ref = db.doc(`courseAudiences/${input.audienceId}`);
    if ((await readDoc(db, ref))?.employerId === caller.uid) {
        await ref.delete();
    }
};

export const closeAudience = { who: 'employer', input: audienceInput, run };
