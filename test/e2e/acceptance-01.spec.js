import { storedRows } from '../support/stored.js';
import { signUp } from './steps/accounts.js';
import { expect, test } from './support/fixtures.js';

test('a new seeker sees an empty feed, and is not verified', async ({ world, newPhone }) => {
    const phone = await newPhone();
    await signUp(phone, world, 'seeker');
    await phone.sees('jobs.feed.noCity.title');
    await phone.look('first-home-worker');

    await phone.tap('account.me.title');
    await phone.sees('account.statuses.none');
    await phone.look('me-unverified');
    expect(await storedRows(world, 'profiles')).toMatchObject([{ role: 'seeker', verifyStatus: 'none' }]);
});
