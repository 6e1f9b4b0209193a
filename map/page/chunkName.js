// The chunk that holds a tile, for the packer and the page alike.
export const chunkNameOf = ({ z, x, y }, side) => `${z}-${Math.floor(x / side)}-${Math.floor(y / side)}`;

// The zooms of the tiles in each pack.
export const ZOOMS = { base: { first: 0, last: 10 }, streets: { first: 11, last: 14 } };
