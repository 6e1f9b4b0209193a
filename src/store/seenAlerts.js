// Which unread alerts this phone has met, so that each is raised once and each tap is followed once.
import { createSlice } from '@reduxjs/toolkit';

// The phone follows this many of the newest unread alerts.
export const WATCHED_ALERTS = 10;

// `newest` holds the time of each watched alert, by id. `floor` is the time of the newest alert that
// may have dropped out of their number, and so may come back as later ones are read.
const NOBODY = { uid: null, newest: {}, floor: 0, tapped: [] };

// An alert that the server renews keeps its id, and is news again.
const eventOf = ({ id, createdAt }) => `${id} ${createdAt}`;

const seenAlerts = createSlice({
    name: 'seenAlerts',
    initialState: NOBODY,
    reducers: {
        alertsSeen: (state, { payload: { uid, unread } }) => {
            state.uid = uid;
            state.newest = Object.fromEntries(unread.map(({ id, createdAt }) => [id, createdAt]));
            state.floor = Math.max(state.floor, unread[WATCHED_ALERTS - 1]?.createdAt ?? 0);
        },
        alertTapped: (state, { payload: alert }) => {
            state.tapped = [eventOf(alert), ...state.tapped].slice(0, WATCHED_ALERTS);
        },
        alertsForgotten: () => NOBODY,
    },
});

export const { alertsSeen, alertTapped, alertsForgotten } = seenAlerts.actions;

export const isNews = ({ newest, floor }, { id, createdAt }) => createdAt > floor && newest[id] !== createdAt;

export const wasTapped = ({ tapped }, alert) => tapped.includes(eventOf(alert));

export default seenAlerts.reducer;
