// Reads sources through RTK Query, so that screens share one listener or request for each.
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { copyStored } from './storedCopies.js';

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 60_000;

const storeCopy = ({ source, serial }, value, { dispatch, getState }) => {
    if (source.stored !== false && getState().session.serial === serial) {
        const { key, slot, excerptsOf, head, stored } = source;
        dispatch(
            copyStored({ key, slot, excerptsOf, value, always: stored === 'always', partial: Boolean(head) }),
        );
    }
};

const faultOf = (error, { extra }) => {
    if (!error.reason) {
        extra.device.reportError(error);
    }
    return { reason: error.reason ?? 'unexpected', details: error.details };
};

const keepWatching = async (read, store) => {
    await store.cacheDataLoaded;
    const report = (changes) => store.updateCachedData((entry) => void Object.assign(entry, changes));
    let stop;
    // A listener that fails is finished, so another takes its place.
    const listen = (retryMs) => {
        stop = read.source.watch(
            { backend: store.extra.backend, limit: read.limit, head: read.source.head },
            {
                onValue: (value) => {
                    report({ value, fault: null, unreachable: false });
                    storeCopy(read, value, store);
                },
                onUnreachable: () => report({ unreachable: true }),
                onError: (error) => {
                    report({ fault: faultOf(error, store) });
                    const timer = setTimeout(() => listen(Math.min(2 * retryMs, LAST_RETRY_MS)), retryMs);
                    stop = () => clearTimeout(timer);
                },
            },
        );
    };
    listen(FIRST_RETRY_MS);
    await store.cacheEntryRemoved;
    stop();
};

const loadOnce = async (read, store) => {
    try {
        const value = await read.source.load({ backend: store.extra.backend, limit: read.limit });
        storeCopy(read, value, store);
        return { data: { value } };
    } catch (error) {
        return { error: faultOf(error, store) };
    }
};

export const reads = createApi({
    reducerPath: 'reads',
    baseQuery: fakeBaseQuery(),
    tagTypes: ['fetched'],
    keepUnusedDataFor: 30,
    serializeQueryArgs: ({ queryArgs: { source, serial, limit, attempt } }) =>
        `${serial} ${attempt} ${limit} ${source?.head} ${source?.key}`,
    endpoints: (build) => ({
        watch: build.query({ queryFn: () => ({ data: {} }), onCacheEntryAdded: keepWatching }),
        load: build.query({
            queryFn: loadOnce,
            providesTags: (value, fault, { source }) => (source.unchanging ? [] : ['fetched']),
        }),
    }),
});

export const fetchedOutdated = () => reads.util.invalidateTags(['fetched']);
