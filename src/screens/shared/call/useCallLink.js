// The connection to the other phone, once the interview is live: { state, theirStream, retry }.
import { otherRole, partyIdOf } from '@gongdao/functions/domain/talk/parties.js';
import { useEffect, useMemo, useState } from 'react';
import { useBackend, useDevice } from '../../../context/OutsideContext.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useValue } from '../../../hooks/useValue.js';
import { startCallLink } from '../../../services/callLink.service.js';
import { roomOf } from '../../../services/interviews.service.js';

export const useCallLink = (interview, stream) => {
    const backend = useBackend();
    const { calls } = useDevice();
    const { uid, role } = useAccount();
    const online = useOnline();
    const [shown, setShown] = useState({ state: 'waiting' });
    const [link, setLink] = useState(null);

    const { roomId } = interview;
    const live = interview.status === 'live';
    const theirId = partyIdOf(interview, otherRole(role));
    const room = useMemo(
        () => roomOf({ roomId, theirId }, { backend, uid }),
        [roomId, theirId, backend, uid],
    );
    const { value: signals } = useValue(room.signals);

    useEffect(() => {
        if (live) {
            const started = startCallLink({
                calls,
                room,
                stream,
                offers: role === 'employer',
                onChange: setShown,
            });
            setLink(started);
            return started.stop;
        }
    }, [live, calls, room, stream, role]);

    useEffect(() => void (signals && link?.hear(signals)), [link, signals]);
    useEffect(() => void (online && link?.retry()), [link, online]);

    return { ...shown, retry: link?.retry };
};
