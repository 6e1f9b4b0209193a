// Thousands of titles share a pair such as 普工, so titles are also indexed by longer runs of characters.
import { indexTermFor, searchTermsOf } from '../searchTerms.js';

const LONGEST_TERM = 4;

export const titleTermsOf = (title) => searchTermsOf(title, LONGEST_TERM);

export const titleTermFor = (typed) => indexTermFor(typed, LONGEST_TERM);
