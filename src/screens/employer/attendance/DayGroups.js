// Chooses whom a day's table shows, with how many workers each choice has.
import { Segments } from '../../../components/ui/index.js';
import { useDevice } from '../../../context/OutsideContext.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { workerCountIn } from '../../../services/timesheets.service.js';

const DayGroups = ({ date, siteId, groups, ...segments }) => {
    const { t } = useWords();
    const { uid } = useAccount();
    const { clock } = useDevice();
    const counts = {
        came: useValue(workerCountIn(uid, { date, siteId }, clock)).value,
        open: useValue(workerCountIn(uid, { date, siteId, flag: 'open' }, clock)).value,
        odd: useValue(workerCountIn(uid, { date, siteId, flag: 'odd' }, clock)).value,
    };
    return (
        <Segments
            {...segments}
            options={groups.map((value) => ({
                value,
                label: t(`attendance.table.groups.${value}`),
                count: counts[value],
            }))}
        />
    );
};

export default DayGroups;
