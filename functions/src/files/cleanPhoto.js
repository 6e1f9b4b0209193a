// Decodes an uploaded photo and writes it afresh: an upright JPEG with no location or other metadata.
import { fileTypeFromBuffer } from 'file-type';
import { PHOTO_SIZE } from '../../domain/identity/verification.js';
import { LIMITS } from '../../domain/limits.js';
import { refuse } from '../../domain/refusal.js';

const TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MOST_PIXELS = 50_000_000;

export const cleanPhoto = async (bytes) => {
    if (bytes.length > LIMITS.photoBytes) {
        refuse('photo-too-large');
    }
    const type = await fileTypeFromBuffer(bytes).catch(() => null);
    if (!TYPES.includes(type?.mime)) {
        refuse('photo-unreadable');
    }
    // Loaded on first use, to keep it out of every other function's cold start.
    const { default: sharp } = await import('sharp');
    return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: MOST_PIXELS })
        .resize(PHOTO_SIZE.longestPx, PHOTO_SIZE.longestPx, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 90 })
        .toBuffer()
        .catch(() => refuse('photo-unreadable'));
};
