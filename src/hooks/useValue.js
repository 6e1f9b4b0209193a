// Reads a source (services/sources.service.js), or nothing while it is falsy. Returns:
//   value  the server's answer, or else the stored copy; null for a document that does not exist
//   state  'ready' when there is a value; otherwise 'loading', 'offline' or 'failed'
//   fresh  true when the value is the server's answer and not a copy
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { reads } from '../store/reads.js';
import { selectStoredCopy } from '../store/storedCopies.js';
import { useInView } from './useInView.js';
import { useOnline } from './useOnline.js';

export const PAGE_ROWS = 20;

const stateOf = (value, online, fault) => {
    if (value !== undefined) {
        return 'ready';
    }
    if (!online) {
        return 'offline';
    }
    return fault ? 'failed' : 'loading';
};

export const useValue = (given, { limit = PAGE_ROWS, refreshMs } = {}) => {
    // Screens make a source afresh as they render, and RTK Query would fetch again for each one, without end.
    // eslint-disable-next-line react-hooks/exhaustive-deps
    const source = useMemo(() => given, [given?.key, given?.variant]);
    const online = useOnline();
    const inView = useInView();
    const serial = useSelector((state) => state.session.serial);
    const copy = useSelector((state) => selectStoredCopy(state, source?.key));
    const [attempt, setAttempt] = useState(0);

    const read = { source, serial, limit, attempt };
    const { currentData: watched } = reads.useWatchQuery(source?.watch ? read : skipToken);
    const loaded = reads.useLoadQuery(source?.load && online && inView ? read : skipToken, {
        refetchOnMountOrArgChange: source?.freshFor ?? true,
        pollingInterval: refreshMs,
    });

    // The last answer stays while a longer page loads, and after a failed refresh.
    const key = `${serial} ${source?.key}`;
    const answer = (watched ?? loaded.currentData)?.value;
    const last = useRef(null);
    if (answer !== undefined) {
        last.current = { key, answer };
    }
    const value = last.current?.key === key ? last.current.answer : copy;
    const fault = watched?.fault ?? (loaded.isError ? loaded.error : null);

    return {
        value,
        fault,
        state: stateOf(value, online, fault),
        fresh: answer !== undefined && !fault,
        unreachable: Boolean(watched?.unreachable),
        retry: () => setAttempt(attempt + 1),
    };
};
