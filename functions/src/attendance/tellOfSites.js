// A worker hears when the sites at which they may punch change. The latest change replaces earlier ones.
import { addAlert } from '../alerts/addAlert.js';

export const tellOfSites = (batch, { id: crewId, workerId, companyName, siteIds: before }, after, server) => {
    if (before.length !== after.length || after.some((id) => !before.includes(id))) {
        addAlert(
            batch,
            { to: workerId, kind: 'sites-changed', key: crewId, params: { crewId, companyName } },
            server,
        );
    }
};
