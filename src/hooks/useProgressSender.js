// Sends what a worker has played: at once when the signal returns or a lesson is completed, and now and then besides.
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectCompletedIds, sendProgress } from '../store/lessonProgress.js';
import { useOnline } from './useOnline.js';

const EVERY_MS = 20_000;

export const useProgressSender = () => {
    const dispatch = useDispatch();
    const online = useOnline();
    const completedCount = useSelector((state) => selectCompletedIds(state).length);
    useEffect(() => {
        const send = () => dispatch(sendProgress());
        send();
        const timer = setInterval(send, EVERY_MS);
        return () => clearInterval(timer);
    }, [dispatch, online, completedCount]);
};
