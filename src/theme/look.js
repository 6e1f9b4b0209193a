// The app's one set of colours, spacing, corners and type.
export const hue = {
    page: '#F4F5F7',
    surface: '#FFFFFF',
    well: '#EAECF0',
    line: '#E4E7EC',
    outline: '#8A93A6',
    scrim: '#101828',
    text: '#101828',
    secondary: '#475467',
    caption: '#5D6679',
    inverse: '#FFFFFF',
    accent: '#4F46E5',
    good: '#067647',
    wait: '#B54708',
    bad: '#B42318',
    info: '#175CD3',
    quiet: '#475467',
};

// The pale ground behind text of each tone.
export const wash = {
    accent: '#EEF2FF',
    good: '#ECFDF3',
    wait: '#FFFAEB',
    bad: '#FEF3F2',
    info: '#EFF8FF',
    quiet: '#F2F4F7',
};

export const gap = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const corner = { sm: 6, md: 10, lg: 12, xl: 16 };

// Our users wear gloves.
export const TOUCH = 48;

export const lettering = {
    hero: { fontSize: 36, lineHeight: 44, fontWeight: '700', color: hue.text },
    headline: { fontSize: 24, lineHeight: 32, fontWeight: '700', color: hue.text },
    figure: { fontSize: 20, lineHeight: 28, fontWeight: '600', color: hue.text },
    title: { fontSize: 17, lineHeight: 24, fontWeight: '600', color: hue.text },
    strong: { fontSize: 15, lineHeight: 22, fontWeight: '600', color: hue.text },
    item: { fontSize: 15, lineHeight: 22, fontWeight: '500', color: hue.text },
    body: { fontSize: 15, lineHeight: 22, fontWeight: '400', color: hue.text },
    label: { fontSize: 13, lineHeight: 18, fontWeight: '600', color: hue.secondary },
    detail: { fontSize: 13, lineHeight: 19, fontWeight: '400', color: hue.secondary },
    caption: { fontSize: 13, lineHeight: 19, fontWeight: '400', color: hue.caption },
};
