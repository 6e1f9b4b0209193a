// The last answer of each source, kept on the phone for the next start and for reading offline.
import { createSlice, original } from '@reduxjs/toolkit';
import { userChanged } from './session.js';

// Android cannot read back a key of over 2 MB, and a Chinese character takes three bytes.
const MOST_CHARS = 600_000;
const MOST_ROWS = 100;

const withinRoom = (newestFirst) => {
    let room = MOST_CHARS;
    const fits = ({ chars }) => chars <= room && (room -= chars) >= 0;
    return [
        ...newestFirst.filter(({ always }) => always),
        ...newestFirst.filter(({ always }) => !always),
    ].filter(fits);
};

const storedCopies = createSlice({
    name: 'storedCopies',
    initialState: { uid: null, copies: [] },
    reducers: {
        copyStored: (state, { payload: { key, value: whole, always } }) => {
            const value = Array.isArray(whole) && !always ? whole.slice(0, MOST_ROWS) : whole;
            const copy = { key, value, always, chars: JSON.stringify({ key, value }).length };
            state.copies = withinRoom([copy, ...original(state).copies.filter((other) => other.key !== key)]);
        },
    },
    extraReducers: (builder) => builder.addCase(userChanged, (_, { payload: uid }) => ({ uid, copies: [] })),
});

export const { copyStored } = storedCopies.actions;

// The owner is checked because the app can die between storing a new session and clearing these.
export const selectStoredCopy = ({ storedCopies: { uid, copies }, session }, key) =>
    uid === session.uid ? copies.find((copy) => copy.key === key)?.value : undefined;

export default storedCopies.reducer;
