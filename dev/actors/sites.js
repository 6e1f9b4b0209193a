// An employer's sites, made as the site editor makes them.
import { parseInput } from '../../functions/domain/schemas/check.js';
import { siteInput } from '../../functions/domain/schemas/sites.js';
import { archiveSite, saveSite } from '../../src/services/sites.service.js';
import { SHENZHEN } from './places.js';

// With an `id` it changes that site. One employer's sites share a list, so make them one at a time.
export const addSite = async (employer, fields = {}) => {
    const { id, name, lat, lng, radiusM } = { name: '宝安中心工地', ...SHENZHEN, radiusM: 100, ...fields };
    return employer.act(saveSite, { id, ...parseInput(siteInput, { name, pin: { lat, lng }, radiusM }) });
};

export const editSite = (employer, site, changes) => addSite(employer, { ...site, ...changes });

export const retireSite = (employer, site) => employer.act(archiveSite, site);
