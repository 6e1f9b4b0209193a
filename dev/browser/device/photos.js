// A photo from the browser's file chooser, redrawn on a canvas: smaller, upright and without metadata.
import { fileOf } from './files.js';

const chooseFile = (source) =>
    new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
        if (source === 'camera') {
            input.setAttribute('capture', 'environment');
        }
        input.onchange = input.oncancel = () => resolve(input.files[0]);
        input.click();
    });

export const photos = {
    async pick(source, { longestPx, quality }) {
        const chosen = await chooseFile(source);
        if (!chosen) {
            return null;
        }
        const image = await createImageBitmap(chosen);
        const scale = Math.min(1, longestPx / Math.max(image.width, image.height));
        const canvas = new OffscreenCanvas(Math.round(image.width * scale), Math.round(image.height * scale));
        canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
        return fileOf(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
    },
};
