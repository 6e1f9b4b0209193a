// An employer's attendance sites. Each write also updates the employer's one list of sites in use,
// by which the rules hold the limit and a worker's phone gets every circle in one read.
import { LIMITS } from '@gongdao/functions/domain/limits.js';
import { refuse } from '@gongdao/functions/domain/refusal.js';
import { MOST_AT_ONCE } from '@gongdao/functions/domain/schemas/attendance.js';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { chunksOf } from '@gongdao/functions/domain/chunks.js';
import { commitWrites } from './calls.service.js';
import { liveDoc, liveQuery } from './sources.service.js';
import { assignWorkers } from './timesheets.service.js';

// Its value goes through sitesIn().
export const siteListOf = (employerId) => liveDoc(`siteLists/${employerId}`, { stored: 'always' });

// Sorted once for each list: Check-in asks at every step the worker takes, and Hermes collates slowly.
export const sitesIn = weakMapMemoize((siteList) =>
    Object.entries(siteList?.sites ?? {})
        .map(([id, site]) => ({ ...site, id }))
        .sort((one, other) => one.name.localeCompare(other.name)),
);

export const archivedSitesOf = (employerId) =>
    liveQuery('sites', {
        where: [
            ['employerId', '==', employerId],
            ['archived', '==', true],
        ],
    });

const changeSite = (id, changes, { backend, uid }) =>
    commitWrites(backend, async (transaction, at) => {
        const [siteRef, listRef] = [at(`sites/${id}`), at(`siteLists/${uid}`)];
        const { [id]: inUse, ...sites } = (await transaction.get(listRef)).data()?.sites ?? {};
        const { archived, ...circle } = { ...inUse, ...changes };
        if (archived) {
            transaction.update(siteRef, { archived });
        } else {
            if (Object.keys(sites).length >= LIMITS.sitesPerEmployer) {
                refuse('too-many-sites', { max: LIMITS.sitesPerEmployer });
            }
            sites[id] = circle;
            transaction.set(siteRef, { ...circle, archived, employerId: uid });
        }
        transaction.set(listRef, { sites, changedId: id });
        return { ...circle, archived, employerId: uid, id };
    });

// Without an id it makes a new site. Saving an archived one puts it back in use.
export const saveSite = ({ id, name, pin, radiusM }, context) =>
    changeSite(
        id ?? context.requestId,
        { name, lat: pin.lat, lng: pin.lng, radiusM, archived: false },
        context,
    );

export const archiveSite = ({ id }, context) => changeSite(id, { archived: true }, context);

// `ticks` says, by worker id, who is to be assigned to the site and who is not.
export const changeAssignments = async ({ siteId, ticks }, context) => {
    for (const assigned of [true, false]) {
        const ticked = Object.keys(ticks).filter((workerId) => ticks[workerId] === assigned);
        for (const workerIds of chunksOf(ticked, MOST_AT_ONCE)) {
            await assignWorkers({ siteId, assigned, workerIds }, context);
        }
    }
};
