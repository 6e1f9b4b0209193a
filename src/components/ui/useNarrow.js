// Whether a line holds little: on a small phone, or with large text.
import { useWindowDimensions } from 'react-native';

const NARROW = 340;

export const useNarrow = () => {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < NARROW;
};
