// White, centred, shadowless headers.
import { hue, lettering } from '../theme/look.js';

export const HEADER_LOOK = {
    headerTitleAlign: 'center',
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerTintColor: hue.text,
    headerTitleStyle: { fontSize: lettering.title.fontSize, fontWeight: lettering.title.fontWeight },
};
