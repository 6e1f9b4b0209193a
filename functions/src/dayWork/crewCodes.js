// An employer makes a job's code, or stops it. A job has one at a time.
import { randomInt } from 'node:crypto';
import { CREW_CODE_DIGITS } from '../../domain/dayWork/crewCode.js';
import { oneJobInput } from '../../domain/schemas/dayWork.js';
import { pagesOf, readDoc, readOwnDoc } from '../core/documents.js';
import { readOwnOpenJob } from '../hiring/ownOpenJob.js';
import { codeRefOf } from './passes.js';

const PAGE_ROWS = 200;

export const withCode = (code, { db }) => db.collection('crewCodes').where('code', '==', code).limit(1);

const unusedCode = async (transaction, server) => {
    const code = String(randomInt(10 ** (CREW_CODE_DIGITS - 1), 10 ** CREW_CODE_DIGITS));
    return (await transaction.get(withCode(code, server))).empty ? code : unusedCode(transaction, server);
};

export const makeCode = {
    who: 'employer',
    verified: true,
    input: oneJobInput,
    async run({ input: { jobId }, caller: { uid: employerId } }, server) {
        await readOwnOpenJob(jobId, employerId, server);
        return server.db.runTransaction(async (transaction) => {
            const ref = codeRefOf(jobId, server);
            const code = (await readDoc(transaction, ref))?.code ?? (await unusedCode(transaction, server));
            transaction.set(ref, { jobId, employerId, code });
            return { code };
        });
    },
};

export const stopCode = {
    who: 'employer',
    input: oneJobInput,
    async run({ input: { jobId }, caller }, server) {
        const { db } = server;
        await readOwnDoc(db, db.doc(`jobs/${jobId}`), caller.uid, 'employerId');
        await codeRefOf(jobId, server).delete();
        // These are void already. Deleting them takes them off their holders' screens.
        for await (const passes of pagesOf(
            db.collection('jobPasses').where('jobId', '==', jobId),
            PAGE_ROWS,
        )) {
            const batch = db.batch();
            passes.filter(({ code }) => code).forEach(({ id }) => batch.delete(db.doc(`jobPasses/${id}`)));
            await batch.commit();
        }
        return {};
    },
};
