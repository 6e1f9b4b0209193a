// The production entry: the gateways named in settings, and the real clock.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import { defineString } from 'firebase-functions/params';
import { createFunctions } from './src/createFunctions.js';
import { createFileStore } from './src/files/fileStore.js';
import { createGateways } from './src/gateways/index.js';
import { readSettings, SECRET_NAMES } from './src/settings.js';

initializeApp();

let server;

onInit(() => {
    const settings = readSettings(process.env);
    const clock = { now: Date.now };
    server = {
        db: getFirestore(),
        auth: getAuth(),
        files: createFileStore(settings.STORAGE_PATH),
        settings,
        clock,
        ...createGateways(settings, clock),
    };
});

export const gongdao = createFunctions(() => server, {
    region: defineString('REGION', { default: 'asia-east2' }),
    secrets: SECRET_NAMES,
});
