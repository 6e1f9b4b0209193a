// Calls back once the position is one where the worker can punch with this employer. It shows nothing.
import { circlesFor, placeAmong } from '@gongdao/functions/domain/attendance/circles.js';
import { dateOfCheckIn, nextPunchType } from '@gongdao/functions/domain/attendance/punch.js';
import { termsOn } from '@gongdao/functions/domain/crew.js';
import { useEffect } from 'react';
import { useValue } from '../../../hooks/useValue.js';
import { siteListOf, sitesIn } from '../../../services/sites.service.js';

const WhenAtSite = ({ crew, position, now, onThere }) => {
    const sites = sitesIn(useValue(siteListOf(crew.employerId)).value);
    const type = nextPunchType(crew, now);
    const mayPunch = type === 'out' || termsOn(crew, dateOfCheckIn(crew, now));
    const there = mayPunch && placeAmong(circlesFor(crew, sites, type), position)?.inside;
    useEffect(() => {
        if (there) {
            onThere(crew.id);
        }
    }, [there, onThere, crew.id]);
    return null;
};

export default WhenAtSite;
