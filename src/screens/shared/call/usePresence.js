// Tells the server that this side is still in the call, and what it has switched on; and at last, that it left.
import { INTERVIEW } from '@gongdao/functions/domain/talk/interviews.js';
import { useCallback, useEffect, useRef } from 'react';
import { useBackend } from '../../../context/OutsideContext.js';
import { joinInterview, leaveInterview } from '../../../services/interviews.service.js';
import { oneAtATime } from '../../../utils/oneAtATime.js';

const inTurn = oneAtATime();

export const usePresence = (interviewId, on) => {
    const backend = useBackend();
    const latest = useRef(null);
    // One at a time, or an older word could undo a newer. For one that is lost there is the next, or the sweep.
    const tell = useCallback(
        (service, input) => {
            const send = () => latest.current === send && service({ interviewId, ...input }, { backend });
            latest.current = send;
            inTurn(backend, send).catch(() => {});
        },
        [backend, interviewId],
    );

    useEffect(() => {
        const beat = () => tell(joinInterview, on);
        beat();
        const timer = setInterval(beat, INTERVIEW.heartbeatMs);
        return () => clearInterval(timer);
    }, [tell, on]);

    useEffect(() => () => void tell(leaveInterview), [tell]);
};
