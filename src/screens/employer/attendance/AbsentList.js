// Who is employed today and has not come.
import { mayPunchAt } from '@gongdao/functions/domain/attendance/circles.js';
import { nextPunchType } from '@gongdao/functions/domain/attendance/punch.js';
import { termsOn } from '@gongdao/functions/domain/crew.js';
import MenuItem from '../../../components/home/MenuItem.js';
import { Initials, LiveList } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useNameSearch } from '../../../hooks/useNameSearch.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';
import { workersByLastWork } from '../../../services/crew.service.js';

const FINISHED = { hasMore: false, loadMore: () => {} };

const AbsentList = ({ date, siteId, typed, header }) => {
    const { t } = useWords();
    const { uid } = useAccount();
    const now = useNow();
    const { list, rows, filtered } = useNameSearch(typed, (nameFilter) =>
        workersByLastWork(uid, { date, siteId }, nameFilter),
    );
    const came = ({ lastWorkDate }) => lastWorkDate === date;
    // Someone still on last night's shift is not absent.
    const absent = (crew) => termsOn(crew, date) && !came(crew) && nextPunchType(crew, now) === 'in';
    return (
        <LiveList
            // The absent come first, so the list ends at the first worker who came.
            list={list.rows.some(came) ? { ...list, ...FINISHED } : list}
            rows={rows.filter((crew) => absent(crew) && (!siteId || mayPunchAt(crew, siteId)))}
            filtered={filtered}
            header={header}
            empty={{ icon: 'check-circle', title: t('attendance.table.empty.absent') }}
            renderRow={({ id, workerName, lastWorkDate }) => (
                <MenuItem
                    to="WorkCalendar"
                    params={{ crewId: id, date }}
                    leading={<Initials name={workerName} />}
                    title={workerName}
                    detail={t(lastWorkDate ? 'attendance.table.lastCame' : 'attendance.table.neverCame', {
                        lastWorkDate,
                    })}
                />
            )}
        />
    );
};

export default AbsentList;
