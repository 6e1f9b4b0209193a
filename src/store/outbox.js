// Drafts, and the messages written on this phone that no thread shows yet, oldest first:
//   { id, senderId, applicationId, body, sentAt, state: 'sending' | 'failed' | 'refused' | 'sent' }
// An unsent one outlasts a restart and a sign-out, and is sent only by the user who wrote it.
import { createSlice } from '@reduxjs/toolkit';
import { newRequestId } from '../services/calls.service.js';
import { deliverMessage } from '../services/messages.service.js';
import { oneAtATime } from '../utils/oneAtATime.js';
import { selectOnline } from './connectivity.js';
import { userChanged } from './session.js';

const outbox = createSlice({
    name: 'outbox',
    initialState: { messages: [], drafts: {} },
    reducers: {
        draftChanged: ({ drafts }, { payload: { applicationId, text } }) => {
            if (text) {
                drafts[applicationId] = text;
            } else {
                delete drafts[applicationId];
            }
        },
        messageWritten: ({ messages }, { payload }) => void messages.push({ ...payload, state: 'sending' }),
        messageMarked: ({ messages }, { payload: { id, state } }) =>
            messages
                .filter((message) => message.id === id)
                .forEach((message) => Object.assign(message, { state })),
        messagesDropped: (state, { payload: dropped }) => {
            state.messages = state.messages.filter(({ id }) => !dropped.some((message) => message.id === id));
        },
    },
    extraReducers: (builder) =>
        builder.addCase(userChanged, (state) => {
            state.messages = state.messages.filter((message) => message.state !== 'sent');
            state.drafts = {};
        }),
});

const { messageWritten, messageMarked } = outbox.actions;

export const { draftChanged, messagesDropped } = outbox.actions;

export const isUnsent = ({ state }) => state === 'failed' || state === 'refused';

export const selectOutgoing = (state) =>
    state.outbox.messages.filter(({ senderId }) => senderId === state.session.uid);

// What the server refused waits for its writer to try again or delete it.
export const selectNextToSend = (state) =>
    selectOutgoing(state).find((message) => ['sending', 'failed'].includes(message.state));

const inTurn = oneAtATime();

const outcomeOf = (message, backend) =>
    deliverMessage(message, { backend, uid: message.senderId, requestId: message.id }).then(
        () => 'sent',
        ({ reason }) => (reason === 'forbidden' ? 'refused' : 'failed'),
    );

// In the order written: once one fails, those behind it wait too.
export const sendWaitingMessages =
    () =>
    (dispatch, getState, { backend }) =>
        inTurn(backend, async () => {
            const mark = ({ id }, state) => dispatch(messageMarked({ id, state }));
            for (let next; (next = selectNextToSend(getState()));) {
                const outcome = selectOnline(getState()) ? await outcomeOf(next, backend) : 'failed';
                mark(next, outcome);
                if (outcome === 'failed') {
                    const behind = selectOutgoing(getState()).filter(({ state }) => state === 'sending');
                    behind.forEach((message) => mark(message, 'failed'));
                    return;
                }
            }
        });

export const sendMessage =
    (applicationId, body) =>
    (dispatch, getState, { backend, device }) => {
        const senderId = getState().session.uid;
        dispatch(
            messageWritten({
                id: newRequestId(backend),
                senderId,
                applicationId,
                body,
                sentAt: device.clock.now(),
            }),
        );
        return dispatch(sendWaitingMessages());
    };

export const resendMessage = (id) => (dispatch) => {
    dispatch(messageMarked({ id, state: 'sending' }));
    return dispatch(sendWaitingMessages());
};

export default outbox.reducer;
