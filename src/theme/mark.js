// The mark: 工, whose upright is a road (道) running to the horizon. `npm run icons` draws the phones' icons from it.
export const MARK_SIDE = 64;

const rounded = (x, y, width, height, r) => {
    const turn = (dx, dy) => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
    const [across, down] = [width - 2 * r, height - 2 * r];
    return `M${x + r} ${y}h${across}${turn(r, r)}v${down}${turn(-r, r)}h${-across}${turn(-r, -r)}v${-down}${turn(r, -r)}z`;
};

const ROAD = 'M28 20h8l5 24H23z';
// Drawn the other way round, which cuts them out of the road.
const DASHES = 'M31.3 23l-0.2 5h1.8l-0.2 -5zM31 31.5l-0.3 8h2.6l-0.3 -8z';

export const MARK_TILE = rounded(0, 0, MARK_SIDE, MARK_SIDE, 15);

export const MARK_GLYPH = rounded(17, 14, 30, 7, 2) + rounded(12, 43, 40, 7, 2) + ROAD + DASHES;
