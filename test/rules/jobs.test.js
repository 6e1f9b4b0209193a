import { test } from 'node:test';
import { deleteDoc, getDoc, getDocs, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { CITY } from '../../dev/actors/hiring.js';
import { TRADES } from '../../functions/domain/jobs/trades.js';
import { queryOf } from '../../src/services/sources.service.js';
import { job } from './support/bossJob.js';
import { allowed, denied, rulesWorld } from './support/rulesWorld.js';

const { as, docAs, given } = await rulesWorld();

const post = (uid, changes, id = 'new') =>
    setDoc(docAs(uid, `jobs/${id}`), job({ employerId: uid, ...changes }));
const edit = (changes, uid = 'boss') => updateDoc(docAs(uid, 'jobs/a'), changes);
const list = (uid, path, ...where) => getDocs(queryOf(as(uid), path, { where }, 20));

test('a job is posted only by a verified employer, in its own name', async () => {
    await denied(post('unverified'));
    await denied(post('worker'));
    await denied(post('rival', { employerId: 'boss' }));
    await denied(post('boss', { companyName: '富士康' }));
    await denied(post('boss', {}, 'a_worker'));
    await allowed(post('boss'));
});

test('a job keeps to its limits, and starts with nothing that is the server’s to give', async () => {
    const dated = (firstDate, lastDate) => ({ flexible: true, firstDate, lastDate });
    for (const fault of [
        { title: '𠮷' },
        { title: '工'.repeat(41) },
        { description: '工'.repeat(5001) },
        { payFen: 0 },
        { payFen: 1.5 },
        { payType: 'yearly' },
        { headcount: 0 },
        { trade: 'astronaut' },
        { city: '深圳' },
        { lat: 0, lng: 0 },
        { shiftEnd: '24:00' },
        { flexible: true },
        dated('2027-03-02', '2027-03-01'),
        dated('2027-02-01', '2027-02-30'),
        { createdAt: new Date('2099-01-01') },
        { hiredCount: -1 },
        { offeredCount: -1 },
        { titleTerms: ['高薪'] },
    ]) {
        await denied(post('boss', fault));
    }
    await allowed(
        post('boss', {
            title: '𠮷'.repeat(40),
            description: '工'.repeat(5000),
            ...dated('2028-02-29', '2028-02-29'),
        }),
    );
});

test('its owner edits a job, but never the server’s fields or its age', async () => {
    await given({ 'jobs/a': job({ hiredCount: 1, offeredCount: 2 }) });
    await allowed(edit({ title: '夜班分拣员', headcount: 3 }));
    await denied(edit({ title: '别人的岗位' }, 'rival'));
    for (const fault of [
        { headcount: 2 },
        { payFen: 0 },
        { hiredCount: 0 },
        { offeredCount: 0 },
        { titleTerms: [] },
        { employerId: 'rival' },
        { createdAt: serverTimestamp() },
        { status: 'draft' },
    ]) {
        await denied(edit(fault));
    }
});

test('a draft takes the time at which it is published, and no other', async () => {
    await given({ 'jobs/a': job({ status: 'draft' }) });
    await denied(edit({ createdAt: serverTimestamp() }));
    await denied(edit({ status: 'open', createdAt: new Date('2099-01-01') }));
    await allowed(edit({ status: 'open', createdAt: serverTimestamp() }));
});

test('a closed job reopens, unless it is full or was taken down', async () => {
    await given({ 'jobs/a': job({ status: 'closed', headcount: 2, hiredCount: 2 }) });
    await denied(edit({ status: 'open' }));
    await denied(edit({ status: 'open', headcount: 3, createdAt: serverTimestamp() }));
    await allowed(edit({ status: 'open', headcount: 3 }));
    await given({ 'jobs/a': job({ status: 'closed', takenDown: true }) });
    await denied(edit({ status: 'open' }));
    await denied(edit({ takenDown: false }));
});

test('only a draft is deleted, and only by its owner', async () => {
    await given({ 'jobs/a': job(), 'jobs/draft': job({ status: 'draft' }) });
    await denied(deleteDoc(docAs('boss', 'jobs/a')));
    await denied(deleteDoc(docAs('rival', 'jobs/draft')));
    await allowed(deleteDoc(docAs('boss', 'jobs/draft')));
});

test('anyone signed in reads published jobs; drafts and takedowns are for their owner', async () => {
    await given({
        'jobs/a': job(),
        'jobs/draft': job({ status: 'draft' }),
        'jobs/down': job({ takenDown: true }),
    });
    await allowed(getDoc(docAs('stranger', 'jobs/a')));
    await denied(getDoc(docAs(null, 'jobs/a')));
    for (const path of ['jobs/draft', 'jobs/down']) {
        await allowed(getDoc(docAs('boss', path)));
        await denied(getDoc(docAs('stranger', path)));
    }
    await allowed(
        list(
            'stranger',
            'jobs',
            ['status', '==', 'open'],
            ['takenDown', '==', false],
            ['unlisted', '==', false],
        ),
    );
    await denied(list('rival', 'jobs', ['employerId', '==', 'boss']));
});

test('an application is read by its two parties and written by neither', async () => {
    const path = 'applications/a_worker';
    const application = { jobId: 'a', seekerId: 'worker', employerId: 'boss', status: 'applied' };
    await denied(setDoc(docAs('worker', path), application));
    await given({ [path]: application });
    for (const party of ['worker', 'boss']) {
        await allowed(getDoc(docAs(party, path)));
        await denied(updateDoc(docAs(party, path), { status: 'hired' }));
    }
    await denied(getDoc(docAs('stranger', path)));
    await denied(list('rival', 'applications', ['jobId', '==', 'a']));
});

test('a seeker writes their own preferences, and not what ranks or caps them', async () => {
    const prefer = (changes, uid = 'worker', owner = uid) =>
        updateDoc(docAs(uid, `profiles/${owner}`), { city: CITY.shenzhen, ...changes });
    await denied(prefer({ findable: true }, 'stranger', 'worker'));
    await denied(prefer({}, 'boss'));
    for (const fault of [
        { city: 'x' },
        { trades: ['astronaut'] },
        { trades: ['care', 'care'] },
        { findable: 'yes' },
        { appliedPayTypes: ['daily'] },
    ]) {
        await denied(prefer(fault));
    }
    await allowed(prefer({ trades: TRADES, prefersFlexible: true, jobAlerts: false, findable: true }));
    await denied(setDoc(docAs('boss', 'profiles/boss/counters/jobInvitations'), { count: 0 }));
});

test('booking at once needs dates and a site of one’s own, and pay at check-out a wage by time', async () => {
    await given({ 'sites/own': { employerId: 'boss' }, 'sites/theirs': { employerId: 'rival' } });
    const bookable = {
        flexible: true,
        firstDate: '2027-03-01',
        lastDate: '2027-03-01',
        siteId: 'own',
        instantBooking: true,
        payAtCheckOut: true,
    };
    for (const fault of [
        { siteId: null },
        { siteId: 'theirs' },
        { flexible: false, firstDate: null, lastDate: null },
        { payType: 'piece' },
        { unlisted: 'no' },
    ]) {
        await denied(post('boss', { ...bookable, ...fault }));
    }
    await allowed(post('boss', bookable));
});

test('an unlisted job opens by its id, and is in no list but its owner’s', async () => {
    await given({ 'jobs/a': job({ unlisted: true }) });
    await allowed(getDoc(docAs('stranger', 'jobs/a')));
    await denied(list('stranger', 'jobs', ['status', '==', 'open'], ['takenDown', '==', false]));
    await allowed(list('boss', 'jobs', ['employerId', '==', 'boss']));
});
