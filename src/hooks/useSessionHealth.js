// The profile's listener is always open, so it tells whether the server answers and still accepts this sign-in.
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useBackend } from '../context/OutsideContext.js';
import { endSession } from '../services/session.service.js';
import { connectivityChanged } from '../store/connectivity.js';

export const useSessionHealth = ({ unreachable, fault }) => {
    const backend = useBackend();
    const dispatch = useDispatch();
    const reachable = !unreachable && !fault;
    const revoked = fault?.reason === 'forbidden';

    useEffect(() => {
        dispatch(connectivityChanged({ reachable }));
    }, [dispatch, reachable]);

    useEffect(() => {
        if (revoked) {
            endSession(null, { backend });
        }
    }, [backend, revoked]);
};
