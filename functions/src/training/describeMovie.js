// Reads an MP4 or QuickTime file's length and codecs from its boxes. General parsers also expand the
// sample tables, which takes memory in step with the length that the file claims.
import { refuse } from '../../domain/refusal.js';

const MOST_BOXES = 32;
const LARGEST_INDEX_BYTES = 16 * 1024 * 1024;
const PICTURE_FIELDS_BYTES = 78;

// A box is its size, its type and its content. Size 1 means that a longer size follows, and 0 "all the rest".
const boxHeaderOf = (bytes, room) => {
    const short = bytes.readUInt32BE(0);
    const [size, skip] = short === 1 ? [Number(bytes.readBigUInt64BE(8)), 16] : [short || room, 8];
    return size >= skip && size <= room
        ? { type: bytes.toString('latin1', 4, 8), size, skip }
        : refuse('video-damaged');
};

const boxesIn = (bytes) => {
    const boxes = [];
    for (let rest = bytes; rest.length >= 8 && boxes.length < MOST_BOXES;) {
        const { type, size, skip } = boxHeaderOf(rest, rest.length);
        boxes.push({ type, content: rest.subarray(skip, size) });
        rest = rest.subarray(size);
    }
    return boxes;
};

const allOf = (bytes, type) =>
    boxesIn(bytes)
        .filter((box) => box.type === type)
        .map(({ content }) => content);

const within = (bytes, ...path) =>
    path.reduce((outer, type) => allOf(outer, type)[0] ?? refuse('video-damaged'), bytes);

// The index ("moov") stands before or after the frames ("mdat"), and both must be there whole.
const readIndex = async (read, sizeBytes) => {
    const found = new Map();
    for (let at = 0, seen = 0; !found.has('moov') || !found.has('mdat'); seen += 1) {
        if (at >= sizeBytes || seen === MOST_BOXES) {
            refuse('video-damaged');
        }
        const { type, size, skip } = boxHeaderOf(await read(at, at + 16), sizeBytes - at);
        found.set(type, [at + skip, at + size]);
        at += size;
    }
    const [from, to] = found.get('moov');
    return to - from <= LARGEST_INDEX_BYTES ? read(from, to) : refuse('video-damaged');
};

const codecsOf = (index, handler) =>
    allOf(index, 'trak')
        .filter((track) => within(track, 'mdia', 'hdlr').toString('latin1', 8, 12) === handler)
        .map(
            (track) =>
                boxesIn(within(track, 'mdia', 'minf', 'stbl', 'stsd').subarray(8))[0] ??
                refuse('video-damaged'),
        );

const h264ProfileOf = ({ type, content }) =>
    type === 'avc1' ? within(content.subarray(PICTURE_FIELDS_BYTES), 'avcC')[1] : null;

const secondsOf = (header) =>
    header[0] === 1
        ? Number(header.readBigUInt64BE(24)) / header.readUInt32BE(20)
        : header.readUInt32BE(16) / header.readUInt32BE(12);

// `read` is (from, to) => those bytes of the file.
export const describeMovie = async (read, sizeBytes) => {
    if ((await read(4, 8)).toString('latin1') !== 'ftyp') {
        refuse('not-a-video');
    }
    try {
        const index = await readIndex(read, sizeBytes);
        return {
            durationS: Math.floor(secondsOf(within(index, 'mvhd'))),
            fragmented: allOf(index, 'mvex').length > 0,
            pictureProfiles: codecsOf(index, 'vide').map(h264ProfileOf),
            soundCodecs: codecsOf(index, 'soun').map(({ type }) => type),
        };
    } catch (error) {
        // A box too short for its own fields.
        return error instanceof RangeError ? refuse('video-damaged') : Promise.reject(error);
    }
};
