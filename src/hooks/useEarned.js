// Reads what a worker has earned, owes and may ask for, with every employer or with one: the figures
// of figuresOf, beside the `crew` record and its `timesheets`.
import { chinaDate } from '@gongdao/functions/domain/dates.js';
import { figuresOf } from '@gongdao/functions/domain/pay/figures.js';
import {
    crewRecord,
    employersOf,
    FOLLOWED_EMPLOYERS,
    owingEmployersBeyond,
} from '../services/crew.service.js';
import { unpaidTimesheetsOf } from '../services/wallet.service.js';
import { useNow } from './useNow.js';
import { useOnline } from './useOnline.js';
import { useValue } from './useValue.js';

const useFigures = (crewsRead, crews) => {
    const now = useNow();
    const source = crews && unpaidTimesheetsOf(crews);
    const sheetsRead = useValue(source);
    const sheets = source ? sheetsRead.value : [];
    const withFigures = (crew) => {
        const timesheets = sheets.filter(({ employerId }) => employerId === crew.employerId);
        return { crew, timesheets, ...figuresOf(crew, timesheets, chinaDate(now), now) };
    };
    return { ...(source ? sheetsRead : crewsRead), value: crews && sheets && crews.map(withFigures) };
};

export const useEarnedEverywhere = (workerId, latestOf = employersOf) => {
    const read = useValue(latestOf(workerId));
    // Beyond the employers who are followed, a stored copy may be older than the one of those who owe.
    const latest = read.fresh ? read.value : read.value?.slice(0, FOLLOWED_EMPLOYERS);
    const { value: owing = [] } = useValue(latest && owingEmployersBeyond(latest));
    const isEarlier = ({ id }) => !latest.some((crew) => crew.id === id);
    return useFigures(read, latest && [...latest, ...owing.filter(isEarlier)]);
};

export const useEarnedIn = (crewId) => {
    const read = useValue(crewRecord(crewId));
    const { value, ...rest } = useFigures(read, read.value && [read.value]);
    return { ...rest, value: value && value[0] };
};

// Offline, the copies behind the worker's Wallet serve, so that each of its rows opens and agrees with it.
export const useOwnEarnedIn = (workerId, crewId) => {
    const read = useEarnedIn(crewId);
    const { value: stored } = useEarnedEverywhere(workerId, useOnline() ? () => null : employersOf);
    const value = stored?.find(({ crew }) => crew.id === crewId);
    return value ? { ...read, value, state: 'ready' } : read;
};
