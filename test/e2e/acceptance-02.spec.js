import { newEmployer, newSeeker } from '../../dev/actors/accounts.js';
import { postJob, prefer } from '../../dev/actors/hiring.js';
import { storedRows } from '../support/stored.js';
import { verify } from './steps/accounts.js';
import { expect, test } from './support/fixtures.js';

test('Apply takes an unverified seeker to verification, and then back to the job', async ({
    world,
    newPhone,
}) => {
    const job = await postJob(await newEmployer(world));
    const seeker = await newSeeker(world, { verified: false });
    await prefer(seeker, { city: job.city });
    const phone = await newPhone({ as: seeker });
    await phone.tap(job.title);
    await phone.tap('jobs.detail.apply');
    await phone.sees('account.consent.title');
    expect(await storedRows(world, 'applications')).toEqual([]);

    await verify(phone, world, seeker);
    await phone.sees(job.description);
    await phone.tap('jobs.detail.apply');
    await expect.poll(() => storedRows(world, 'applications')).toMatchObject([{ seekerId: seeker.uid }]);
});
