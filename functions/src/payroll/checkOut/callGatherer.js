// Starts an employer's gatherer, unless it is at work already. What is due is marked on crew records
// before this is called, so if the call is lost the sweep makes it again.
import { randomUUID } from 'node:crypto';
import { GrpcStatus } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { readDoc } from '../../core/documents.js';
import { leaseEnd } from '../longWork.js';

export const gatheringRefOf = (employerId, { db }) => db.doc(`payGatherings/${employerId}`);

export const callGatherer = async (employerId, server) => {
    const ref = gatheringRefOf(employerId, server);
    try {
        // Looking first keeps a whole crew from queueing to write one document.
        if (!(await readDoc(server.db, ref))) {
            await ref.create({ token: randomUUID(), resumeAt: leaseEnd(server) });
        }
    } catch (error) {
        if (error.code !== GrpcStatus.ALREADY_EXISTS) {
            warn('Pay at check-out waits for the sweep.', { employerId, cause: error.message });
        }
    }
};
