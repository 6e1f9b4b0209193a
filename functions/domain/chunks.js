// Long lists, cut to the sizes that the database takes.

// The most values that an `in` filter may have.
export const IDS_PER_QUERY = 30;

export const chunksOf = (items, size) =>
    Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
        items.slice(index * size, (index + 1) * size),
    );
