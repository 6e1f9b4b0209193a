// The back office's entry: the Firebase project named in .env. The sign-in lasts only as long as the page.
import { inMemoryPersistence } from 'firebase/auth';
import { createBackend } from '../src/services/backend.service.js';
import { showBackOffice } from './showBackOffice.js';

showBackOffice({
    backend: createBackend(import.meta.env.BACKEND, { persistence: inMemoryPersistence }),
    clock: { now: Date.now },
});
