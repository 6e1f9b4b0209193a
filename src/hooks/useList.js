// Reads a source of rows a page at a time, for <LiveList>.
import { useState } from 'react';
import { PAGE_ROWS, useValue } from './useValue.js';

const NO_ROWS = [];

export const useList = (source, { pageRows = PAGE_ROWS } = {}) => {
    const [grown, setGrown] = useState(null);
    const limit = source && grown?.key === source.key ? Math.max(grown.limit, pageRows) : pageRows;
    const { value: rows = NO_ROWS, ...read } = useValue(source, { limit });
    const hasMore = read.fresh && rows.length >= limit;

    return {
        ...read,
        rows,
        hasMore,
        loadingMore: limit > pageRows && !read.fresh && !read.fault,
        // One growing query keeps every row live; doubling keeps the reads within twice the rows shown.
        loadMore: () => hasMore && setGrown({ key: source.key, limit: 2 * limit }),
    };
};
