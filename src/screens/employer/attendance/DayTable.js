// Every shift and tally of one day. Today's come under those still running from last night.
import { useState } from 'react';
import EntryDialog from '../../../components/attendance/EntryDialog.js';
import EntryItem from '../../../components/attendance/EntryItem.js';
import { LiveList } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { rowsInView } from './entryRows.js';
import { useLastNight } from './useLastNight.js';
import { useTable } from './useTable.js';

const DayTable = ({ date, siteId, group, typed, header }) => {
    const { t } = useWords();
    const [opened, setOpened] = useState(null);
    const view = { date, siteId, flag: group === 'came' ? null : group };
    const table = useTable(view, typed);
    const night = useLastNight(view, typed);
    // Scrolling pages through one list, then the other.
    const nightGoesOn = night.list.hasMore || night.list.loadingMore;
    const groupOf = ({ entry }) =>
        night.rows.length > 0 &&
        t(entry.date === date ? 'attendance.table.today' : 'attendance.table.lastNight');
    return (
        <>
            <LiveList
                {...table}
                list={nightGoesOn ? night.list : table.list}
                rows={[...night.rows, ...(nightGoesOn ? [] : rowsInView(table.rows, view))]}
                groupOf={groupOf}
                header={header}
                empty={{
                    icon: view.flag ? 'check-circle' : 'clock',
                    title: t(`attendance.table.empty.${group}`),
                    message: view.flag ? undefined : t('attendance.table.emptyMessage'),
                }}
                renderRow={({ sheet, entry }) => (
                    <EntryItem entry={entry} name={sheet.workerName} onPress={() => setOpened(entry)} />
                )}
            />
            <EntryDialog entry={opened} onClose={() => setOpened(null)} />
        </>
    );
};

export default DayTable;
