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

// In the form of firestore.indexes.json. A query of one collection by one field is not listed.
export const indexesUsedIn = async (projectId) => {
    const database = `projects/${projectId}/databases/(default)`;
    const { ok, text } = await manage('GET', `${projectId}:indexUsage?database=${database}`);
    if (!ok) {
        throw new Error(`The emulator did not list its indexes: ${text}`);
    }
    return (JSON.parse(text).reports ?? []).map(({ index: { name, queryScope, fields } }) => ({
        collectionGroup: name.split('/').at(-3),
        queryScope,
        fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }));
};

// Only frees memory, so it may fail, as it does while an abandoned transaction holds a lock.
export const dropData = (projectId) => manage('DELETE', `${projectId}/databases/(default)/documents`);
