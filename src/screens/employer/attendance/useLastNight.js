// The shifts of last night that are still running, when the view is one of today's.
import { hasLapsed } from '@gongdao/functions/domain/attendance/suspicion.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useNameSearch } from '../../../hooks/useNameSearch.js';
import { useNow } from '../../../hooks/useNow.js';
import { lastNightOf, timesheetsIn, timesheetsStillIn } from '../../../services/timesheets.service.js';
import { rowsInView } from './entryRows.js';

export const useLastNight = (view, typed) => {
    const { uid } = useAccount();
    const now = useNow();
    const night = lastNightOf(view, now);
    const sourceFor = (nameFilter) =>
        nameFilter ? timesheetsIn(uid, night, nameFilter) : timesheetsStillIn(uid, night, now);
    const { list, rows } = useNameSearch(typed, (nameFilter) => night && sourceFor(nameFilter));
    return { list, rows: rowsInView(rows, night).filter(({ entry }) => !hasLapsed(entry, now)) };
};
