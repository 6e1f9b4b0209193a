// Keeps a short text on one line. A line may break around a Chinese character and after a dash, unless a
// word joiner stands there.
export const unbroken = (text) => text.replace(/[\u4e00-\u9fff–-](?=.)|.(?=[\u4e00-\u9fff])/g, '$&\u2060');
