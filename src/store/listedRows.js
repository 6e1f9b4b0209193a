// A document can also be a row of a stored list. Its screen then opens at once, and offline.

// A list's key starts with its collection.
const prefixOf = ({ key, excerptsOf }) => `${excerptsOf ?? key.split(' ', 1)[0]}/`;

const rowIn = (copy, path) => {
    const prefix = Array.isArray(copy.value) && prefixOf(copy);
    const id = prefix && path.startsWith(prefix) && path.slice(prefix.length);
    return id ? copy.value.find((row) => row.id === id) : undefined;
};

export const listedRowOf = (copies, path) =>
    copies.reduce((row, copy) => row ?? rowIn(copy, path), undefined);

// A document's value after a newer list has been read, or undefined if that list does not hold it.
export const valueRenewedBy = (list, { key, value }) => {
    const row = rowIn(list, key);
    return row && list.excerptsOf ? { ...value, ...row } : row;
};
