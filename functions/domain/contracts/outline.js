// A contract is plain text, so that its hash is easy to check. Blank lines divide it: first the
// title, then sections whose first line is their heading.
export const outlineOf = (text) => {
    const [title, ...blocks] = text.split('\n\n');
    const sections = blocks
        .map((block) => block.split('\n'))
        .map(([heading, ...lines]) => ({ heading, lines }));
    return { title, sections };
};
