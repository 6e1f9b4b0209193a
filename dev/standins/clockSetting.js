// A clock's setting is { stoppedAt } or { offsetMs }. The server and the browsers read it alike.
import { chinaInstant } from '../../functions/domain/dates.js';

export const timeBy = ({ stoppedAt, offsetMs }) => stoppedAt ?? Date.now() + offsetMs;

// `when` is an instant, or China time such as "2027-03-01T08:00".
export const instantOf = (when) => (typeof when === 'string' ? chinaInstant(...when.split('T')) : when);
