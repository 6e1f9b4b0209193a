// A month is one document, so what people may enter in it by hand has a limit.
import { refuse } from '../refusal.js';
import { entriesOf } from './timesheet.js';

const MOST_A_DAY = { shifts: 20, tallies: 20, requests: 5 };

export const checkRoomFor = (kind, sheet, date) =>
    entriesOf(sheet, kind, date).length < MOST_A_DAY[kind] || refuse('day-full', { max: MOST_A_DAY[kind] });
