// Makes a punch, and sends those that wait. A punch is on the disk before it is sent, and keeps its id
// through every try, so the server records it exactly once.
import { judgePunch } from '@gongdao/functions/domain/attendance/punch.js';
import { Refusal, refuse } from '@gongdao/functions/domain/refusal.js';
import { newRequestId } from '../services/calls.service.js';
import { freshPosition } from '../services/position.service.js';
import { sendPunch } from '../services/punches.service.js';
import { currentUid } from '../services/session.service.js';
import { oneAtATime } from '../utils/oneAtATime.js';
import { selectOnline } from './connectivity.js';
import { dropPunches, isWaiting, loadPunches, queuePunch, selectPunches, settlePunch } from './punchQueue.js';

// How long the button waits for the server before it says that the punch is saved on the phone.
const PATIENCE_MS = 10_000;

// A punch held up for longer, as when the phone went back in the pocket, keeps the time of its tap.
const STILL_LIVE_MS = 30_000;

// These say nothing against the punch itself, so it goes on waiting.
const NO_ANSWER = ['unreachable', 'unexpected', 'signed-out'];
const ACCOUNT_ON_HOLD = ['suspended', 'unverified'];

const inTurn = oneAtATime();

// Resolves to { reply } or { refusal }.
const trySending = async (uid, input, { backend, device }) => {
    try {
        return (await currentUid(backend)) === uid
            ? { reply: await sendPunch(input, { backend }) }
            : refuse('signed-out');
    } catch (error) {
        if (error instanceof Refusal) {
            return { refusal: error };
        }
        device.reportError(error);
        return { refusal: new Refusal('unexpected') };
    }
};

const asSent = ({ at, date, shiftId, site }) => ({ state: 'sent', at, date, shiftId, site });

// Sends the signed-in user's waiting punches in order. One that gets no answer holds back that employer's later ones.
export const sendWaitingPunches = () => (dispatch, getState, outside) =>
    inTurn(outside.device, async () => {
        const uid = await currentUid(outside.backend);
        const stalled = [];
        const next = () =>
            selectPunches(getState(), uid).find(
                (punch) => isWaiting(punch) && !stalled.includes(punch.employerId),
            );
        if (uid) {
            await dispatch(loadPunches(uid));
        }
        for (let punch = next(); punch; punch = next()) {
            const { reply, refusal } = await trySending(uid, { ...punch.input, queuedAt: punch.at }, outside);
            if (reply) {
                await dispatch(
                    settlePunch(uid, punch.id, { ...asSent(reply), sentLateAt: outside.device.clock.now() }),
                );
            } else if ([...NO_ANSWER, ...ACCOUNT_ON_HOLD].includes(refusal.reason)) {
                stalled.push(punch.employerId);
            } else {
                await dispatch(settlePunch(uid, punch.id, { state: 'refused', reason: refusal.reason }));
            }
        }
    });

// Resolves to the server's reply, or to nothing when there is no answer. The worker is there to see a
// refusal, so the punch is kept as refused only if they have been told meanwhile that it is saved.
const sendLive =
    (uid, { id, input }) =>
    (dispatch, getState, outside) =>
        new Promise((resolve, reject) => {
            let watched = true;
            const timer = setTimeout(() => {
                watched = false;
                resolve();
            }, PATIENCE_MS);
            inTurn(outside.device, async () => {
                const { reply, refusal } = await trySending(uid, input, outside);
                clearTimeout(timer);
                if (reply) {
                    await dispatch(settlePunch(uid, id, asSent(reply)));
                } else if (!NO_ANSWER.includes(refusal.reason)) {
                    await dispatch(
                        watched
                            ? dropPunches(uid, (punch) => punch.id === id)
                            : settlePunch(uid, id, { state: 'refused', reason: refusal.reason }),
                    );
                    throw refusal;
                }
                return reply;
            }).then(resolve, reject);
        });

// `crew` is the record with this phone's punches in it. Resolves to the server's reply, or to nothing
// when the punch is saved on the phone to be sent later.
export const makePunch =
    ({ crew, sites, type, forgot }) =>
    async (dispatch, getState, { device, backend }) => {
        const { workerId: uid, employerId } = crew;
        const at = device.clock.now();
        const id = newRequestId(backend);
        const [position, deviceId] = await Promise.all([
            freshPosition(device),
            device.deviceId(),
            dispatch(loadPunches(uid)),
        ]);
        const live =
            selectOnline(getState()) &&
            !selectPunches(getState(), uid).some(isWaiting) &&
            device.clock.now() - at < STILL_LIVE_MS;

        // A live punch takes the server's time, so a phone whose clock is behind is not out of order.
        const now = live ? Math.max(at, crew.lastPunch?.at ?? 0) : at;
        const facts = { ...position, id, employerId, type, forgot, deviceId };
        const { date, shiftId, site } = judgePunch({ crew, sites, input: facts, now });
        const input = { ...facts, siteId: site.id };
        const punch = { id, employerId, type, at, date, shiftId, site, state: 'waiting', input };

        const saved = await dispatch(queuePunch(uid, punch));
        const reply = live ? await dispatch(sendLive(uid, punch)) : undefined;
        if (!live && selectOnline(getState())) {
            dispatch(sendWaitingPunches());
        }
        return reply || saved ? reply : refuse('punch-not-saved');
    };
