// The timesheets that a view of the table and a typed name leave, for <LiveList>.
import { markOf } from '@gongdao/functions/domain/attendance/timesheet.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useNameSearch } from '../../../hooks/useNameSearch.js';
import { timesheetsIn } from '../../../services/timesheets.service.js';

export const useTable = (view, typed) => {
    const { uid } = useAccount();
    const { list, rows, filtered } = useNameSearch(typed, (nameFilter) =>
        timesheetsIn(uid, view, nameFilter),
    );
    return {
        list,
        rows: rows.filter(({ marks }) => marks.includes(markOf(view))),
        filtered: filtered || Boolean(view.siteId),
    };
};
