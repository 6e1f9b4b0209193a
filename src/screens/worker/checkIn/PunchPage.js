// One employer's check-in: the distance and the map, today's shifts, and the pinned button.
import { circlesFor, placeAmong } from '@gongdao/functions/domain/attendance/circles.js';
import { nextPunchType } from '@gongdao/functions/domain/attendance/punch.js';
import { entryIn, isAskedAbout } from '@gongdao/functions/domain/attendance/timesheet.js';
import { monthOf } from '@gongdao/functions/domain/dates.js';
import { useState } from 'react';
import LeftAtDialog from '../../../components/attendance/LeftAtDialog.js';
import { todayOf } from '../../../components/checkIn/todayOf.js';
import { Page } from '../../../components/ui/index.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePosition } from '../../../hooks/usePosition.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useValue } from '../../../hooks/useValue.js';
import { siteListOf, sitesIn } from '../../../services/sites.service.js';
import { timesheetOf } from '../../../services/timesheets.service.js';
import { shiftsWithPunches } from '../../../store/punchQueue.js';
import { adviceFor } from './advice.js';
import DistanceCard from './DistanceCard.js';
import EarnedCard from './EarnedCard.js';
import PunchButton from './PunchButton.js';
import QueuedPunches from './QueuedPunches.js';
import RefusedPunches from './RefusedPunches.js';
import TodayShifts from './TodayShifts.js';
import { usePunchAction } from './usePunchAction.js';
import WhenAtSite from './WhenAtSite.js';

// A worker who stands at a site of one of the `others` is handed over to that employer.
const PunchPage = ({ header, others, onChoose, ...latest }) => {
    const now = useNow();
    const located = usePosition();
    const [swappedFor, setSwappedFor] = useState(null);
    const [left, setLeft] = useState(null);
    const { action, crew, punches } = usePunchAction(latest, located.lookAgain);
    const today = todayOf(crew, now);
    const siteList = useValue(siteListOf(crew.employerId));
    const { value: sheet } = useValue(timesheetOf(crew.id, monthOf(today.date)));

    // With a shift open the worker may say that the other punch is the one they need.
    const usual = nextPunchType(crew, now);
    const swapped = swappedFor === crew.openShift?.inAt;
    const type = swapped === (usual === 'in') ? 'out' : 'in';

    const sites = sitesIn(siteList.value);
    const circles = circlesFor(crew, sites, type);
    const place = located.position && placeAmong(circles, located.position);
    const online = useOnline();
    const advice = adviceFor({
        ...located,
        crew,
        now,
        online,
        type,
        circles,
        place,
        sitesState: siteList.state,
    });
    const away = Boolean(located.position) && siteList.state !== 'loading' && !place?.inside;
    const input = { crew, sites, type, forgot: swapped && type === 'in' };
    // Someone who has gone home cannot check out, but can say when they left.
    const mayHaveLeft =
        away && entryIn(sheet?.shifts, crew.openShift?.id) && !isAskedAbout(sheet, today.date);
    const onLeft = mayHaveLeft && (() => setLeft({ shift: crew.openShift, open: true }));

    return (
        <Page
            header={header}
            footer={<PunchButton action={action} input={input} advice={advice} onLeft={onLeft} />}
        >
            <RefusedPunches punches={punches} />
            <EarnedCard
                crew={crew}
                sheet={{ ...sheet, shifts: shiftsWithPunches(sheet, crew, punches) }}
                today={today}
                now={now}
            />
            <DistanceCard circles={circles} place={place} position={located.position} />
            <QueuedPunches punches={punches} now={now} />
            <TodayShifts
                crew={crew}
                sheet={sheet}
                today={today}
                now={now}
                swapped={swapped}
                onSwap={() => setSwappedFor(swapped ? null : crew.openShift.inAt)}
            />
            {away
                ? others.map((other) => (
                      <WhenAtSite
                          key={other.id}
                          crew={other}
                          position={located.position}
                          now={now}
                          onThere={onChoose}
                      />
                  ))
                : null}
            {left ? (
                <LeftAtDialog {...left} crew={crew} onClose={() => setLeft({ ...left, open: false })} />
            ) : null}
        </Page>
    );
};

export default PunchPage;
