// A worker's name, job and pay, and whether they are at work, have left or are yet to start. With a `date`,
// their job on that day instead, or a disabled row if they had none.
import { nextPunchType } from '@gongdao/functions/domain/attendance/punch.js';
import { isActive } from '@gongdao/functions/domain/contracts/terms.js';
import { termsOn } from '@gongdao/functions/domain/crew.js';
import { chinaDate } from '@gongdao/functions/domain/dates.js';
import { useWords } from '../../hooks/useWords.js';
import { dotted } from '../../utils/dotted.js';
import { Initials, Item, StatusDot } from '../ui/index.js';

const TONES = { working: 'info', employed: 'good', coming: 'wait', left: 'quiet', notThen: 'quiet' };

const stateOf = (crew, current, now) => {
    if (nextPunchType(crew, now) === 'out') {
        return 'working';
    }
    if (!current) {
        return 'left';
    }
    return current.startDate > chinaDate(now) ? 'coming' : 'employed';
};

const CrewItem = ({ crew, now, date, ...row }) => {
    const { t, format } = useWords();
    const current = date ? termsOn(crew, date) : crew.terms.find((one) => isActive(one, chinaDate(now)));
    const terms = current ?? crew.terms.at(-1);
    const state = date ? !current && 'notThen' : stateOf(crew, current, now);
    return (
        <Item
            leading={<Initials name={crew.workerName} />}
            title={crew.workerName}
            detail={dotted(terms.jobTitle, format.pay(terms))}
            tags={state && <StatusDot tone={TONES[state]} label={t(`attendance.crew.${state}`)} />}
            disabled={state === 'notThen'}
            {...row}
        />
    );
};

export default CrewItem;
