// What the panel shows of a world, and what it can do to it.
import { randomUUID } from 'node:crypto';
import express from 'express';
import { readDoc } from '../../functions/src/core/documents.js';
import { decideVerification } from '../../functions/src/operator/decideVerification.js';
import { newOperator, SAMPLE_OPERATOR } from '../actors/accounts.js';
import { HOST } from '../server/project.js';
import { worldReport } from './worldReport.js';

const actionsOn = ({ db, server, clock, payouts, address }) => ({
    'operator-token': async () => ({ token: (await newOperator({ server, address })).customToken }),
    async token({ uid }) {
        const { sessionEpoch } = await readDoc(db, db.doc(`profiles/${uid}`));
        return { token: await server.auth.createCustomToken(uid, { sessionEpoch }) };
    },
    advance: ({ ms }) => clock.advance(ms),
    // As an operator who found on the photo the very number that was typed.
    async approve({ id }) {
        const { kind, uid, submissionId, idNumberHash } = await readDoc(db, db.doc(`verifications/${id}`));
        const input = { uid, submissionId, verdict: 'approve', seenHash: idNumberHash };
        return decideVerification(
            kind,
            { input, caller: { uid: 'panel', email: SAMPLE_OPERATOR }, newId: randomUUID() },
            server,
        );
    },
    'fail-next-payout': () => payouts.failNext(),
});

// It hands out sign-ins, so a page from elsewhere must not reach it under another name.
const loopbackOnly = ({ hostname }, response, next) =>
    [HOST, 'localhost'].includes(hostname) ? next() : response.sendStatus(403);

export const panelApi = (world, worldId) => {
    const router = express.Router().use(loopbackOnly, express.json());
    router.get('/world', async (request, response) =>
        response.json({ id: worldId, ...(await worldReport(world)) }),
    );
    for (const [name, act] of Object.entries(actionsOn(world))) {
        router.post(`/${name}`, async ({ body }, response) => response.json((await act(body)) ?? {}));
    }
    return router;
};
