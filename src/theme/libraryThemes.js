// The look, in the forms that Paper and React Navigation take.
import { DefaultTheme } from '@react-navigation/native';
// Paper's Babel plugin does not know this theme as MD3LightTheme, and would bundle all of Paper for it.
import { DefaultTheme as PaperLightTheme } from 'react-native-paper';
import { hue, wash } from './look.js';

export const paperTheme = {
    ...PaperLightTheme,
    colors: {
        ...PaperLightTheme.colors,
        primary: hue.accent,
        primaryContainer: wash.accent,
        secondaryContainer: wash.accent,
        onSecondaryContainer: hue.accent,
        background: hue.surface,
        surface: hue.surface,
        surfaceVariant: hue.well,
        surfaceDisabled: hue.well,
        onSurface: hue.text,
        onSurfaceVariant: hue.caption,
        onSurfaceDisabled: hue.caption,
        outline: hue.outline,
        outlineVariant: hue.line,
        error: hue.bad,
    },
};

export const navigationTheme = {
    ...DefaultTheme,
    colors: {
        primary: hue.accent,
        background: hue.page,
        card: hue.surface,
        text: hue.text,
        border: hue.line,
        notification: hue.bad,
    },
};
