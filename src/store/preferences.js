// Choices that belong to the phone and outlast a sign-out.
import { createSlice } from '@reduxjs/toolkit';

const preferences = createSlice({
    name: 'preferences',
    // With no language chosen, the phone's own decides.
    initialState: { language: null, notificationsAsked: false },
    reducers: {
        preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
    },
});

export const { preferencesChanged } = preferences.actions;

export const selectLanguage = (state, device) =>
    state.preferences.language ?? (device.locale.startsWith('zh') ? 'zh' : 'en');

export default preferences.reducer;
