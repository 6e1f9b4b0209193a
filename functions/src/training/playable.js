// What every cheap phone can play and seek in: H.264 with 8-bit colour, and AAC if there is sound.
import { refuse } from '../../domain/refusal.js';
import { describeMovie } from './describeMovie.js';

const H264_PROFILES = { baseline: 66, main: 77, high: 100 };

const hasPicture = ({ pictureProfiles }) => pictureProfiles.length > 0;
const hasCommonPicture = ({ pictureProfiles: [first] }) => Object.values(H264_PROFILES).includes(first);
const hasCommonSound = ({ soundCodecs }) => soundCodecs.length === 0 || soundCodecs.includes('mp4a');
const isSeekable = ({ fragmented }) => !fragmented;
const hasLength = ({ durationS }) => Number.isSafeInteger(durationS) && durationS >= 1;

const CHECKS = [
    [hasPicture, () => refuse('video-no-picture')],
    [hasCommonPicture, () => refuse('video-format')],
    [hasCommonSound, () => refuse('video-format')],
    [isSeekable, () => refuse('video-format')],
    [hasLength, () => refuse('video-too-short')],
];

// Resolves to the video's length in seconds, or refuses with the reason that it would not play.
export const checkPlayable = async (read, sizeBytes) => {
    const movie = await describeMovie(read, sizeBytes);
    CHECKS.forEach(([holds, otherwise]) => holds(movie) || otherwise());
    return movie.durationS;
};
