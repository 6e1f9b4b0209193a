// The sketches of what to photograph for verification, as SVG at three times their size on the screen.
import { hue } from '../src/theme/look.js';

const emblem = (x, y) => `<g transform="translate(${x} ${y})">
    <circle r="11" stroke="${hue.accent}" stroke-width="2"/>
    <path d="M0-7 4.1 5.7-6.7-2.2H6.7L-4.1 5.7z" fill="${hue.accent}"/>
</g>`;

const portrait = `<path d="M132 31a11 11 0 1 0 .1 0zM113 76a19 19 0 0 1 38 0z" fill="${hue.accent}"/>`;

const sketch = (lines, mark) => `<svg xmlns="http://www.w3.org/2000/svg" width="540" height="372"
    viewBox="0 0 180 124" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M3 21V3h18M159 3h18v18M177 103v18h-18M21 121H3v-18" stroke="${hue.accent}" stroke-width="3"/>
    <rect x="14" y="14" width="152" height="96" rx="8" fill="${hue.surface}"/>
    <path d="${lines}" stroke="${hue.line}" stroke-width="6"/>
    ${mark}
</svg>`;

export const PHOTO_SKETCHES = {
    front: sketch('M30 32h34M30 46h56M30 60h66M30 74h44M56 94h94', portrait),
    back: sketch('M72 32h66M64 46h82M56 80h70M56 94h84', emblem(38, 38)),
    licence: sketch('M66 56h48M32 72h48M100 72h48M32 84h48M100 84h34M32 96h32', emblem(90, 34)),
};
