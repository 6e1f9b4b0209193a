// Firestore's cost in time goes by the field. Where a document has hundreds that no query or rule looks at,
// they are stored as one JSON text, `packed`, which every read spreads out again.
export const packed = (fields) => ({ packed: JSON.stringify(fields) });

export const unpacked = (stored) => {
    if (stored.packed === undefined) {
        return stored;
    }
    const { packed: text, ...open } = stored;
    return Object.assign(JSON.parse(text), open);
};
