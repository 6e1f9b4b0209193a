// Which workers a draft selects.
import { LIMITS } from '../../../domain/limits.js';
import { refuse } from '../../../domain/refusal.js';
import { chunksOf, pagesOf } from '../../core/documents.js';
import { CHUNK_SIZE } from '../longWork.js';
import { readLines, readParts } from '../runRecords.js';
import { CREW_PAY_FIELDS, readCrews } from '../workRecords.js';

const CREW_PAGE = 2000;

export const checkRunSize = (workerCount) => {
    if (workerCount > LIMITS.workersPerRun) {
        refuse('run-too-large', { max: LIMITS.workersPerRun });
    }
};

const isAtSite = ({ crew, timesheets }, { siteId, periodStart, periodEnd }) =>
    crew.siteIds.includes(siteId) ||
    timesheets
        .flatMap(({ shifts }) => shifts)
        .some(
            ({ date, ...shift }) =>
                shift.siteId === siteId && !shift.payslipId && periodStart <= date && date <= periodEnd,
        );

// Someone who left before the period, has been through a run since, and has nothing left to be paid.
const isClosedAccount = ({ crew, line }, { periodStart }) =>
    crew.lastDate < periodStart &&
    crew.lastDate <= (crew.lastPeriodEnd ?? '') &&
    !line.payable &&
    line.flags.length === 0;

// Spares drafting thousands of lines when those who are sure to be selected are too many already.
const checkHeadcount = async (everyone, { siteId, periodStart }) => {
    const assigned = siteId ? everyone.where('siteIds', 'array-contains', siteId) : everyone;
    const employed = assigned.where('lastDate', '>=', periodStart).limit(LIMITS.workersPerRun + 1);
    checkRunSize((await employed.count().get()).data().count);
};

async function* wholeCrew(order, { db }) {
    const everyone = db.collection('crew').where('employerId', '==', order.employerId);
    let checked;
    for await (const page of pagesOf(everyone.select(...CREW_PAY_FIELDS), CREW_PAGE)) {
        if (page.length === CREW_PAGE) {
            await (checked ??= checkHeadcount(everyone, order));
        }
        yield* chunksOf(page, CHUNK_SIZE);
    }
}

// What `writeDraft` takes. The server's own orders may narrow their workers with `selects`.
export const selectionOf = (order, server) => {
    const { employerId, siteId, workerIds, selects } = order;
    if (workerIds) {
        return {
            chunks: chunksOf([...new Set(workerIds)], CHUNK_SIZE),
            load: async (chunk) => ({
                crews: await readCrews(server.db, employerId, chunk, server, CREW_PAY_FIELDS),
            }),
            selects,
        };
    }
    return {
        chunks: wholeCrew(order, server),
        load: (crews) => ({ crews }),
        selects: (worker) => !isClosedAccount(worker, order) && (!siteId || isAtSite(worker, order)),
    };
};

// For a refresh: everyone who has a line, and whoever has joined the crew or the site since.
export const reselectionOf = async (run, server) => {
    const lined = new Set((await readParts(run, 'drafted', server)).flatMap(({ workerIds }) => workerIds));
    const { chunks, load, selects } = selectionOf(
        { ...run, workerIds: run.selection === 'chosen' && [...lined] },
        server,
    );
    const withLines = async (chunk) => {
        const { crews } = await load(chunk);
        const lines = await readLines(
            run,
            crews.map(({ workerId }) => workerId),
            server,
        );
        const previousLines = crews.map(
            ({ payslipCount }, index) => lines[index] ?? { netFen: 0, payslipCount },
        );
        return { crews, previousLines };
    };
    return {
        chunks,
        load: withLines,
        selects: (worker) => lined.has(worker.crew.workerId) || selects(worker),
    };
};
