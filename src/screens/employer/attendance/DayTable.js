// Every shift and tally of one day.
import { everythingOn } from '@gongdao/functions/domain/attendance/days.js';
import { markOf, marksOf } from '@gongdao/functions/domain/attendance/timesheet.js';
import { useState } from 'react';
import EntryDialog from '../../../components/attendance/EntryDialog.js';
import EntryItem from '../../../components/attendance/EntryItem.js';
import { LiveList } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { entryRows } from './entryRows.js';
import { useTable } from './useTable.js';

const DayTable = ({ date, siteId, group, typed, header }) => {
    const { t } = useWords();
    const [opened, setOpened] = useState(null);
    const view = { date, siteId, flag: group === 'came' ? null : group };
    const table = useTable(view, typed);
    const inView = (entry) => entry.kind !== 'requests' && marksOf(entry.kind, entry).includes(markOf(view));
    return (
        <>
            <LiveList
                {...table}
                rows={entryRows(table.rows, (sheet) => everythingOn(sheet, date).filter(inView))}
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
