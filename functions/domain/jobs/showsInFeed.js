// A job that has hired or turned down the seeker is no longer recommended to them, but a search finds it.
import { containsSearch } from '../searchTerms.js';

const ANSWERED = ['hired', 'rejected'];

export const showsInFeed = ({ title, application }, search) =>
    search.trim() ? containsSearch(title, search) : !ANSWERED.includes(application?.status);
