// Counts what an employer owes and how it has paid: at midnight, in the morning, and after its runs.
import { AggregateField } from 'firebase-admin/firestore';
import { addDays, chinaDate, chinaInstant, chinaTime } from '../../../domain/dates.js';
import { accountOf, paydaysOf, payRecordOf, recordStartOn } from '../../../domain/pay/payRecord.js';
import { pagesOf, readDocs } from '../../core/documents.js';
import { withoutLocks } from '../../core/withoutLocks.js';
import { leaseEnd, resumeEach } from '../longWork.js';
import { readUnpaidTimesheets } from '../workRecords.js';
import { dueRefOf } from './dueRecord.js';
import { remind, REMIND_AT } from './remind.js';

const CREW_PAGE = 500;

const readAccounts = async (employerId, today, server) => {
    const { db } = server;
    const accounts = [];
    for await (const crews of pagesOf(
        db.collection('crew').where('employerId', '==', employerId),
        CREW_PAGE,
    )) {
        const timesheets = await readUnpaidTimesheets(db, crews, server);
        accounts.push(...crews.map((crew, index) => accountOf(crew, timesheets[index], today)));
    }
    return accounts;
};

const sumRuns = async (employerId, today, { db }) => {
    const sums = db
        .collection('payrollRuns')
        .where('employerId', '==', employerId)
        .where('confirmedAt', '>=', chinaInstant(recordStartOn(today)))
        .aggregate({ lateFen: AggregateField.sum('lateFen'), onTimeFen: AggregateField.sum('onTimeFen') });
    return (await sums.get()).data();
};

const recount = async ({ employerId, lastTurn }, server) => {
    const { db, clock } = server;
    const refs = [dueRefOf(employerId, server), db.doc(`companyCards/${employerId}`)];
    const countedAt = clock.now();
    const today = chinaDate(countedAt);
    const isDaytime = chinaTime(countedAt) >= REMIND_AT;
    const nextAt = isDaytime ? chinaInstant(addDays(today, 1)) : chinaInstant(today, REMIND_AT);

    await refs[0].update({ resumeAt: leaseEnd(server) }).catch(() => null);
    const accounts = await readAccounts(employerId, today, server);
    const payRecord = payRecordOf(accounts, await sumRuns(employerId, today, server), today);
    const paydays = paydaysOf(accounts);

    await withoutLocks(db, async (transaction) => {
        const [due, card] = await readDocs(transaction, refs);
        // The account was deleted meanwhile.
        if (!due || !card) {
            return;
        }
        // If a confirm ended meanwhile, these figures stand only until the next sweep.
        const next =
            due.lastTurn === lastTurn ? { resumeAt: nextAt, outdated: false } : { resumeAt: countedAt };
        remind(
            transaction,
            { employerId, paydays },
            { today, renew: isDaytime && due.remindedOn !== today },
            server,
        );
        transaction.update(refs[0], { paydays, countedAt, ...next, ...(isDaytime && { remindedOn: today }) });
        transaction.update(refs[1], { payRecord });
    });
};

export const recountWagesDue = (server) => resumeEach('wagesDue', recount, server);
