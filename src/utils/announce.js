// A passing message at the top of the screen. `tone` is 'good' or 'bad'.
import Toast from 'react-native-toast-message';

export const announce = (tone, text) => {
    if (text) {
        Toast.show({ type: tone, text1: text, visibilityTime: tone === 'bad' ? 6000 : 2500 });
    }
};
