// Where the phone is, read only while its screen shows: { position, fault, approximate }.
// `fault` is a refusal's reason. A position is forgotten as soon as it cannot be renewed.
import { useEffect, useReducer, useRef, useState } from 'react';
import { useDevice } from '../context/OutsideContext.js';
import { freshPosition, isFix } from '../services/position.service.js';
import { useInFront } from './useInFront.js';
import { useInView } from './useInView.js';

// Indoors a watch falls silent without an error, so silence is answered by asking.
const SILENCE_MS = 5000;

const follow = (device, approximate, report) => {
    let timer;
    let turn = 0;
    const heard = (news) => {
        turn += 1;
        report({ ...news, approximate });
        clearTimeout(timer);
        timer = setTimeout(ask, SILENCE_MS);
    };
    const ask = async () => {
        const asked = turn;
        const news = await freshPosition(device).then(
            (position) => ({ position }),
            ({ reason = 'location-not-found' }) => ({ fault: reason }),
        );
        if (asked === turn) {
            heard(news);
        }
    };
    ask();
    return {
        onFix: (position) => isFix(position) && heard({ position }),
        stop() {
            turn += 1;
            clearTimeout(timer);
        },
    };
};

export const usePosition = () => {
    const device = useDevice();
    const inView = useInView();
    const inFront = useInFront();
    const [found, setFound] = useState({});
    const [attempt, lookAgain] = useReducer((count) => count + 1, 0);
    const requested = useRef(false);
    const looking = inView && inFront;

    useEffect(() => {
        if (!looking) {
            return undefined;
        }
        let stops = [];
        // Android leaves the app to show its question, so asking on every return would never end.
        const learn = requested.current ? device.permissions.check : device.permissions.request;
        requested.current = true;
        learn('location').then((permission) => {
            if (stops) {
                const { onFix, stop } = follow(device, permission === 'approximate', setFound);
                stops = permission === 'granted' ? [device.position.watch(onFix), stop] : [stop];
            }
        }, device.reportError);
        return () => {
            stops.forEach((stop) => stop());
            stops = null;
            setFound({});
        };
    }, [device, looking, attempt]);

    return { ...found, lookAgain };
};
