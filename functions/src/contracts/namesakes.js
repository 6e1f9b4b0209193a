// Keeps the names in one crew distinct. Timesheets, drafts, payslips, advances and exports all take a
// worker's name from the crew record, so an employer can tell namesakes apart wherever wages are decided.
import { nameApart, pastNamesakesOf } from '../../domain/identity/namesakes.js';
import { searchTermsOf } from '../../domain/searchTerms.js';
import { readDoc } from '../core/documents.js';

// Payslips keep the name under which they were paid.
const COPIES = ['timesheets', 'courseAssignments'];

const rename = async (member, workerName, { db }) => {
    const { employerId, workerId } = member.data();
    const copies = await Promise.all(
        COPIES.map((collection) =>
            db
                .collection(collection)
                .where('employerId', '==', employerId)
                .where('workerId', '==', workerId)
                .select()
                .get(),
        ),
    );
    const batch = db.batch();
    for (const { ref } of [member, ...copies.flatMap(({ docs }) => docs)]) {
        batch.update(ref, { workerName, nameTerms: searchTermsOf(workerName) });
    }
    await batch.commit();
};

// Runs after a signing has been committed, so that of two namesakes who sign at once, one sees the other.
export const tellNamesakesApart = async ({ employerId, workerName: legalName }, server) => {
    const { db } = server;
    const { docs: members } = await db
        .collection('crew')
        .where('employerId', '==', employerId)
        .where('workerName', '>=', legalName)
        .where('workerName', '<', pastNamesakesOf(legalName))
        .select('employerId', 'workerId', 'workerName')
        .get();
    const names = members.map((member) => member.get('workerName'));
    for (const [index, member] of members.entries()) {
        if (members.length > 1 && names[index] === legalName) {
            const profile = await readDoc(db, db.doc(`profiles/${member.get('workerId')}`));
            names[index] = nameApart(legalName, profile?.phone, names);
            await rename(member, names[index], server);
        }
    }
};
