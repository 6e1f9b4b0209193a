// One project in the Firestore emulator.
import fs from 'node:fs';

const manage = async (method, path, body) => {
    const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${path}`;
    const response = await fetch(url, { method, body: JSON.stringify(body) });
    return { ok: response.ok, text: await response.text() };
};

export const readRules = () => fs.readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');

export const loadRules = async (projectId, content = readRules()) => {
    const { ok, text } = await manage('PUT', `${projectId}:securityRules`, {
        rules: { files: [{ content }] },
    });
    if (!ok) {
        throw new Error(`firestore.rules does not compile: ${text}`);
    }
};

// Only frees memory, so it may fail, as it does while an abandoned transaction holds a lock.
export const dropData = (projectId) => manage('DELETE', `${projectId}/databases/(default)/documents`);
