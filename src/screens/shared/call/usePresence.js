// Tells the server that this side is still in the call, and what it has switched on; and at last, that it left.
import { INTERVIEW } from '@gongdao/functions/domain/talk/interviews.js';
import { useCallback, useEffect } from 'react';
import { useBackend } from '../../../context/OutsideContext.js';
import { joinInterview, leaveInterview } from '../../../services/interviews.service.js';

export const usePresence = (interviewId, on) => {
    const backend = useBackend();
    // For one that is lost there is the next, or the sweep.
    const tell = useCallback(
        (service, input) => service({ interviewId, ...input }, { backend }).catch(() => {}),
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
