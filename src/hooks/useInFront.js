// Whether the app is on the phone's screen.
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const followAppState = (onChange) => {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
};

export const useInFront = () =>
    useSyncExternalStore(followAppState, () => AppState.currentState !== 'background');
