// Either party names the last day of work. What is unpaid stays payable.
import { termsAfterEnding } from '../../domain/contracts/terms.js';
import { chinaDate } from '../../domain/dates.js';
import { endEmploymentInput } from '../../domain/schemas/contracts.js';
import { addAlert } from '../alerts/addAlert.js';
import { readOwnDoc } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { settleContract, voided } from './closeOffer.js';
import { crewFieldsFor, endEarly } from './employments.js';
import { readOpenNewTerms } from './newTerms.js';

export const endEmployment = {
    who: 'member',
    input: endEmploymentInput,
    run: ({ input: { crewId, lastDate, reason = '' }, caller }, server) =>
        withoutLocks(server.db, async (transaction) => {
            const ref = server.db.doc(`crew/${crewId}`);
            const crew = await readOwnDoc(transaction, ref, caller.uid, 'employerId', 'workerId');
            const fields = crewFieldsFor(termsAfterEnding(crew, lastDate, chinaDate(server.clock.now())));
            // Signing these later would undo the ending.
            const newTerms = await readOpenNewTerms(transaction, crew, server);
            if (newTerms) {
                settleContract(transaction, newTerms, voided('ended'), server);
            }
            const cutShort = crew.terms.filter(({ endDate }) => endDate > lastDate);
            if (cutShort.length > 0) {
                const { employerId, workerId, workerName, companyName } = crew;
                const contractId = cutShort[0].employmentId;
                const ending = { endDate: lastDate, by: caller.role, reason };
                cutShort.forEach((terms) => endEarly(transaction, terms, ending, server));
                transaction.update(ref, fields);
                const [to, kind] =
                    caller.uid === workerId
                        ? [employerId, 'worker-leaving']
                        : [workerId, 'employment-ending'];
                const params = { contractId, workerName, companyName, lastDate };
                addAlert(transaction, { to, kind, key: `${contractId} ${lastDate}`, params }, server);
            }
            return { lastDate: fields.lastDate };
        }),
};
