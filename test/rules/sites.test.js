import { test } from 'node:test';
import { expect } from 'expect';
import { deleteDoc, getDoc, setDoc, updateDoc, writeBatch } from 'firebase/firestore';
import { archiveSite, saveSite } from '../../src/services/sites.service.js';
import { refusalOf } from '../support/outcomes.js';
import { allowed, denied, rulesWorld } from './support/rulesWorld.js';

const { as, docAs, given } = await rulesWorld();

const CIRCLE = { name: '宝安工地', lat: 22.5, lng: 113.9, radiusM: 100 };

const write = (uid, changes, { employerId = uid, others, extra } = {}) => {
    const circle = { ...CIRCLE, ...changes };
    return writeBatch(as(uid))
        .set(docAs(uid, 'sites/a'), { ...circle, employerId, archived: false, ...extra })
        .set(docAs(uid, `siteLists/${employerId}`), { sites: { a: circle, ...others }, changedId: 'a' })
        .commit();
};

test('a radius is a whole number from 50 to 5,000', async () => {
    for (const radiusM of [50, 5000]) {
        await allowed(write('boss', { radiusM }));
    }
    for (const radiusM of [30, 49, 5001, 100.5, '100', null, NaN]) {
        await denied(write('boss', { radiusM }));
    }
});

test('a site has a pin, a name and nothing else', async () => {
    await allowed(write('boss', { name: '𠮷'.repeat(40) }));
    for (const changes of [
        { lat: 0, lng: 0 },
        { lat: null },
        { lng: NaN },
        { name: ' ' },
        { name: '工'.repeat(41) },
    ]) {
        await denied(write('boss', changes));
    }
    await denied(write('boss', {}, { extra: { featured: true } }));
});

test('only its verified owner writes a site, and nobody deletes one', async () => {
    await denied(write('unverified'));
    await denied(write('worker'));
    await denied(write('rival', {}, { employerId: 'boss' }));
    await allowed(write('boss'));
    await denied(write('rival'));
    await denied(setDoc(docAs('rival', 'siteLists/rival'), { sites: { a: CIRCLE }, changedId: 'a' }));
    await denied(deleteDoc(docAs('boss', 'sites/a')));
    await denied(deleteDoc(docAs('boss', 'siteLists/boss')));
});

test('the employer and their workers read sites, and nobody else', async () => {
    await write('boss');
    for (const path of ['sites/a', 'siteLists/boss']) {
        await allowed(getDoc(docAs('boss', path)));
        await allowed(getDoc(docAs('worker', path)));
        await denied(getDoc(docAs('rival', path)));
        await denied(getDoc(docAs('stranger', path)));
    }
});

test('a site and the list never differ', async () => {
    await allowed(write('boss'));
    await denied(updateDoc(docAs('boss', 'sites/a'), { radiusM: 200 }));
    await denied(setDoc(docAs('boss', 'sites/b'), { ...CIRCLE, employerId: 'boss', archived: false }));
    await denied(setDoc(docAs('boss', 'siteLists/boss'), { sites: {}, changedId: 'a' }));
    await denied(write('boss', {}, { others: { b: CIRCLE } }));
});

test('an employer has at most 200 sites in use, and archiving one makes room', async () => {
    const others = Object.fromEntries(Array.from({ length: 199 }, (_, index) => [`s${index}`, CIRCLE]));
    await given({ 'siteLists/boss': { sites: others, changedId: 's0' } });
    const context = { backend: { db: as('boss') }, uid: 'boss' };
    const save = (id) => saveSite({ ...CIRCLE, id, pin: CIRCLE }, context);

    await save('last');
    await save('last');
    await denied(write('boss', {}, { others: { ...others, last: CIRCLE } }));
    expect(await refusalOf(save('a'))).toEqual({ reason: 'too-many-sites', max: 200 });

    await archiveSite({ id: 'last' }, context);
    await save('a');
    expect(await refusalOf(save('last'))).toMatchObject({ reason: 'too-many-sites' });
});
