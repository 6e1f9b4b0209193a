// The last answer of each source, kept on the phone for the next start and for reading offline.
import { createSlice, original } from '@reduxjs/toolkit';
import { userChanged } from './session.js';

// Android cannot read back a key of over 2 MB, and a Chinese character takes three bytes.
const MOST_CHARS = 600_000;
const MOST_ROWS = 100;

// A hundred timesheets would take all the room, so a list gets at most a quarter of it.
const firstRowsOf = (rows, always) => {
    let room = MOST_CHARS / 4;
    const end = rows.findIndex(
        (row, index) => (index === MOST_ROWS && !always) || (room -= JSON.stringify(row).length) < 0,
    );
    return end < 0 ? rows : rows.slice(0, end);
};

const withinRoom = (newestFirst) => {
    let room = MOST_CHARS;
    const fits = ({ chars }) => chars <= room && (room -= chars) >= 0;
    return [
        ...newestFirst.filter(({ always }) => always),
        ...newestFirst.filter(({ always }) => !always),
    ].filter(fits);
};

const withRestOf = (copy, head) => [
    ...head,
    ...(copy?.value ?? []).filter((row) => !head.some(({ id }) => id === row.id)),
];

const storedCopies = createSlice({
    name: 'storedCopies',
    initialState: { uid: null, copies: [] },
    reducers: {
        copyStored: (state, { payload: { key, value: answer, always, partial } }) => {
            const { copies } = original(state);
            const whole = partial
                ? withRestOf(
                      copies.find((old) => old.key === key),
                      answer,
                  )
                : answer;
            const value = Array.isArray(whole) ? firstRowsOf(whole, always) : whole;
            const copy = { key, value, always, chars: JSON.stringify({ key, value }).length };
            state.copies = withinRoom([copy, ...copies.filter((other) => other.key !== key)]);
        },
    },
    extraReducers: (builder) => builder.addCase(userChanged, (_, { payload: uid }) => ({ uid, copies: [] })),
});

export const { copyStored } = storedCopies.actions;

// The owner is checked because the app can die between storing a new session and clearing these.
export const selectStoredCopy = ({ storedCopies: { uid, copies }, session }, key) =>
    uid === session.uid ? copies.find((copy) => copy.key === key)?.value : undefined;

export default storedCopies.reducer;
