// Texts a new code, which replaces the number's last one. Its `purpose` is also its SMS template.
import { randomInt } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../domain/dates.js';
import { CODE } from '../../../domain/identity/code.js';
import { refuse } from '../../../domain/refusal.js';
import { codeRef, hashCode, swap } from './codeRecord.js';
import { takeFromHourlyLimits } from './hourlyLimits.js';
import { checkNumberLimit } from './numberLimit.js';

export const PURPOSES = { signIn: 'code', confirm: 'confirm-code', newNumber: 'new-number-code' };

const NO_CODE = { expiresAt: 0, sentTimes: [] };

export const textCode = async ({ phone, purpose, language }, { address, newId }, server) => {
    const now = server.clock.now();
    const snapshot = await codeRef(phone, server).get();
    const last = snapshot.data() ?? NO_CODE;
    if (last.sentBy === newId && now < last.expiresAt) {
        return { phone };
    }
    const recent = checkNumberLimit(last.sentTimes, now, server.settings);
    await takeFromHourlyLimits(address, server);

    const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, '0');
    const written = await swap(snapshot, {
        hash: hashCode({ phone, purpose, code }, server),
        expiresAt: now + CODE.lifeMs,
        wrongTries: 0,
        sentBy: newId,
        spentBy: null,
        sentTimes: [...recent, now],
        discardAt: Timestamp.fromMillis(now + DAY_MS),
    });
    if (!written) {
        refuse('code-too-soon', { seconds: server.settings.CODE_GAP_SECONDS });
    }
    try {
        await server.sms.send({ phone, template: purpose, language, params: { code } });
    } catch (error) {
        // A text that was not sent costs the person nothing, unless its code has been guessed at.
        await swap({ ref: snapshot.ref, updateTime: written.writeTime }, last);
        throw error;
    }
    return { phone };
};
