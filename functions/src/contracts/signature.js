// Reads a drawn signature, and refuses an image with nothing written on it.
import { PNG } from 'pngjs';
import { LIMITS } from '../../domain/limits.js';
import { refuse } from '../../domain/refusal.js';

export const PNG_ADDRESS = 'data:image/png;base64,';

const HEADER_CHUNK = Buffer.from('\0\0\0\rIHDR', 'latin1');
const MOST_PIXELS = 8_000_000;
const LEAST_INK_PIXELS = 100;
const LEAST_SPAN_PIXELS = 40;
const MOST_INK_SHARE = 0.6;

// A small file can unpack to gigabytes, so its one header is checked first. pngjs sets no bound on
// an interlaced image, which no canvas makes.
const isSafeToUnpack = (bytes) =>
    bytes.lastIndexOf(HEADER_CHUNK) === 8 &&
    bytes.readUInt32BE(16) * bytes.readUInt32BE(20) <= MOST_PIXELS &&
    bytes[28] === 0;

const unpack = (bytes) => {
    try {
        return isSafeToUnpack(bytes) ? PNG.sync.read(bytes) : null;
    } catch {
        return null;
    }
};

// The box around the ink, which is whatever would look dark on white paper.
const inkOn = ({ width, height, data }) => {
    let [left, right, top, bottom, pixels] = [width, 0, height, 0, 0];
    for (let pixel = 0; pixel < width * height; pixel += 1) {
        const at = 4 * pixel;
        const darkness = (1 - (data[at] + data[at + 1] + data[at + 2]) / 765) * (data[at + 3] / 255);
        if (darkness > 0.4) {
            pixels += 1;
            left = Math.min(left, pixel % width);
            right = Math.max(right, pixel % width);
            bottom = Math.floor(pixel / width);
            top = Math.min(top, bottom);
        }
    }
    return { left, top, width: right - left + 1, height: bottom - top + 1, pixels };
};

// A dot is no signature, and nor is a picture that is dark all over.
const isWriting = ({ width, height, pixels }, image) =>
    pixels >= LEAST_INK_PIXELS &&
    Math.max(width, height) >= LEAST_SPAN_PIXELS &&
    pixels <= MOST_INK_SHARE * image.width * image.height;

const cropped = (image, { left, top, width, height }) => {
    const part = new PNG({ width, height });
    PNG.bitblt(image, part, left, top, width, height, 0, 0);
    return PNG.sync.write(part);
};

// Returns a new PNG of the writing alone, so that nothing but its pixels is kept.
export const readSignature = (address) => {
    if (!address.startsWith(PNG_ADDRESS)) {
        refuse(address === '' ? 'signature-blank' : 'signature-unreadable');
    }
    const bytes = Buffer.from(address.slice(PNG_ADDRESS.length), 'base64');
    if (bytes.length > LIMITS.signatureBytes) {
        refuse('signature-too-large');
    }
    const image = unpack(bytes) ?? refuse('signature-unreadable');
    const ink = inkOn(image);
    return isWriting(ink, image) ? cropped(image, ink) : refuse('signature-blank');
};
