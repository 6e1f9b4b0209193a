// Facts on one line, leaving out those that are missing.
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
