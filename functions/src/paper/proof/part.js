// Small pieces of a proof's layout.
export const dotted = (...facts) => facts.filter(Boolean).join(' · ');

// That a part is empty is evidence too, so it says so.
export const part = (name, blocks, { proof }) => [
    { chapter: proof.parts[name] },
    ...(blocks.length > 0 ? blocks : [{ text: proof.none }]),
];
