// Whom a course is for. An audience names a `siteId`, or null for everyone.
import { addDays, laterOf } from '../dates.js';

// Someone who may punch anywhere belongs to the sites on their recent timesheets.
export const isInAudience = ({ siteId }, member, timesheets = []) => {
    if (siteId === null) {
        return true;
    }
    return member.siteIds.length > 0
        ? member.siteIds.includes(siteId)
        : timesheets.some(({ shifts }) => shifts.some((shift) => shift.siteId === siteId));
};

// Those who join later get as many days as the first were given, from their first day of work.
export const latecomerDueDate = ({ daysGiven }, member, today) => {
    const firstDay = member.terms.find(({ endDate }) => endDate >= today)?.startDate ?? today;
    return addDays(laterOf(firstDay, today), daysGiven);
};
