// One process for each employer gathers the marked workers into runs, so that a crew that leaves together
// does not fight over the wallet. Two at once waste work, and pay nobody twice.
import { pagesOf, rowsOf } from '../../core/documents.js';
import { CHUNK_SIZE, inLanes, leaseEnd, resumeEach } from '../longWork.js';
import { callGatherer, gatheringRefOf } from './callGatherer.js';
import { discardLeftDrafts, payDay } from './payDay.js';
import { recordWaits } from './recordWaits.js';
import { sortDays } from './sortDays.js';

const MOST_REFUSALS = 5;
const MARKS_PER_SWEEP = 500;

const marked = ({ db }) => db.collection('crew').where('payDue', '==', true);

const readMarked = async (employerId, server) =>
    rowsOf(await marked(server).where('employerId', '==', employerId).limit(CHUNK_SIZE).get());

// Resolves to how many of the round's runs were refused.
const payRound = async (employerId, crews, server) => {
    const workers = await sortDays(server.db, crews, server);
    let refusals = 0;
    for (const date of new Set(workers.map(({ payDate }) => payDate).filter(Boolean))) {
        const workerIds = workers.filter(({ payDate }) => payDate === date).map(({ crew }) => crew.workerId);
        refusals += Number(!(await payDay({ employerId, date, workerIds }, server)));
    }
    await recordWaits(
        employerId,
        crews.map(({ workerId }) => workerId),
        server,
    );
    return refusals;
};

const payAllMarked = async (employerId, server) => {
    const ref = gatheringRefOf(employerId, server);
    for (let refusals = 0; refusals < MOST_REFUSALS;) {
        const crews = await readMarked(employerId, server);
        if (crews.length === 0) {
            await ref.delete();
            // Whoever checked out just now found this gatherer still there, and started no other.
            return (await readMarked(employerId, server)).length > 0 && callGatherer(employerId, server);
        }
        await ref.update({ resumeAt: leaseEnd(server) }).catch(() => null);
        refusals += await payRound(employerId, crews, server);
    }
    return false;
};

// While the employer's own runs keep getting in the way, the sweep comes back to it.
const gather = ({ id: employerId }, server) =>
    payAllMarked(employerId, server).catch(
        (error) => error.reason === 'payroll-busy' || Promise.reject(error),
    );

export const gatherPay = {
    on: 'written',
    document: 'payGatherings/{employerId}',
    run: async ({ before, after }, server) => after && after.token !== before?.token && gather(after, server),
};

export const resumeGatherings = async (server) => {
    const crews = rowsOf(await marked(server).select('employerId').limit(MARKS_PER_SWEEP).get());
    await inLanes(new Set(crews.map(({ employerId }) => employerId)), (id) => callGatherer(id, server));
    const resume = async (gathering) => {
        await discardLeftDrafts(gathering.id, server);
        await gather(gathering, server);
    };
    await resumeEach('payGatherings', resume, server);
};

const hasMore = (before, after) => after.walletBalanceFen > before.walletBalanceFen;

// Days that waited for money are paid as soon as some comes in, by whichever way.
export const payWhenFunded = {
    on: 'written',
    document: 'employers/{employerId}',
    async run({ before, after }, server) {
        if (!before || !after || !hasMore(before, after)) {
            return;
        }
        const { db } = server;
        const short = db
            .collection('crew')
            .where('employerId', '==', after.id)
            .where('waitReasons', 'array-contains', 'wallet');
        for await (const crews of pagesOf(short.select(), CHUNK_SIZE)) {
            const batch = db.batch();
            crews.forEach(({ id }) => batch.update(db.doc(`crew/${id}`), { payDue: true }));
            await batch.commit();
            await callGatherer(after.id, server);
        }
    },
};
