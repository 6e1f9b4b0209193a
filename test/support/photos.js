// Photos as a camera makes them.
import sharp from 'sharp';

const CARD = `<svg xmlns="http://www.w3.org/2000/svg" width="4000" height="2600" viewBox="0 0 200 130">
<rect width="200" height="130" fill="#8a7158"/><rect x="16" y="12" width="168" height="106" rx="7" fill="#e3edf2"/>
<path d="M30 32h34M30 48h56M30 64h70M60 102h106" stroke="#566" stroke-width="4"/>
<rect x="126" y="28" width="44" height="56" fill="#9ab"/></svg>`;

// A card, stored on its side with a tag that says so, and with where it was taken. Readers ignore the padding.
export const cameraPhoto = async (bytes) => {
    const jpeg = await sharp(Buffer.from(CARD))
        .rotate(270)
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '22/1 33/1 19/1' } })
        .jpeg()
        .toBuffer();
    return Buffer.concat([jpeg], bytes);
};

export const factsOfPhoto = async (bytes) => {
    const { format, width, height, exif } = await sharp(bytes).metadata();
    return { format, width, height, tagged: Boolean(exif) };
};

export const CLEANED = { format: 'jpeg', width: 2000, height: 1300, tagged: false };
