// Gives a button its busy state, the second-tap guard, the gates and the wording of a refusal.
// `service` is (input, { backend, device, uid, requestId }) => Promise. Options:
//   verified   send an unverified user to Verification instead
//   offline    the action works without the server; otherwise it is disabled while offline
//   inline     the screen shows `action.error` itself, so no toast does
//   success    the toast to show afterwards
//   onDone     (result, input) => void
//   onRefused  (refusal, input) => true when the screen has dealt with it
import { Refusal } from '@gongdao/functions/domain/refusal.js';
import { useContext, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { OutsideContext } from '../context/OutsideContext.js';
import { newRequestId } from '../services/calls.service.js';
import { fetchedOutdated } from '../store/reads.js';
import { announce } from '../utils/announce.js';
import { useAccount } from './useAccount.js';
import { useOnline } from './useOnline.js';
import { useVerifiedGate } from './useVerifiedGate.js';
import { useWords } from './useWords.js';

export const useAction = (service, { verified, offline, inline, success, onDone, onRefused } = {}) => {
    const { backend, device } = useContext(OutsideContext);
    const { uid } = useAccount();
    const { word } = useWords();
    const dispatch = useDispatch();
    const passesGate = useVerifiedGate();
    const disabled = !useOnline() && !offline;
    const [{ busy, refusal }, setStatus] = useState({ busy: false, refusal: null });
    const running = useRef(false);
    const unanswered = useRef(null);

    // A request that was never answered may have been carried out, so its repeat keeps its id.
    const send = async (input) => {
        const sent = JSON.stringify([input]);
        const requestId =
            unanswered.current?.sent === sent ? unanswered.current.requestId : newRequestId(backend);
        unanswered.current = null;
        try {
            return { done: true, result: await service(input, { backend, device, uid, requestId }) };
        } catch (error) {
            if (!(error instanceof Refusal)) {
                device.reportError(error);
                return { refusal: new Refusal('unexpected') };
            }
            unanswered.current = error.reason === 'unreachable' ? { sent, requestId } : null;
            return { refusal: error };
        }
    };

    // Resolves to { done, result } or { refusal }, and to {} when nothing was sent.
    const run = async (input) => {
        if (running.current || disabled || (verified && !passesGate())) {
            return {};
        }
        running.current = true;
        setStatus({ busy: true, refusal: null });
        const outcome = await send(input);
        running.current = false;

        const settled =
            outcome.done ||
            outcome.refusal.reason === 'cancelled' ||
            onRefused?.(outcome.refusal, input) === true;
        setStatus({ busy: false, refusal: settled ? null : outcome.refusal });
        if (outcome.done) {
            dispatch(fetchedOutdated());
            announce('good', success);
            onDone?.(outcome.result, input);
        } else if (!settled && !inline) {
            announce('bad', word(outcome.refusal));
        }
        return outcome;
    };

    const clear = () => setStatus((status) => ({ ...status, refusal: null }));

    return { run, clear, busy, disabled, refusal, error: refusal && word(refusal) };
};
