// Like useValue, but waits for the server's first answer: a form filled in from a stored copy could offer an old wage.
import { useRef } from 'react';
import { useOnline } from './useOnline.js';
import { useValue } from './useValue.js';

export const useCurrent = (source) => {
    const read = useValue(source);
    const online = useOnline();
    const answered = useRef(false);
    answered.current ||= read.fresh;
    const waiting = read.fault ? 'failed' : 'loading';
    return answered.current ? read : { ...read, value: undefined, state: online ? waiting : 'offline' };
};
