// Draws both phone projects' icons and launch pictures from the mark, and the app's own pictures.
import fs from 'node:fs';
import sharp from 'sharp';
import { hue } from '../src/theme/look.js';
import { MARK_GLYPH, MARK_SIDE, MARK_TILE } from '../src/theme/mark.js';
import { PHOTO_SKETCHES } from './photoSketches.js';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Gongdao/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_DP = 96;

const TILE = [MARK_TILE, hue.accent];
const GLYPH = [MARK_GLYPH, hue.inverse];

const picture = (pixels) => {
    const paths = [TILE, GLYPH].map(([shape, colour]) => `<path d="${shape}" fill="${colour}"/>`);
    const size = `width="${pixels}" height="${pixels}" viewBox="0 0 ${MARK_SIDE} ${MARK_SIDE}"`;
    return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${paths.join('')}</svg>`));
};

// The mark stands in the middle of a square of `side` of its own units.
const writeVector = (name, { dp, side, layers }) => {
    const margin = (side - MARK_SIDE) / 2;
    const paths = layers.map(
        ([shape, colour]) => `<path android:fillColor="${colour}" android:pathData="${shape}" />`,
    );
    fs.writeFileSync(
        `${ANDROID}/drawable/${name}.xml`,
        `<!-- Drawn by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        ${paths.join('\n        ')}
    </group>
</vector>
`,
    );
};

writeVector('ic_launcher_foreground', { dp: 108, side: 108, layers: [GLYPH] });
writeVector('ic_notification', { dp: 24, side: 46, layers: [GLYPH] });
writeVector('launch_mark', { dp: LAUNCH_DP, side: MARK_SIDE, layers: [TILE, GLYPH] });
for (const [density, scale] of Object.entries(DENSITIES)) {
    await picture(48 * scale).toFile(`${ANDROID}/mipmap-${density}/ic_launcher.png`);
}

// The App Store refuses an icon with transparency, and rounds the corners itself.
await picture(1024).flatten({ background: hue.accent }).toFile(`${IOS}/AppIcon.appiconset/icon.png`);
for (const scale of [2, 3]) {
    await picture(LAUNCH_DP * scale).toFile(`${IOS}/LaunchMark.imageset/mark@${scale}x.png`);
}

await picture(240).toFile('src/assets/mark.png');
for (const [slot, sketch] of Object.entries(PHOTO_SKETCHES)) {
    await sharp(Buffer.from(sketch)).toFile(`src/assets/sketch-${slot}.png`);
}
