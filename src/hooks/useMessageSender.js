// Runs once, at the root: sends waiting messages from any screen, as soon as the server can be reached.
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectNextToSend, sendWaitingMessages } from '../store/outbox.js';
import { useOnline } from './useOnline.js';

const RETRY_MS = 20_000;

export const useMessageSender = () => {
    const dispatch = useDispatch();
    const waiting = useSelector((state) => Boolean(selectNextToSend(state)));
    const worthTrying = useOnline() && waiting;
    useEffect(() => {
        if (worthTrying) {
            dispatch(sendWaitingMessages());
            const timer = setInterval(() => dispatch(sendWaitingMessages()), RETRY_MS);
            return () => clearInterval(timer);
        }
    }, [dispatch, worthTrying]);
};
