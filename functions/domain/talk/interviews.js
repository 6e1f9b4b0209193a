// An interview's times and standing.
import { DAY_MS, MINUTE_MS } from '../dates.js';
import { refuse } from '../refusal.js';

export const INTERVIEW = {
    mostDaysAhead: 30,
    // "Now" is a little past by the time that the form is sent.
    pastGraceMs: 5 * MINUTE_MS,
    remindBeforeMs: 30 * MINUTE_MS,
    missedAfterMs: 30 * MINUTE_MS,
    heartbeatMs: 20_000,
    presentForMs: MINUTE_MS,
    abandonedAfterMs: 2 * MINUTE_MS,
};

export const OPEN = ['scheduled', 'live'];

export const isOpen = (interview) => OPEN.includes(interview?.status);

export const isEarly = ({ scheduledAt }, now) => now < scheduledAt - INTERVIEW.remindBeforeMs;

export const isPresent = ({ presence }, role, now) =>
    Boolean(presence[role]) && now - presence[role].seenAt <= INTERVIEW.presentForMs;

export const canJoin = (interview, role) => isOpen(interview) && (role === 'employer' || interview.accepted);

// 'invited', 'accepted', 'live', 'done' or 'missed'; or how it was called off: 'declined', 'cancelled' or 'moved'.
export const interviewStandingOf = ({ status, accepted, calledOff }) => {
    if (status === 'scheduled') {
        return accepted ? 'accepted' : 'invited';
    }
    return calledOff ?? status;
};

export const checkInterviewTime = (scheduledAt, now) => {
    if (scheduledAt < now - INTERVIEW.pastGraceMs) {
        refuse('interview-past', { field: 'time' });
    }
    if (scheduledAt > now + INTERVIEW.mostDaysAhead * DAY_MS) {
        refuse('interview-too-far', { field: 'date', days: INTERVIEW.mostDaysAhead });
    }
};

// The sweep that marks it missed may be a minute behind.
export const checkStillOpen = (interview, now) => {
    if (!isOpen(interview) || (interview.status === 'scheduled' && now >= interview.dueAt)) {
        refuse('interview-over');
    }
};
