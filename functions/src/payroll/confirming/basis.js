// A part's basis: the versions of the records that its lines were drafted from, and what paying the lines
// does to the timesheets. Decoding timesheets is most of a confirm's cost, and unchanged ones need none.
import { sheetsOncePaid } from '../../../domain/pay/claim.js';
import { recheckLine } from '../../../domain/pay/lines.js';
import { earningsIn } from '../../../domain/pay/trace.js';
import { versionOf } from '../../core/documents.js';
import { readUnpaidTimesheets } from '../workRecords.js';

const versionsOf = ({ crew, timesheets }) => [crew, ...timesheets].map(versionOf).join();

// `workers` are { crew, timesheets, line }.
export const basisOf = (workers) =>
    JSON.stringify(
        workers.map((worker) => ({
            versions: versionsOf(worker),
            sheets: sheetsOncePaid(worker, earningsIn(worker.line)),
        })),
    );

const withTimesheets = async (transaction, workers, server, fields) => {
    const crews = workers.map(({ crew }) => crew);
    const unpaid = await readUnpaidTimesheets(transaction, crews, server, fields);
    return workers.map((worker, index) => ({ ...worker, timesheets: unpaid[index] }));
};

const asDrafted = ({ line, drafted: { sheets } }) => ({
    earnings: earningsIn(line),
    repayments: line.repayments,
    sheets,
});

const valuedAgain = (worker) => {
    const pay = recheckLine(worker.line, worker.crew, worker.timesheets);
    return pay && { ...pay, sheets: sheetsOncePaid(worker, pay.earnings), valuedAgain: true };
};

// Resolves to a map from each payable line to { earnings, repayments, sheets } as the records stand now, or
// to null if it is stale. A part that was added by hand has no basis.
export const readPay = async (transaction, { basis, crews, lines }, server) => {
    const drafted = JSON.parse(basis ?? '[]');
    const payable = lines
        .map((line, index) => ({ line, crew: crews[index], drafted: drafted[index] }))
        .filter(({ line }) => line.payable);
    const glanced = await withTimesheets(transaction, payable, server, []);
    const isUnchanged = (worker) => worker.drafted?.versions === versionsOf(worker);
    const changed = await withTimesheets(
        transaction,
        glanced.filter((worker) => !isUnchanged(worker)),
        server,
    );
    return new Map([
        ...glanced.filter(isUnchanged).map((worker) => [worker.line, asDrafted(worker)]),
        ...changed.map((worker) => [worker.line, valuedAgain(worker)]),
    ]);
};
