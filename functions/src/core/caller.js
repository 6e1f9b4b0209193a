// Who is calling, and whether they may.
import { refuse } from '../../domain/refusal.js';
import { isVerified } from '../../domain/verified.js';
import { readDocs } from './documents.js';

const member = async (token, { who, verified, whileSuspended }, { db }, read) => {
    const { uid } = token;
    const profileRef = db.doc(`profiles/${uid}`);
    const employerRef = db.doc(`employers/${uid}`);
    const [profile, asked] = await read(who === 'employer' ? [profileRef, employerRef] : [profileRef]);
    if (!profile || (who !== 'member' && who !== profile.role)) {
        refuse('forbidden');
    }
    // An ID token outlives its revocation by up to an hour, so signing out every device raises the epoch.
    if (token.sessionEpoch !== profile.sessionEpoch) {
        refuse('signed-out');
    }
    if (profile.suspended && !whileSuspended) {
        refuse('suspended');
    }
    const employer = profile.role === 'employer' ? (asked ?? (await readDocs(db, [employerRef]))[0]) : null;
    if (verified && !isVerified(profile, employer)) {
        refuse('unverified');
    }
    return { uid, role: profile.role, profile, employer };
};

// The claim stays in a token for up to an hour after it is revoked, so the grant is looked up too.
const operator = async (token, definition, { db, clock }, read) => {
    if (token.operator !== true) {
        refuse('forbidden');
    }
    const [grant] = await read([db.doc(`operators/${token.uid}`)]);
    return grant && grant.grantId === token.grantId && clock.now() < token.endsAt
        ? { uid: token.uid, email: grant.email }
        : refuse('signed-out');
};

const AUDIENCES = {
    signedIn: (token) => ({ uid: token.uid, token }),
    operator,
    member,
    seeker: member,
    employer: member,
};

export const admitCaller = async (token, definition, server, read = (refs) => readDocs(server.db, refs)) => {
    if (definition.who === 'anyone') {
        return {};
    }
    return token ? AUDIENCES[definition.who](token, definition, server, read) : refuse('signed-out');
};
