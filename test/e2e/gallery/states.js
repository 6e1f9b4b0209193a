// The states in which each screen is shown. `cast` names the people, `before` makes the trouble once the
// phone is open, and `never` is what the screen must not say.
import { loadRules } from '../../../dev/world/firestoreProject.js';
import { BEGINNERS_VIEWS } from './screens.js';

// Only the account can be read: without it the app would sign out. A refused list shows as failed,
// and a refused document as missing.
const REFUSING_RULES = `rules_version = '2';
service cloud.firestore {
    match /databases/{database}/documents/{collection}/{uid} {
        allow get: if collection in ['profiles', 'employers'] && uid == request.auth.uid;
    }
}`;

const [FAILED, MISSING, OFFLINE] = ['failed', 'missing', 'offline'].map(
    (state) => `common.read.${state}.title`,
);

const loseSignal = (phone) => phone.goOffline();

export const STATES = {
    full: { cast: 'regulars', withViews: true, never: [FAILED, MISSING, OFFLINE] },
    // Beginners have nothing, and what a route names is not there.
    empty: { cast: 'beginners', gone: true, moreViews: BEGINNERS_VIEWS, never: [FAILED, MISSING, OFFLINE] },
    offline: { cast: 'regulars', seenOnline: true, before: loseSignal, never: [FAILED, MISSING] },
    // Offline too, on a phone that has no copy of the screen.
    unstored: { cast: 'regulars', before: loseSignal, never: [FAILED, MISSING] },
    failed: {
        cast: 'regulars',
        rules: REFUSING_RULES,
        before: ({ page }) => page.route('**/gongdao-*', (call) => call.abort()),
        never: [OFFLINE],
    },
};

export const GONE = 'gone';

// Only a screen that was opened on something that is gone may say so.
export const neverSaid = ({ never }, params = {}) =>
    Object.values(params).flat().includes(GONE) ? never.filter((words) => words !== MISSING) : never;

export const putWorldIn = (world, state) => loadRules(world.address.projectId, STATES[state].rules);
