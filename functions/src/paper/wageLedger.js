// The wage ledger: a row for each payslip of a run, or of a month.
import { formatYuan } from '../../domain/money.js';
import { sumOf } from '../../domain/numbers.js';
import { totalOf } from '../../domain/pay/earnings.js';
import { ADDITION_KINDS, DEDUCTION_KINDS } from '../../domain/pay/net.js';
import { earningsIn } from '../../domain/pay/trace.js';
import { refuse } from '../../domain/refusal.js';
import { wageLedgerInput } from '../../domain/schemas/paper.js';
import { readDocs } from '../core/documents.js';
import { earningInWords } from './payInWords.js';
import { rowsToExport, spreadsheetOf } from './spreadsheet.js';
import { accountInWords, itemInWords, momentOf, payoutInWords, periodOf, WORDS } from './words/index.js';

const MOST_PAYSLIPS = 30_000;

const columnsIn = (words) => {
    const yuan = (header, of) => ({ header, kind: 'yuan', of });
    const byKind = (items, kinds) =>
        kinds.map((kind) =>
            yuan(
                words.itemKinds[kind],
                (row) => totalOf(row[items].filter((item) => item.kind === kind)) || null,
            ),
        );
    const remarksOn = ({ additions, deductions }) =>
        [...additions, ...deductions]
            .map((item) => `${itemInWords(item, words)} ${formatYuan(item.amountFen)}`)
            .join('; ');
    return [
        { header: words.worker, of: (row) => row.workerName },
        { header: words.period, width: 25, of: periodOf },
        { header: words.job, width: 36, of: (row) => row.earnings },
        yuan(words.work, (row) => row.workFen),
        ...byKind('additions', ADDITION_KINDS),
        yuan(words.gross, (row) => row.grossFen),
        ...byKind('deductions', DEDUCTION_KINDS),
        yuan(words.advances, (row) => row.advanceDeductFen),
        yuan(words.net, (row) => row.netFen),
        { header: words.status, of: (row) => payoutInWords(row, words) },
        { header: words.paidAt, width: 22, of: (row) => momentOf(row.paidAt) },
        { header: words.account, width: 18, of: (row) => accountInWords(row, words) },
        { header: words.reference, width: 30, of: (row) => row.payoutRef },
        { header: words.remarks, width: 40, of: remarksOn },
    ];
};

// A run's payslips are written a part at a time, and a ledger that lacked some would look complete.
const checkWholeRuns = async (payslips, db) => {
    const runIds = [...new Set(payslips.map(({ runId }) => runId))];
    const runs = await readDocs(
        db,
        runIds.map((id) => db.doc(`payrollRuns/${id}`)),
    );
    if (sumOf(runs, ({ count }) => count) > payslips.length) {
        refuse('payslips-unfinished');
    }
};

export const wageLedger = {
    who: 'employer',
    whileSuspended: true,
    input: wageLedgerInput,
    async run({ input: { runId, month, language }, caller }, { db }) {
        const words = WORDS[language];
        const own = db.collection('payslips').where('employerId', '==', caller.uid);
        const rows = await rowsToExport(
            runId ? own.where('runId', '==', runId) : own.where('month', '==', month),
            {
                max: MOST_PAYSLIPS,
                slim: ({ trace, ...payslip }) => ({
                    ...payslip,
                    earnings: earningsIn({ trace })
                        .map((earning) => earningInWords(earning, words))
                        .join('; '),
                }),
            },
        );
        await checkWholeRuns(rows, db);
        return spreadsheetOf([
            { name: words.wageLedger, rows, columns: columnsIn(words), totalLabel: words.total },
        ]);
    },
};
