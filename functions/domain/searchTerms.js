// Chinese has no word breaks, so text is indexed by its characters and their neighbouring pairs.
const searchable = (text) =>
    Array.from(
        text
            .normalize('NFKC')
            .toLowerCase()
            .replace(/[\s·•.]/g, ''),
    );

const pairsOf = (chars) => chars.slice(1).map((char, index) => chars[index] + char);

export const searchTermsOf = (text) => {
    const chars = searchable(text);
    return [...new Set([...chars, ...pairsOf(chars)])];
};

// A query can ask the index for one term only; `containsSearch` narrows what comes back.
export const indexTermFor = (typed) => searchable(typed).slice(-2).join('');

export const containsSearch = (text, typed) => searchable(text).join('').includes(searchable(typed).join(''));
