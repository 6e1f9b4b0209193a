// The back office on the emulators: of the panel's world, or of ?world=JSON. With ?sample it is signed in already.
import { inMemoryPersistence } from 'firebase/auth';
import { showBackOffice } from '../../backoffice/showBackOffice.js';
import { startSession } from '../../src/services/session.service.js';
import { createEmulatorBackend } from '../emulatorBackend.js';
import { timeBy } from '../standins/clockSetting.js';

const query = new URLSearchParams(location.search);
const fromPanel = async (path, method) => (await fetch(`/panel/${path}`, { method })).json();

const { address, clock } = JSON.parse(query.get('world')) ?? (await fromPanel('world', 'GET'));
const backend = createEmulatorBackend(address, { persistence: inMemoryPersistence });
if (query.has('sample')) {
    await startSession(await fromPanel('operator-token', 'POST'), { backend });
}
showBackOffice({ backend, clock: { now: () => timeBy(clock) } });
