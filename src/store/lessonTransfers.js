// Videos on their way up or down, by lesson: { running, percent, waiting, refusal }. They go on while
// the person uses other screens, and wait out a lost signal.
import { Refusal, refuse } from '@gongdao/functions/domain/refusal.js';
import { createSlice } from '@reduxjs/toolkit';
import { selectOnline } from './connectivity.js';
import { userChanged } from './session.js';

const FIRST_PAUSE_MS = 1000;

// Each try spends the person's data, so a step that keeps failing though the phone is online is given up.
const MOST_FAILURES = 6;

const lessonTransfers = createSlice({
    name: 'lessonTransfers',
    initialState: {},
    reducers: {
        transferChanged: (state, { payload: { lessonId, ...changes } }) => {
            state[lessonId] ??= {};
            Object.assign(state[lessonId], changes);
        },
    },
    extraReducers: (builder) => builder.addCase(userChanged, () => ({})),
});

export const selectTransfer = (state, lessonId) => state.lessonTransfers[lessonId];

const pause = (ms, signal) =>
    new Promise((resolve) => {
        const wake = () => {
            clearTimeout(timer);
            signal.removeEventListener('abort', wake);
            resolve();
        };
        const timer = setTimeout(wake, signal.aborted ? 0 : ms);
        signal.addEventListener('abort', wake);
    });

const insisting =
    ({ signal, isWanted, isOnline, onWaiting }) =>
    async (step) => {
        for (let failures = 0; isWanted(); await pause(FIRST_PAUSE_MS * 2 ** failures, signal)) {
            try {
                onWaiting(!isOnline());
                return isOnline() ? await step() : refuse('unreachable');
            } catch (error) {
                failures = isOnline() ? failures + 1 : 0;
                if (error.reason !== 'unreachable' || failures === MOST_FAILURES) {
                    throw error;
                }
                onWaiting(true);
            }
        }
        return refuse('cancelled');
    };

// `move` is (transfer, context) => Promise, as in lessonVideos.service.js.
export const startTransfer =
    (lessonId, move) =>
    async (dispatch, getState, { device, backend }) => {
        if (selectTransfer(getState(), lessonId)?.running) {
            return;
        }
        const { uid, serial } = getState().session;
        const signedIn = () => getState().session.serial === serial;
        const report = (changes) =>
            signedIn() && dispatch(lessonTransfers.actions.transferChanged({ lessonId, ...changes }));
        const stopper = new AbortController();
        const { signal } = stopper;
        const transfer = {
            signal,
            onProgress: (fraction) => report({ percent: Math.floor(100 * fraction) }),
            insist: insisting({
                signal,
                isWanted: () => signedIn() && !signal.aborted,
                isOnline: () => selectOnline(getState()),
                onWaiting: (waiting) => report({ waiting }),
            }),
        };
        const refusalOf = (error) => {
            if (error instanceof Refusal) {
                return error.reason === 'cancelled' ? null : error;
            }
            device.reportError(error);
            return new Refusal('unexpected');
        };

        report({ running: true, percent: null, waiting: false, refusal: null });
        const ended = move(transfer, { device, backend, uid }).then(() => null, refusalOf);
        const stop = () => {
            stopper.abort();
            return ended;
        };
        report({ stop });
        report({ refusal: await ended, running: false });
    };

// Resolves once nothing more will be written.
export const stopTransfer = (lessonId) => async (dispatch, getState) =>
    selectTransfer(getState(), lessonId)?.stop();

export default lessonTransfers.reducer;
