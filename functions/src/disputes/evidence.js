// The records that the operator weighs: the disputed one as it is now, or the copy of what was reported.
import { timesheetIdOf } from '../../domain/crew.js';
import { monthOf } from '../../domain/dates.js';
import { PNG_ADDRESS } from '../contracts/signature.js';
import { readDoc, rowsOf } from '../core/documents.js';
import { copyRef } from './record.js';

const MOST_PUNCHES = 100;

const READERS = {
    async shift({ subject: { crewId, date }, employerId, workerId }, { db }) {
        const [crew, sheet, punches] = await Promise.all([
            readDoc(db, db.doc(`crew/${crewId}`)),
            readDoc(db, db.doc(`timesheets/${timesheetIdOf(crewId, monthOf(date))}`)),
            db
                .collection('attendance')
                .where('employerId', '==', employerId)
                .where('workerId', '==', workerId)
                .where('date', '==', date)
                .limit(MOST_PUNCHES)
                .get(),
        ]);
        return { crew, sheet, punches: rowsOf(punches) };
    },
    payslip: async ({ subject }, { db }) => ({
        payslip: await readDoc(db, db.doc(`payslips/${subject.id}`)),
    }),
    advance: async ({ subject }, { db }) => ({
        advance: await readDoc(db, db.doc(`advances/${subject.id}`)),
    }),
    async contract({ subject }, { db, files }) {
        const contract = await readDoc(db, db.doc(`contracts/${subject.id}`));
        // The text and its hash still serve while the volume is away.
        const drawn =
            contract.workerSignatureUrl && (await files.read(contract.workerSignatureUrl).catch(() => null));
        return { contract, signature: drawn ? PNG_ADDRESS + drawn.toString('base64') : null };
    },
    async job({ id, subject }, { db }) {
        const [{ job }, now] = await Promise.all([
            readDoc(db, copyRef(db, id)),
            readDoc(db, db.doc(`jobs/${subject.id}`)),
        ]);
        return { job, current: now && { id: now.id, title: now.title, takenDown: now.takenDown } };
    },
    conversation: ({ id }, { db }) => readDoc(db, copyRef(db, id)),
};

export const evidenceFor = (dispute, server) => READERS[dispute.subject.kind](dispute, server);
