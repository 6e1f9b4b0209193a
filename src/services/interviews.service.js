// Interviews, and the signals by which the two phones find each other.
import { serverTimestamp } from 'firebase/firestore';
import { oneAtATime } from '../utils/oneAtATime.js';
import { commitWrites, newRequestId, serverCall } from './calls.service.js';
import { liveDoc, liveQuery } from './sources.service.js';

const LATEST_SIGNALS = 60;

export const interviewById = (interviewId) => liveDoc(`interviews/${interviewId}`);

export const inviteToInterview = serverCall('talk.invite');

export const acceptInterview = serverCall('talk.accept');

export const declineInterview = serverCall('talk.decline');

export const cancelInterview = serverCall('talk.cancel');

const inTurn = oneAtATime();

// In turn, so that a slow leave cannot land after the next join and hang that call up. The time-out is
// shorter than a heartbeat, so that they do not pile up.
const presenceCall = (name) => (input, context) =>
    inTurn(context.backend, () => serverCall(name, { timeoutMs: 15_000 })(input, context));

export const joinInterview = presenceCall('talk.join');

export const leaveInterview = presenceCall('talk.leave');

// What startCallLink needs of the server.
export const roomOf = ({ roomId, theirId }, { backend, uid }) => {
    const path = `interviews/${roomId}/signals`;
    const theirs = liveQuery(path, {
        where: [['senderId', '==', theirId]],
        orderBy: [['sentAt', 'desc']],
        limit: LATEST_SIGNALS,
    });
    return {
        signals: { ...theirs, stored: false },
        newSession: () => newRequestId(backend),
        configuration: () => serverCall('talk.iceServers')({ interviewId: roomId }, { backend }),
        send(signal) {
            const id = newRequestId(backend);
            return commitWrites(backend, (transaction, at) => {
                transaction.set(at(`${path}/${id}`), { ...signal, senderId: uid, sentAt: serverTimestamp() });
            });
        },
    };
};
