import { test } from 'node:test';
import { expect } from 'expect';
import { SAMPLE_VIDEO } from '../../dev/actors/training.js';
import { checkPlayable } from '../../functions/src/training/playable.js';
import { refusalOf } from '../support/outcomes.js';
import { fc } from '../support/property.js';

const check = (video) => checkPlayable(async (from, to) => video.subarray(from, to), video.length);

const startOf = (box) => SAMPLE_VIDEO.indexOf(box, SAMPLE_VIDEO.indexOf('moov')) - 4;

const altered = (at, bytes) => {
    const video = Buffer.from(SAMPLE_VIDEO);
    Buffer.from(bytes).copy(video, at);
    return video;
};

test('the length is read with the index before the frames, or after them as a camera writes it', async () => {
    const [head, index, frames] = [
        [0, startOf('moov')],
        [startOf('moov'), startOf('free')],
        [startOf('free')],
    ].map((range) => SAMPLE_VIDEO.subarray(...range));
    expect(await check(SAMPLE_VIDEO)).toBe(10);
    expect(await check(Buffer.concat([head, frames, index, Buffer.from('a maker’s own trailer')]))).toBe(10);
});

for (const [name, video, reason] of [
    ['a text file', Buffer.from('安全须知：戴好安全帽'), 'not-a-video'],
    ['one byte', Buffer.alloc(1), 'not-a-video'],
    ['a video cut short', SAMPLE_VIDEO.subarray(0, -100), 'video-damaged'],
    ['a recording with no index', altered(startOf('moov') + 4, 'free'), 'video-damaged'],
    ['sound alone', altered(startOf('vide') + 4, 'soun'), 'video-no-picture'],
    ['HEVC', altered(startOf('avc1') + 4, 'hvc1'), 'video-format'],
    ['10-bit H.264', altered(startOf('avcC') + 9, [110]), 'video-format'],
    ['Dolby sound', altered(startOf('mp4a') + 4, 'ac-3'), 'video-format'],
    ['a fragmented file', altered(startOf('udta') + 4, 'mvex'), 'video-format'],
    ['a video of no length', altered(startOf('mvhd') + 24, [0, 0, 0, 0]), 'video-too-short'],
]) {
    test(`${name} is refused as ${reason}`, async () => {
        expect(await refusalOf(check(video))).toEqual({ reason });
    });
}

test('a damaged index gives a length or a reason, never a crash', () =>
    fc.assert(
        fc.asyncProperty(
            fc.nat(startOf('stts')),
            fc.uint8Array({ minLength: 1, maxLength: 8 }),
            async (at, bytes) => {
                const outcome = await check(altered(at, bytes)).catch(({ reason }) => reason);
                expect(String(outcome)).toMatch(/^\d+$|video/);
            },
        ),
    ));
