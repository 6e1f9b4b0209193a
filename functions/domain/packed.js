// Firestore's cost in time goes by the field. Where a document has many that no query or rule looks at,
// they are stored as one JSON text, which every read spreads out again. Fields that are written at different
// times go in packs of different names.
const PREFIX = 'packed';

export const packed = (fields, name = '') => ({ [PREFIX + name]: JSON.stringify(fields) });

export const unpacked = (stored) => {
    const fields = {};
    for (const field of Object.keys(stored)) {
        if (field.startsWith(PREFIX)) {
            Object.assign(fields, JSON.parse(stored[field]));
        } else {
            fields[field] = stored[field];
        }
    }
    return fields;
};
