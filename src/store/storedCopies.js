// The last answer of each source, kept on the phone for the next start and for reading offline.
import { sumOf } from '@gongdao/functions/domain/numbers.js';
import { createSlice, original } from '@reduxjs/toolkit';
import { listedRowOf, valueRenewedBy } from './listedRows.js';
import { userChanged } from './session.js';

// Android cannot read back a key of over 2 MB, and a Chinese character takes three bytes.
const MOST_CHARS = 600_000;
const MOST_ROWS = 100;
// A hundred timesheets would take all the room.
const MOST_LIST_CHARS = MOST_CHARS / 4;
const SHORT_LIST_CHARS = MOST_CHARS / 12;
// The last of the room is for small copies, so that long lists cannot push out a first screen's counts.
const SMALL_CHARS = 1000;
const ROOM_FOR_SMALL = MOST_CHARS / 12;

const firstRowsOf = (rows, room) => {
    const end = rows.findIndex((row) => (room -= JSON.stringify(row).length) < 0);
    return end < 0 ? rows : rows.slice(0, end);
};

const cutTo = (room, copy) => {
    const value = Array.isArray(copy.value) ? firstRowsOf(copy.value, room) : copy.value;
    return { ...copy, value, chars: JSON.stringify({ key: copy.key, value }).length };
};

// Once the copies that are always kept pass half the room, their long lists lose their ends, oldest first.
const withinHalf = (newestFirst) => {
    let excess = sumOf(newestFirst, ({ chars }) => chars) - MOST_CHARS / 2;
    const shortened = (copy) => {
        const room = Math.max(SHORT_LIST_CHARS, copy.chars - excess);
        const kept = room < copy.chars ? cutTo(room, copy) : copy;
        excess -= copy.chars - kept.chars;
        return kept;
    };
    return [...newestFirst].reverse().map(shortened).reverse();
};

const withinRoom = (newestFirst) => {
    let room = MOST_CHARS;
    const fits = ({ chars }) =>
        chars <= (chars > SMALL_CHARS ? room - ROOM_FOR_SMALL : room) && (room -= chars) >= 0;
    return [
        ...withinHalf(newestFirst.filter(({ always }) => always)),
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
        copyStored: (state, { payload: { key, slot, excerptsOf, value: answer, always, partial } }) => {
            const { copies } = original(state);
            const whole = partial
                ? withRestOf(
                      copies.find((old) => old.key === key),
                      answer,
                  )
                : answer;
            const value = Array.isArray(whole) && !always ? whole.slice(0, MOST_ROWS) : whole;
            const copy = cutTo(MOST_LIST_CHARS, { key, slot, excerptsOf, value, always });
            const isReplaced = (old) => old.key === key || (slot && old.slot === slot);
            const renewed = (old) => {
                const newer = valueRenewedBy({ key, excerptsOf, value: answer }, old);
                return newer ? cutTo(MOST_LIST_CHARS, { ...old, value: newer }) : old;
            };
            state.copies = withinRoom([copy, ...copies.filter((old) => !isReplaced(old)).map(renewed)]);
        },
    },
    extraReducers: (builder) => builder.addCase(userChanged, (_, { payload: uid }) => ({ uid, copies: [] })),
});

export const { copyStored } = storedCopies.actions;

const valueIn = (copies, key) => {
    const own = copies.find((copy) => copy.key === key);
    return own ? own.value : listedRowOf(copies, key);
};

// The owner is checked because the app can die between storing a new session and clearing these.
export const selectStoredCopy = ({ storedCopies: { uid, copies }, session }, key) =>
    key && uid === session.uid ? valueIn(copies, key) : undefined;

export default storedCopies.reducer;
