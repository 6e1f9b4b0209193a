// The one function behind every figure: the Wallet, the calendar, the cap, a draft and a payslip.
import { sumOf } from '../numbers.js';
import { PAY_RULES } from './payTypes.js';
import { covers, within } from './spans.js';

const compare = (one, other) => (one === other ? 0 : one < other ? -1 : 1);

const inOrder = (one, other) =>
    compare(one.date, other.date) || compare(one.inAt, other.inAt) || compare(one.id, other.id);

// `kind` is 'shifts' or 'tallies'. A month with no timesheet may be given as null.
export const recordsIn = (timesheets, kind, spans) =>
    []
        .concat(...timesheets.map((timesheet) => timesheet?.[kind] ?? []))
        .filter(({ date }) => covers(spans, date))
        .sort(inOrder);

// The unpaid work dated in `spans`, as one earning for each contract that has any. A quantity is
// milliseconds, days or pieces. `withPaid` counts paid work too; `takes` narrows the records.
export const earningsOf = (crew, timesheets, spans, { withPaid = false, takes = () => true } = {}) =>
    crew.terms.flatMap((terms) => {
        const { employmentId, jobTitle, payType, wageFen } = terms;
        const inForce = within(spans, { first: terms.startDate, last: terms.endDate });
        const taken = (kind) =>
            recordsIn(timesheets, kind, inForce).filter((record) => takes(record, payType));
        const work = PAY_RULES[payType](terms, {
            spans: inForce,
            shifts: taken('shifts'),
            tallies: taken('tallies'),
            isPaid: ({ payslipId }) => !withPaid && Boolean(payslipId),
            paidSpans: withPaid ? [] : crew.paidSpans,
        });
        const quantity = sumOf(work, (item) => item.quantity);
        const amountFen = totalOf(work);
        return work.length > 0
            ? [{ employmentId, jobTitle, payType, wageFen, quantity, amountFen, work }]
            : [];
    });

export const totalOf = (items) => sumOf(items, ({ amountFen }) => amountFen);
