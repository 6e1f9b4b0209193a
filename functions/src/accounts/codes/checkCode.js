// A code lasts 5 minutes, allows 5 tries and works once. Call these outside any transaction, or a
// wrong try would roll back with it.
import { CODE } from '../../../domain/identity/code.js';
import { refuse } from '../../../domain/refusal.js';
import { codeRef, hashCode, swap } from './codeRecord.js';
import { PURPOSES } from './textCode.js';

// `attempt` is { phone, purpose, code }, with the form's `field`, and `keep` to leave a right code unspent.
export const checkCode = async (attempt, request, server) => {
    const { field = 'code', keep } = attempt;
    const snapshot = await codeRef(attempt.phone, server).get();
    const { hash, expiresAt = 0, wrongTries, spentBy } = snapshot.data() ?? {};
    // The request that spent a code may come again, when its answer was lost.
    if (server.clock.now() >= expiresAt || (spentBy && spentBy !== request.newId)) {
        refuse('code-expired', { field });
    }
    if (wrongTries >= CODE.tries) {
        refuse('code-locked', { field });
    }
    const right = hashCode(attempt, server) === hash;
    const outcome = right ? { spentBy: keep ? spentBy : request.newId } : { wrongTries: wrongTries + 1 };
    // Nothing is told of a try that was not recorded.
    if (!(await swap(snapshot, outcome))) {
        return checkCode(attempt, request, server);
    }
    if (!right) {
        const count = CODE.tries - outcome.wrongTries;
        return count > 0 ? refuse('code-wrong', { field, count }) : refuse('code-locked', { field });
    }
};

// Spends `input.code`, which accounts.sendOwnCode texted to the caller's own number.
export const spendOwnCode = (request, server) =>
    checkCode(
        { phone: request.caller.profile.phone, purpose: PURPOSES.confirm, code: request.input.code },
        request,
        server,
    );
