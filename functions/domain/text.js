// Text as people type it.

// Characters as a reader counts them: 𠮷 is one, though it takes two UTF-16 units.
export const charCount = (text) => Array.from(text).length;

// Full-width digits, letters and signs from a Chinese keyboard become their ASCII forms.
export const toHalfWidth = (text) =>
    text.replace(/[\u3000\uff01-\uff5e\uffe5]/g, (wide) => wide.normalize('NFKC'));

// Pasted text brings control, zero-width and direction marks, and a cut can leave half a character.
// eslint-disable-next-line no-control-regex
const INVISIBLE = /[\u0000-\u0008\u000b-\u001f\u007f\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

export const tidyText = (text) => text.replace(INVISIBLE, '').replace(SURROGATES, '$1').trim();

export const tidyLine = (text) => tidyText(text).replace(/\s+/g, ' ');
