// Who is signed in. It is stored, so that a start with no signal opens at once.
import { createSlice } from '@reduxjs/toolkit';

const session = createSlice({
    name: 'session',
    // `serial` tells this sign-in's reads from late replies to an earlier one.
    initialState: { uid: null, known: false, serial: 0 },
    reducers: {
        userChanged: ({ serial }, { payload: uid }) => ({ uid, known: true, serial: serial + 1 }),
    },
});

export const { userChanged } = session.actions;

export default session.reducer;
