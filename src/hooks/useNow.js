// The phone's time, renewed while the screen is open.
import { chinaDate } from '@gongdao/functions/domain/dates.js';
import { useEffect, useReducer } from 'react';
import { useDevice } from '../context/OutsideContext.js';

export const useNow = (everyMs = 30_000) => {
    const [, tick] = useReducer((count) => count + 1, 0);
    useEffect(() => {
        const timer = setInterval(tick, everyMs);
        return () => clearInterval(timer);
    }, [everyMs]);
    return useDevice().clock.now();
};

export const useToday = () => chinaDate(useNow());
