// A signed contract as a PDF, in the contract's own language, with the signature, its time and the hash.
import { outlineOf } from '../../domain/contracts/outline.js';
import { FOR_EITHER_PARTY, readSignedContract } from '../contracts/signedContract.js';
import { pdfOf } from './pdf.js';
import { momentOf, WORDS } from './words/index.js';

const SIGNING_HEIGHT = 240;

export const contractBlocks = ({ contract, signature }) => {
    const { fact, signing } = WORDS[contract.values.language];
    return [
        ...outlineOf(contract.text).sections.flatMap(({ heading, lines }) => [
            { heading },
            ...lines.map((text) => ({ text })),
        ]),
        { heading: signing.heading, keep: SIGNING_HEIGHT },
        { text: fact(signing.sentBy, contract.companyName) },
        { text: fact(signing.sentAt, momentOf(contract.sentAt)) },
        { text: fact(signing.signedBy, contract.workerName) },
        { image: signature },
        { text: fact(signing.signedAt, momentOf(contract.signedAt)) },
        { note: signing.hash },
        { note: contract.docHash },
        // Text copied from a page loses its line breaks, and with them its hash.
        { attachment: Buffer.from(contract.text), name: 'contract.txt' },
    ];
};

export const contractPdf = {
    ...FOR_EITHER_PARTY,
    async run(call, server) {
        const signed = await readSignedContract(call, server);
        const { text, values } = signed.contract;
        return pdfOf({
            title: outlineOf(text).title,
            language: values.language,
            blocks: contractBlocks(signed),
        });
    },
};
