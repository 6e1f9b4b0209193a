// Who is employed today and has not come.
import { mayPunchAt } from '@gongdao/functions/domain/attendance/circles.js';
import { nextPunchType } from '@gongdao/functions/domain/attendance/punch.js';
import { termsOn } from '@gongdao/functions/domain/crew.js';
import MenuItem from '../../../components/home/MenuItem.js';
import { useJobWords } from '../../../components/jobs/useJobWords.js';
import { Initials, LiveList, Pill } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useNameSearch } from '../../../hooks/useNameSearch.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';
import { workersByLastWork } from '../../../services/crew.service.js';
import { dotted } from '../../../utils/dotted.js';

const FINISHED = { hasMore: false, loadMore: () => {} };

const AbsentList = ({ date, siteId, typed, header }) => {
    const { t } = useWords();
    const words = useJobWords();
    const { uid } = useAccount();
    const now = useNow();
    const { list, rows, filtered } = useNameSearch(typed, (nameFilter) =>
        workersByLastWork(uid, { date, siteId }, nameFilter),
    );
    const came = ({ lastWorkDate }) => lastWorkDate === date;
    // Someone still on last night's shift is not absent.
    const absent = (crew) => termsOn(crew, date) && !came(crew) && nextPunchType(crew, now) === 'in';
    // A night worker's hours show that they are not due yet.
    const workOf = (terms) => dotted(terms.jobTitle, terms.shiftStart && words.shift(terms));
    return (
        <LiveList
            // The absent come first, so the list ends at the first worker who came.
            list={list.rows.some(came) ? { ...list, ...FINISHED } : list}
            rows={rows.filter((crew) => absent(crew) && (!siteId || mayPunchAt(crew, siteId)))}
            filtered={filtered}
            header={header}
            empty={{ icon: 'check-circle', title: t('attendance.table.empty.absent') }}
            renderRow={({ id, workerName, lastWorkDate, terms }) => (
                <MenuItem
                    to="WorkCalendar"
                    params={{ crewId: id, date }}
                    leading={<Initials name={workerName} />}
                    title={workerName}
                    detail={t(lastWorkDate ? 'attendance.table.lastCame' : 'attendance.table.neverCame', {
                        lastWorkDate,
                    })}
                    tags={<Pill label={workOf(termsOn({ terms }, date))} />}
                />
            )}
        />
    );
};

export default AbsentList;
