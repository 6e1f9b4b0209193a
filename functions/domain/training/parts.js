// A video travels, and is stored, in parts: small enough to send again on a bad signal.
export const PART_BYTES = 2 * 1024 * 1024;

export const partAt = (offset) => Math.floor(offset / PART_BYTES);

export const partsOf = (sizeBytes) =>
    Array.from({ length: Math.ceil(sizeBytes / PART_BYTES) }, (_, index) => ({
        index,
        start: index * PART_BYTES,
        end: Math.min((index + 1) * PART_BYTES, sizeBytes),
    }));

// A video describes itself at its start or its end, so these two parts can show that it will not play.
export const isOuterPart = ({ start, end }, sizeBytes) => start === 0 || end === sizeBytes;
