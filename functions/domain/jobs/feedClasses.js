// Within one city a job has one of at most four scores, so the feed is a query for each, best first.
import { PAY_TYPES } from '../crew.js';

const flexibleGroups = (seeker, filters) => {
    if (filters.flexible) {
        return [[true]];
    }
    return seeker.prefersFlexible ? [[true], [false]] : [[true, false]];
};

// Each class lists the values of `payType` and of `flexible` that its jobs may have.
export const feedClasses = (seeker, filters) => {
    const allowed = filters.payType ? [filters.payType] : PAY_TYPES;
    const appliedFor = (payType) => seeker.appliedPayTypes?.includes(payType);
    return [allowed.filter(appliedFor), allowed.filter((payType) => !appliedFor(payType))]
        .filter((payTypes) => payTypes.length > 0)
        .flatMap((payTypes) => flexibleGroups(seeker, filters).map((flexible) => ({ payTypes, flexible })));
};
