// A number or code as typed or pasted, without its spaces and dashes, in half-width capitals.
import { tidyText, toHalfWidth } from '../text.js';

export const compact = (typed) =>
    tidyText(toHalfWidth(typed))
        .replace(/[\s\u2010-\u2015-]/g, '')
        .toUpperCase();
