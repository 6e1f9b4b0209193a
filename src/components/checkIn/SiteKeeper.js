// Keeps each current employer's sites on the phone, so that even a first check-in needs no signal.
import { useCurrentEmployers } from '../../hooks/useCurrentEmployers.js';
import { useValue } from '../../hooks/useValue.js';
import { siteListOf } from '../../services/sites.service.js';

const KeptSites = ({ employerId }) => {
    useValue(siteListOf(employerId));
    return null;
};

const SiteKeeper = () =>
    useCurrentEmployers().crews.map(({ employerId }) => (
        <KeptSites key={employerId} employerId={employerId} />
    ));

export default SiteKeeper;
