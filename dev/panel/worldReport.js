// The state of a world, as the panel shows it.
import { rowsOf } from '../../functions/src/core/documents.js';
import { SAMPLE_OPERATOR } from '../actors/accounts.js';

const MOST_ROWS = 200;
const LATEST_TEXTS = 4;
const LATEST_MAILS = 3;

const accountOf = ({ id, role, phone, displayName, verifyStatus }, crews, companies) => {
    const own = crews.filter(({ workerId }) => workerId === id);
    const companyName = companies.find((company) => company.id === id)?.companyName;
    const work =
        own.length > 0 ? `${own.map(({ terms }) => terms.at(-1).payType).join(' and ')} worker` : 'seeker';
    const facts = role === 'employer' ? ['employer', companyName] : [work];
    return {
        uid: id,
        label: [displayName || phone, ...facts, verifyStatus !== 'verified' && 'not verified']
            .filter(Boolean)
            .join(' · '),
        employerIds: role === 'employer' ? [id] : own.map(({ employerId }) => employerId),
    };
};

export const worldReport = async ({ db, address, clock, sms, mail, payouts }) => {
    const [profiles, crews, companies, sites, waiting] = await Promise.all(
        [
            db.collection('profiles').orderBy('phone'),
            db.collection('crew'),
            db.collection('employers'),
            db.collection('sites').where('archived', '==', false),
            db.collection('verifications').where('status', '==', 'pending'),
        ].map(async (query) => rowsOf(await query.limit(MOST_ROWS).get())),
    );
    return {
        address,
        now: clock.now(),
        clock: clock.setting(),
        accounts: profiles
            .filter(({ phone }) => phone)
            .map((profile) => accountOf(profile, crews, companies)),
        sites: sites.sort((one, other) => one.radiusM - other.radiusM),
        texts: sms.texts.slice(-LATEST_TEXTS).reverse(),
        operatorEmail: SAMPLE_OPERATOR,
        mails: mail.received.slice(-LATEST_MAILS).reverse(),
        verifications: waiting.map(({ id, legalName, companyName }) => ({
            id,
            label: companyName ?? legalName,
        })),
        nextPayoutFails: payouts.nextFails,
    };
};
