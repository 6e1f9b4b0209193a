// Online means that the phone has a network and that the server answers on it.
import { createSlice } from '@reduxjs/toolkit';

const connectivity = createSlice({
    name: 'connectivity',
    initialState: { connected: true, reachable: true },
    reducers: {
        connectivityChanged: (state, { payload }) => ({ ...state, ...payload }),
    },
});

export const { connectivityChanged } = connectivity.actions;

export const selectOnline = ({ connectivity: { connected, reachable } }) => connected && reachable;

export default connectivity.reducer;
