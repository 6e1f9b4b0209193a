// A payslip as a PDF, for either party: from gross to net, the payment, and each piece of work.
import { chinaDate, chinaTime } from '../../domain/dates.js';
import { formatYuan } from '../../domain/money.js';
import { earningsIn } from '../../domain/pay/trace.js';
import { payslipPdfInput } from '../../domain/schemas/paper.js';
import { readOwnDoc } from '../core/documents.js';
import { earningInWords, quantityInWords } from './payInWords.js';
import { pdfOf } from './pdf.js';
import { accountInWords, itemInWords, momentOf, payoutInWords, periodOf, WORDS } from './words/index.js';

export const amountLine = (label, fen, strong) => ({ label, value: formatYuan(fen), strong });

const whenOf = ({ date, lastDate, inAt, outAt }, words) => {
    const timeOf = (at) => (chinaDate(at) === date ? chinaTime(at) : words.nextDay(chinaTime(at)));
    if (inAt) {
        return `${date} ${timeOf(inAt)} – ${timeOf(outAt)}`;
    }
    return lastDate ? `${date} – ${lastDate}` : date;
};

export const workLines = (earnings, words) =>
    earnings.flatMap(({ payType, work }) =>
        work.map((item) =>
            amountLine(
                `${whenOf(item, words)} · ${quantityInWords(payType, item.quantity, words)}`,
                item.amountFen,
            ),
        ),
    );

export const payslipBlocks = (payslip, words) => {
    const { additions, deductions, repayments } = payslip;
    const earnings = earningsIn(payslip);
    const fact = (label, value) => value && { text: words.fact(label, value) };
    return [
        fact(words.employer, payslip.companyName),
        fact(words.worker, payslip.workerName),
        fact(words.period, periodOf(payslip)),
        { heading: words.gross },
        ...earnings.map((earning) => amountLine(earningInWords(earning, words), earning.amountFen)),
        ...additions.map((item) => amountLine(itemInWords(item, words), item.amountFen)),
        amountLine(words.total, payslip.grossFen),
        deductions.length + repayments.length > 0 && { heading: words.deductions },
        ...deductions.map((item) => amountLine(itemInWords(item, words), -item.amountFen)),
        ...repayments.map(({ approvedAt, amountFen }) =>
            amountLine(words.advanceOf(chinaDate(approvedAt)), -amountFen),
        ),
        amountLine(words.net, payslip.netFen, true),
        { heading: words.payment },
        fact(words.status, payoutInWords(payslip, words)),
        payslip.netFen > 0 && fact(words.paidAt, momentOf(payslip.paidAt)),
        fact(words.account, accountInWords(payslip, words)),
        fact(words.reference, payslip.payoutRef),
        earnings.length > 0 && { heading: words.workDone },
        ...workLines(earnings, words),
    ];
};

export const payslipPdf = {
    who: 'member',
    whileSuspended: true,
    input: payslipPdfInput,
    async run({ input: { payslipId, language }, caller }, { db }) {
        const payslip = await readOwnDoc(
            db,
            db.doc(`payslips/${payslipId}`),
            caller.uid,
            'employerId',
            'workerId',
        );
        const words = WORDS[language];
        return pdfOf({ title: words.payslip, language, blocks: payslipBlocks(payslip, words) });
    },
};
