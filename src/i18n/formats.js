// How values are written. Each is format.NAME(value) in a screen and {{value, NAME}} in a string.
import { chinaDate, chinaTime, MINUTE_MS, monthOf } from '@gongdao/functions/domain/dates.js';
import { formatYuan } from '@gongdao/functions/domain/money.js';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseISO } from 'date-fns/parseISO';
import { unbroken } from '../utils/unbroken.js';

const LOCALES = { zh: zhCN, en: enUS };

// A date is read and written in the phone's own zone, so that zone cannot move it.
const calendar = (pattern) => (date, t, language) =>
    format(parseISO(date), t(`common.patterns.${pattern}`), { locale: LOCALES[language] });

const day = calendar('day');

const period = ([first, last], ...words) => {
    if (first === last) {
        return day(first, ...words);
    }
    return monthOf(first) === monthOf(last)
        ? unbroken(`${calendar('fromDay')(first, ...words)}–${calendar('toDay')(last, ...words)}`)
        : `${day(first, ...words)} – ${day(last, ...words)}`;
};

export const FORMATS = {
    money: (fen) => formatYuan(fen),
    rate: (fen) => formatYuan(fen, { short: true }),
    change: (fen) => formatYuan(fen, { signed: true }),
    pay: ({ payType, wageFen, payFen }, t) => t(`common.payRates.${payType}`, { fen: wageFen ?? payFen }),
    day,
    weekday: calendar('weekday'),
    date: calendar('date'),
    month: calendar('month'),
    shortMonth: calendar('shortMonth'),
    period,
    // A period with its years.
    term: (dates, ...words) =>
        [...new Set(dates)].map((date) => unbroken(calendar('date')(date, ...words))).join(' – '),
    time: (instant) => chinaTime(instant),
    moment: (instant, ...words) => `${day(chinaDate(instant), ...words)} ${chinaTime(instant)}`,
    duration: (ms, t) => {
        const total = Math.round(ms / MINUTE_MS);
        const [hours, minutes] = [Math.floor(total / 60), total % 60];
        const form = hours === 0 ? 'minutes' : minutes === 0 ? 'hours' : 'hoursAndMinutes';
        return t(`common.units.${form}`, { hours, minutes });
    },
    playTime: (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
    // Rounded up, so that a file just over a limit never reads as the limit itself.
    fileSize: (bytes) =>
        bytes < 1000 * 1024
            ? `${Math.ceil(bytes / 1024)} KB`
            : `${Math.ceil((10 * bytes) / 1024 ** 2) / 10} MB`,
    distance: (metres, t) =>
        metres < 10_000
            ? t('common.units.metres', { metres: Math.round(metres) })
            : t('common.units.kilometres', { kilometres: Math.round(metres / 1000) }),
};
