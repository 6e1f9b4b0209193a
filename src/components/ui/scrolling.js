// Props for whatever scrolls a screen or a dialog.
export const SCROLLING = {
    // Android’s stretch at either end crashes with a web view in the content.
    overScrollMode: 'never',
    keyboardShouldPersistTaps: 'handled',
};
