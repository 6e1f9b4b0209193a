// Whether the surrounding screen is the one showing. Outside any screen, always.
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

export const useInView = () => {
    const navigation = useContext(NavigationContext);
    const subscribe = useCallback(
        (onChange) => {
            const listeners = ['focus', 'blur'].map((event) => navigation?.addListener(event, onChange));
            return () => listeners.forEach((remove) => remove?.());
        },
        [navigation],
    );
    return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
};
