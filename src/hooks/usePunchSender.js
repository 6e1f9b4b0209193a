// Runs once, at the root: sends waiting punches from any screen, as soon as the server can be reached.
import { useEffect } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { sendWaitingPunches } from '../store/punching.js';
import { dropPunches, isSent, isWaiting, loadPunches, selectPunches } from '../store/punchQueue.js';
import { useOnline } from './useOnline.js';

const RETRY_MS = 15_000;

export const usePunchSender = (uid) => {
    const dispatch = useDispatch();
    const store = useStore();
    const online = useOnline();
    const worthTrying = useSelector(
        (state) => state.connectivity.connected && selectPunches(state).some(isWaiting),
    );

    // A sign-out leaves on the phone only what the server does not have.
    useEffect(() => {
        if (uid) {
            dispatch(loadPunches(uid));
            return () => void (store.getState().session.uid === uid || dispatch(dropPunches(uid, isSent)));
        }
    }, [dispatch, store, uid]);

    useEffect(() => {
        if (uid && online) {
            dispatch(sendWaitingPunches());
        }
    }, [dispatch, uid, online]);

    // The functions may answer before the database's listener notices, or fail while it is well.
    useEffect(() => {
        let timer;
        let wanted = worthTrying;
        const tryLater = () => {
            timer = wanted && setTimeout(() => dispatch(sendWaitingPunches()).then(tryLater), RETRY_MS);
        };
        tryLater();
        return () => {
            wanted = false;
            clearTimeout(timer);
        };
    }, [dispatch, worthTrying]);
};
