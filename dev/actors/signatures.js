// Pictures for signing with.
import { PNG } from 'pngjs';
import { PNG_ADDRESS } from '../../functions/src/contracts/signature.js';

// A clear picture, as a data address, with black ink wherever `inked(x, y)` holds.
export const drawing = (inked, { width = 240, height = 90 } = {}) => {
    const image = new PNG({ width, height });
    for (let pixel = 0; pixel < width * height; pixel += 1) {
        image.data[4 * pixel + 3] = inked(pixel % width, Math.floor(pixel / width)) ? 255 : 0;
    }
    return PNG_ADDRESS + PNG.sync.write(image, { filterType: 0 }).toString('base64');
};

export const SIGNATURE = drawing((x, y) => Math.abs(y - 45 - 30 * Math.sin(x / 12) * Math.cos(x / 70)) < 3);
