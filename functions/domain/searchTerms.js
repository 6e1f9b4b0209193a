// Chinese has no word breaks, so text is indexed by its characters and their neighbouring pairs.
const searchable = (text) =>
    Array.from(
        text
            .normalize('NFKC')
            .toLowerCase()
            .replace(/[\s·•.]/g, ''),
    );

const runsOf = (chars, length) =>
    chars.slice(length - 1).map((_, start) => chars.slice(start, start + length).join(''));

export const searchTermsOf = (text, longest = 2) => {
    const chars = searchable(text);
    return [...new Set(Array.from({ length: longest }, (_, index) => runsOf(chars, index + 1)).flat())];
};

// A query can ask the index for one term only; `containsSearch` narrows what comes back.
export const indexTermFor = (typed, longest = 2) => searchable(typed).slice(-longest).join('');

export const containsSearch = (text, typed) => searchable(text).join('').includes(searchable(typed).join(''));
