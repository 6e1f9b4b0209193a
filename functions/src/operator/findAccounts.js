// Finds accounts by whatever a caller can tell the operator.
import { readCreditCode } from '../../domain/identity/creditCode.js';
import { readIdNumber } from '../../domain/identity/idNumber.js';
import { withMiddleDots } from '../../domain/identity/names.js';
import { readPhone } from '../../domain/identity/phone.js';
import { overallStatus } from '../../domain/identity/verification.js';
import { Refusal } from '../../domain/refusal.js';
import { accountSearch } from '../../domain/schemas/operator.js';
import { hashIdNumber } from '../accounts/hashes.js';
import { readDocs } from '../core/documents.js';
import { lookingCall } from './operatorCalls.js';

const MOST_FOUND = 50;

// Each makes a query of the typed text, or refuses text that is not of its kind.
const SEARCHES = [
    (typed, { db }) => db.collection('profiles').where('phone', '==', readPhone(typed)),
    (typed, server) =>
        server.db
            .collection('profiles')
            .where('idNumberHash', '==', hashIdNumber(readIdNumber(typed), server)),
    (typed, { db }) => db.collection('profiles').where('legalName', '==', withMiddleDots(typed)),
    (typed, { db }) => db.collection('employers').where('creditCode', '==', readCreditCode(typed)),
    (typed, { db }) =>
        db.collection('employers').orderBy('companyName').startAt(typed).endAt(`${typed}\u{10ffff}`),
];

const uidsFrom = async (search, typed, server) => {
    try {
        return (await search(typed, server).select().limit(MOST_FOUND).get()).docs.map(({ id }) => id);
    } catch (error) {
        return error instanceof Refusal ? [] : Promise.reject(error);
    }
};

export const findAccounts = lookingCall('account-search', accountSearch, async ({ typed }, server) => {
    const { db } = server;
    const uids = [
        ...new Set((await Promise.all(SEARCHES.map((search) => uidsFrom(search, typed, server)))).flat()),
    ];
    const [profiles, employers] = await Promise.all(
        ['profiles', 'employers'].map((path) =>
            readDocs(
                db,
                uids.map((uid) => db.collection(path).doc(uid)),
            ),
        ),
    );
    const rowOf = (profile, index) => ({
        id: profile.id,
        role: profile.role,
        name: profile.legalName || profile.displayName,
        phone: profile.phone,
        suspended: profile.suspended,
        companyName: employers[index]?.companyName ?? '',
        status: overallStatus({ profile, employer: employers[index] }),
    });
    // Never the typed text, which may be an ID number.
    return { shown: profiles.map(rowOf), otherIds: uids, details: { uids } };
});
