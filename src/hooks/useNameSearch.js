// Narrows a list of workers by a typed name. `sourceFor` gets the filter on `nameTerms` (falsy while
// nothing is typed). Spread the result onto <LiveList>.
import { containsSearch, indexTermFor } from '@gongdao/functions/domain/searchTerms.js';
import { useList } from './useList.js';
import { useSettled } from './useSettled.js';

export const useNameSearch = (typed, sourceFor, { nameField = 'workerName', pageRows } = {}) => {
    const name = useSettled(typed);
    const term = indexTermFor(name);
    const list = useList(sourceFor(term && ['nameTerms', 'array-contains', term]), { pageRows });
    const rows = list.rows.filter((row) => containsSearch(row[nameField], name));
    return { list, rows, filtered: Boolean(term) };
};
