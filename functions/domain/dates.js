// China dates (UTC+8, no daylight saving), whatever the zone of the phone or the server.
// An instant is epoch milliseconds, a date "2027-03-01", a month "2027-03" and a time "08:00".
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// A fixed offset, since named time zones throw on Hermes.
const CHINA_OFFSET_MS = 8 * HOUR_MS;

const wallClock = (instant) => new Date(instant + CHINA_OFFSET_MS).toISOString();

export const chinaDate = (instant) => wallClock(instant).slice(0, 10);

export const chinaTime = (instant) => wallClock(instant).slice(11, 16);

export const chinaInstant = (date, time = '00:00') => Date.parse(`${date}T${time}+08:00`);

export const isDate = (text) =>
    /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) && chinaDate(chinaInstant(text)) === text;

export const addDays = (date, days) => chinaDate(chinaInstant(date) + days * DAY_MS);

export const daysBetween = (first, last) => (chinaInstant(last) - chinaInstant(first)) / DAY_MS;

export const datesFrom = (first, last) =>
    Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDays(first, index));

export const monthOf = (date) => date.slice(0, 7);

export const addMonths = (month, count) => {
    const months = 12 * Number(month.slice(0, 4)) + Number(month.slice(5, 7)) - 1 + count;
    return `${Math.floor(months / 12)}-${String((months % 12) + 1).padStart(2, '0')}`.padStart(7, '0');
};

export const lastDateOf = (month) => addDays(`${addMonths(month, 1)}-01`, -1);

// 0 is Monday, on which the week starts in China.
export const weekdayOf = (date) => (new Date(`${date}T00:00Z`).getUTCDay() + 6) % 7;

export const earlierOf = (one, other) => (one < other ? one : other);

export const laterOf = (one, other) => (one > other ? one : other);

// Of those that are there; null if none is.
export const latestOf = (dates) => dates.filter(Boolean).reduce(laterOf, '') || null;
