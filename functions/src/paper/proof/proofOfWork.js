// One employment as a PDF, for a wage claim: what is owed, the contract, the work and the payments.
import { outlineOf } from '../../../domain/contracts/outline.js';
import { chinaDate } from '../../../domain/dates.js';
import { stillOwedOn } from '../../../domain/dayWork/stillOwed.js';
import { proofOfWorkInput } from '../../../domain/schemas/paper.js';
import { FOR_EITHER_PARTY, readSignedContract } from '../../contracts/signedContract.js';
import { contractBlocks } from '../contractPdf.js';
import { rateInWords } from '../payInWords.js';
import { pdfOf } from '../pdf.js';
import { momentOf, WORDS } from '../words/index.js';
import { owedBlocks, paymentBlocks } from './moneyBlocks.js';
import { dotted } from './part.js';
import { readProof } from './readProof.js';
import { workBlocks } from './workBlocks.js';

const openingBlocks = (contract, { ending, ...employment }, words, now) => {
    const { proof } = words;
    const { startDate, endDate } = contract.values;
    const lastDay = employment.endDate < startDate ? proof.neverBegan : proof.lastDay(employment.endDate);
    const facts = [
        [words.worker, contract.workerName],
        [words.employer, contract.companyName],
        [words.job, rateInWords(employment, words)],
        [proof.term, `${startDate} – ${endDate}`],
        ending && [proof.endedBy[ending.by], dotted(momentOf(ending.at), lastDay, ending.reason)],
        [proof.madeAt, momentOf(now)],
    ];
    return [...facts.filter(Boolean).map((fact) => ({ text: words.fact(...fact) })), { note: proof.source }];
};

export const proofOfWork = {
    ...FOR_EITHER_PARTY,
    input: proofOfWorkInput,
    async run(call, server) {
        const { language } = call.input;
        const words = WORDS[language];
        const signed = await readSignedContract(call, server);
        const record = await readProof(signed.contract, server);
        const now = server.clock.now();
        return pdfOf({
            title: words.proof.title,
            language,
            blocks: [
                ...openingBlocks(signed.contract, record.employment, words, now),
                ...owedBlocks(stillOwedOn(record, chinaDate(now)), words),
                { chapter: outlineOf(signed.contract.text).title },
                ...contractBlocks(signed),
                ...workBlocks(record, words, now),
                ...paymentBlocks(record, words),
            ],
        });
    },
};
