// A worker's name, job and pay, and whether they are at work, have left or are yet to start.
import { nextPunchType } from '@gongdao/functions/domain/attendance/punch.js';
import { isActive } from '@gongdao/functions/domain/contracts/terms.js';
import { chinaDate } from '@gongdao/functions/domain/dates.js';
import { useWords } from '../../hooks/useWords.js';
import { dotted } from '../../utils/dotted.js';
import { Initials, Item, StatusDot } from '../ui/index.js';

const TONES = { working: 'info', employed: 'good', coming: 'wait', left: 'quiet' };

const stateOf = (crew, current, now) => {
    if (nextPunchType(crew, now) === 'out') {
        return 'working';
    }
    if (!current) {
        return 'left';
    }
    return current.startDate > chinaDate(now) ? 'coming' : 'employed';
};

const CrewItem = ({ crew, now, ...row }) => {
    const { t, format } = useWords();
    const current = crew.terms.find((one) => isActive(one, chinaDate(now)));
    const terms = current ?? crew.terms.at(-1);
    const state = stateOf(crew, current, now);
    return (
        <Item
            leading={<Initials name={crew.workerName} />}
            title={crew.workerName}
            detail={dotted(terms.jobTitle, format.pay(terms))}
            tags={<StatusDot tone={TONES[state]} label={t(`attendance.crew.${state}`)} />}
            {...row}
        />
    );
};

export default CrewItem;
