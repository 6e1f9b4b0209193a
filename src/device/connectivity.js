// Whether the phone has a network.
import NetInfo from '@react-native-community/netinfo';

export const connectivity = {
    watch(onChange) {
        // NetInfo's own check asks a Google address; whether our server answers is judged elsewhere.
        NetInfo.configure({ reachabilityShouldRun: () => false });
        return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
    },
};
