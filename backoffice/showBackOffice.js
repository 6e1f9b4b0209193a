// Puts the back office on the page, for either entry.
import { createRoot } from 'react-dom/client';
import Providers from '../src/components/shell/Providers.js';
import { desktop } from './desktop.js';
import { OFFICE_STRINGS } from './i18n/strings.js';
import OfficeNavigator from './OfficeNavigator.js';
import './page.css';

export const showBackOffice = ({ backend, clock }) =>
    createRoot(document.getElementById('root')).render(
        <Providers device={{ ...desktop, clock }} backend={backend} strings={OFFICE_STRINGS}>
            <OfficeNavigator />
        </Providers>,
    );
