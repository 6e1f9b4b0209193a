import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { expect } from 'expect';
import {
    decideWaiting,
    newEmployer,
    newOperator,
    newSeeker,
    submitCompany,
    submitPerson,
} from '../../dev/actors/accounts.js';
import { newIdNumber, TINY_PHOTO } from '../../dev/actors/identities.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { refusalOf } from '../support/outcomes.js';
import { cameraPhoto, CLEANED, factsOfPhoto } from '../support/photos.js';
import { alertKindsOf, everythingStored, storedDoc, storedRows } from '../support/stored.js';
import { testWorld } from '../support/testWorld.js';

const profileOf = (world, { uid }) => storedDoc(world, `profiles/${uid}`);
const refused = async (attempt, reason) => expect(await refusalOf(attempt)).toMatchObject({ reason });

test('a person is rejected with a reason, sends again and is verified, all on the audit log', async (t) => {
    const world = await testWorld(t);
    const operator = await newOperator(world);
    const seeker = await newSeeker(world, {
        name: '阿依努尔•买买提',
        idNumber: '110105 19491231 002x',
        verified: false,
    });
    const decide = (input, options) => operator.call('operator.decidePerson', input, options);

    const first = await submitPerson(seeker);
    expect(await profileOf(world, seeker)).toMatchObject({
        verifyStatus: 'pending',
        legalName: '',
        photoConsentAt: world.clock.now(),
    });
    await refused(
        seeker.upload('verificationPhoto', { slot: 'back', consent: true }, TINY_PHOTO),
        'verification-sent',
    );
    await refused(seeker.call('operator.decidePerson', first), 'forbidden');
    await refused(seeker.call('operator.waitingVerifications', { kind: 'person' }), 'forbidden');
    await refused(decide({ ...first, idNumber: newIdNumber() }), 'id-differs');
    await refused(decide({ ...first, verdict: 'reject' }), 'invalid');
    await decideWaiting(world, 'person', { uid: seeker.uid, verdict: 'reject', reason: '照片模糊' });
    expect(await profileOf(world, seeker)).toMatchObject({
        verifyStatus: 'rejected',
        rejectReason: '照片模糊',
    });

    const second = { ...(await submitPerson(seeker)), idNumber: '１１０１０５１９４９１２３１００２Ｘ' };
    await refused(decide(first), 'verification-decided');
    await operator.download('verificationPhoto', { uid: seeker.uid, slot: 'front' });
    await decide(second, { requestId: 'again' });
    await decide(second, { requestId: 'again' });
    await refused(decide({ ...second, verdict: 'reject', reason: '点错了' }), 'verification-decided');

    const name = '阿依努尔·买买提';
    expect(await profileOf(world, seeker)).toMatchObject({
        verifyStatus: 'verified',
        rejectReason: null,
        legalName: name,
        displayName: name,
    });
    expect(await alertKindsOf(world, seeker)).toEqual(['person-rejected', 'person-verified']);
    expect((await storedRows(world, 'auditLog')).map(({ action }) => action).sort()).toEqual([
        'person-rejected',
        'person-verified',
        'role-granted',
        'verification-photo',
        'verification-queue',
    ]);
});

test('a company waits in its own queue, and gets its card only when approved', async (t) => {
    const world = await testWorld(t);
    const operator = await newOperator(world);
    const employer = await newEmployer(world, { verified: false });
    const { uid, companyName, address, creditCode, name } = employer;
    await submitPerson(employer);
    const approval = await submitCompany({ ...employer, creditCode: ` ${creditCode.toLowerCase()}` });
    const queue = (kind) => operator.call('operator.waitingVerifications', { kind });

    expect(await queue('company')).toMatchObject([{ uid, companyName, creditCode, ownerName: name }]);
    expect((await queue('person'))[0]).not.toHaveProperty('idNumberHash');
    expect(await storedRows(world, 'companyCards')).toEqual([]);
    await operator.call('operator.decideCompany', approval);
    expect(await storedRows(world, 'companyCards')).toEqual([
        { id: uid, companyName, address, verifiedAt: world.clock.now() },
    ]);
    expect(await queue('company')).toEqual([]);
});

test('one ID verifies one account of each role, and its holder is 16 or over', async (t) => {
    const world = await testWorld(t, { at: '2027-03-01T00:15' });
    const idNumber = newIdNumber('2011-03-01');
    await newSeeker(world, { idNumber });
    await newEmployer(world, { idNumber });
    await refused(newSeeker(world, { idNumber }), 'id-taken');
    await refused(newSeeker(world, { idNumber: newIdNumber('2011-03-02') }), 'id-too-young');
});

test('a photo is judged by its bytes, and stored upright with no location', async (t) => {
    const world = await testWorld(t);
    const seeker = await newSeeker(world, { verified: false });
    const { uid, idNumber } = seeker;
    const upload = (bytes, input) =>
        seeker.upload('verificationPhoto', { slot: 'front', consent: true, ...input }, bytes);
    const front = await cameraPhoto(LIMITS.photoBytes);
    const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

    for (const bytes of [Buffer.alloc(0), heic, svg, front.subarray(0, 9000)]) {
        await refused(upload(bytes), 'photo-unreadable');
    }
    await refused(upload(Buffer.concat([front], LIMITS.photoBytes + 1)), 'photo-too-large');
    await refused(upload(TINY_PHOTO, { consent: false }), 'invalid');
    await refused(upload(TINY_PHOTO, { slot: 'licence' }), 'forbidden');
    await upload(TINY_PHOTO);
    await refused(seeker.call('accounts.submitPerson', { legalName: '王建国', idNumber }), 'photo-missing');

    const look = (person) => person.download('verificationPhoto', { uid, slot: 'front' });
    const operator = await newOperator(world);
    await refused(look(operator), 'not-found');
    await submitPerson({ ...seeker, photos: { front } });
    await refused(look(seeker), 'forbidden');
    expect(await factsOfPhoto(front)).toMatchObject({ width: 2600, tagged: true });
    expect(await factsOfPhoto(await look(operator))).toEqual(CLEANED);
});

test('the plain ID number and the code are in no document, file or log', async (t) => {
    const streams = [process.stdout, process.stderr].map((stream) => t.mock.method(stream, 'write'));
    const world = await testWorld(t);
    const seeker = await newSeeker(world);
    const operator = await newOperator(world);
    const { uid, idNumber } = seeker;
    const rebinding = { uid, idNumber, phone: '13800138000', reason: '换号' };
    await refused(seeker.call('accounts.submitPerson', { legalName: '', idNumber }), 'invalid');
    await operator.call('operator.rebindNumber', rebinding);
    // A crash is what makes a server write to its log.
    t.mock.method(world.db, 'runTransaction', () => Promise.reject(new Error('A fault made by this test')), {
        times: 1,
    });
    await expect(operator.call('operator.rebindNumber', rebinding)).rejects.toThrow('INTERNAL');

    const log = streams.flatMap(({ mock }) => mock.calls.map((call) => String(call.arguments[0]))).join('');
    const files = fs
        .readdirSync(world.config.dir, { recursive: true })
        .map((name) => path.join(world.config.dir, name))
        .filter((file) => fs.statSync(file).isFile())
        .map((file) => file + fs.readFileSync(file, 'latin1'));
    const everything = [JSON.stringify(await everythingStored(world)), ...files, log].join('\n');
    for (const proofOfLooking of [seeker.name, 'front.jpg', 'A fault made by this test']) {
        expect(everything).toContain(proofOfLooking);
    }
    expect(everything).not.toContain(idNumber.slice(0, 17));
    expect(everything).not.toMatch(new RegExp(`\\b${world.sms.lastCodeFor(seeker.phone)}\\b`));
});
