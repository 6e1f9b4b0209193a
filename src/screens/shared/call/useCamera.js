// The own camera and microphone, held for as long as the component is there. Until there is a `stream`,
// there may be a `refusal`.
import { useEffect, useState } from 'react';
import { useDevice } from '../../../context/OutsideContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { enableTracks, openCamera, turnCamera } from '../../../services/callMedia.service.js';

export const useCamera = () => {
    const device = useDevice();
    const [{ stream, refusal }, setOutcome] = useState({});
    const [attempt, setAttempt] = useState(0);
    const [on, setOn] = useState({ microphone: true, camera: true });
    const [front, setFront] = useState(true);
    const turn = useAction(() => turnCamera({ stream, front: !front }), {
        offline: true,
        onDone: () => setFront(!front),
    });

    useEffect(() => {
        let wanted = true;
        const opening = openCamera(device).then(
            (opened) => ({ stream: opened }),
            (error) => ({ refusal: error }),
        );
        setOutcome({});
        opening.then((outcome) => wanted && setOutcome(outcome));
        // The camera may open only after the person has left.
        return () => {
            wanted = false;
            opening.then((outcome) => outcome.stream && device.calls.release(outcome.stream));
        };
    }, [device, attempt]);

    const toggle = (name) => {
        const next = { ...on, [name]: !on[name] };
        enableTracks(stream, next);
        setOn(next);
    };
    return { stream, refusal, on, front, toggle, flip: turn.run, retry: () => setAttempt(attempt + 1) };
};
