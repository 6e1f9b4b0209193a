// Signing. One transaction stores the signature, creates the Employment, counts the hire and closes a full job.
import { randomUUID } from 'node:crypto';
import { mayPunchAt } from '../../domain/attendance/circles.js';
import { termsAfterSigning } from '../../domain/contracts/terms.js';
import { newCrewRecord, storedCrewFields } from '../../domain/crew.js';
import { addDays, chinaDate } from '../../domain/dates.js';
import { placeFor } from '../../domain/jobs/freedPlaces.js';
import { isFull } from '../../domain/jobs/places.js';
import { Refusal, refuse } from '../../domain/refusal.js';
import { signInput } from '../../domain/schemas/contracts.js';
import { addAlert } from '../alerts/addAlert.js';
import { readDoc, readOwnDoc } from '../core/documents.js';
import { settleContract } from './closeOffer.js';
import { hashOfText } from './contractText.js';
import { alertAbout } from './drafting.js';
import { crewFieldsFor, endEarly, startEmployment, termsOf } from './employments.js';
import { inTurnOnJob } from './jobTurns.js';
import { tellNamesakesApart } from './namesakes.js';
import { readSignature } from './signature.js';

// `join` hears the date from which the hire has its place, if not from the start.
const countHire = (transaction, { applicationId, values }, { job, join }, { db, clock }) => {
    if (!job || job.takenDown) {
        refuse('job-removed');
    }
    transaction.changeJob((latest) => {
        const { placeFrom, freedFrom } = placeFor(latest, values.startDate);
        join(placeFrom);
        const counts = { hiredCount: latest.hiredCount + 1, offeredCount: latest.offeredCount - 1 };
        return {
            ...counts,
            ...(placeFrom && { freedFrom }),
            ...(isFull({ ...latest, ...counts }) && { status: 'closed' }),
        };
    });
    transaction.update(db.doc(`applications/${applicationId}`), { status: 'hired', updatedAt: clock.now() });
};

// Someone who was tied to other sites must be able to check in at this job's.
const sitesFor = (crew, siteId) =>
    siteId && !mayPunchAt(crew, siteId) && { siteIds: [...crew.siteIds, siteId] };

const joinCrew = (transaction, contract, { crew, job, placeFrom }, server) => {
    const { replaces, values } = contract;
    const ref = server.db.doc(`crew/${contract.crewId}`);
    const record = crew ?? newCrewRecord(contract);
    const today = chinaDate(server.clock.now());
    const terms = { ...termsOf(contract), ...(placeFrom && { placeFrom }) };
    const fields = crewFieldsFor(termsAfterSigning(record, terms, { replaces, today }));
    if (crew) {
        transaction.update(ref, { ...fields, ...sitesFor(crew, job?.siteId) });
    } else {
        transaction.create(ref, storedCrewFields({ ...record, ...fields }));
    }
    startEmployment(transaction, contract, server);
    const replaced = record.terms.find(({ employmentId }) => employmentId === replaces);
    if (replaced) {
        const ending = { endDate: addDays(values.startDate, -1), by: 'new-terms', contractId: contract.id };
        endEarly(transaction, replaced, ending, server);
    }
};

// Resolves to the file key of the signature that stands, which is an earlier one on a repeat.
const signOnce = async (transaction, job, { contractId, docHash, workerId, workerSignatureUrl }, server) => {
    const { db, clock } = server;
    const contract = await readOwnDoc(transaction, db.doc(`contracts/${contractId}`), workerId, 'workerId');
    if (docHash !== hashOfText(contract.text)) {
        refuse('text-differs');
    }
    if (contract.status === 'signed') {
        return contract.workerSignatureUrl;
    }
    const signedAt = clock.now();
    if (contract.status !== 'sent' || contract.lapsesAt <= signedAt) {
        refuse('offer-closed');
    }
    if ((await readDoc(db, db.doc(`profiles/${contract.employerId}`))).suspended) {
        refuse('employer-suspended');
    }
    const crew = await readDoc(transaction, db.doc(`crew/${contract.crewId}`));
    const join = (placeFrom) => joinCrew(transaction, contract, { crew, job, placeFrom }, server);
    if (contract.applicationId) {
        countHire(transaction, contract, { job, join }, server);
    } else {
        join();
    }
    settleContract(
        transaction,
        contract,
        { status: 'signed', signedAt, workerSignatureUrl, docHash },
        server,
    );
    addAlert(transaction, alertAbout(contract, 'contract-signed', contract.employerId), server);
    return workerSignatureUrl;
};

export const sign = {
    who: 'seeker',
    verified: true,
    input: signInput,
    async run({ input: { contractId, docHash, signature }, caller }, server) {
        const { db, files } = server;
        const contract = await readOwnDoc(db, db.doc(`contracts/${contractId}`), caller.uid, 'workerId');
        // The file comes first, under a name of its own, so that no signed contract lacks one or has it replaced.
        const workerSignatureUrl = `signatures/${caller.uid}/${randomUUID()}.png`;
        await files.write(workerSignatureUrl, readSignature(signature));
        const signing = { contractId, docHash, workerId: caller.uid, workerSignatureUrl };
        try {
            const standing = await inTurnOnJob(contract, server, (transaction, job) =>
                signOnce(transaction, job, signing, server),
            );
            if (standing !== workerSignatureUrl) {
                await files.remove(workerSignatureUrl);
            }
        } catch (error) {
            // After any other error the transaction may have been committed.
            if (error instanceof Refusal) {
                await files.remove(workerSignatureUrl);
            }
            throw error;
        }
        await tellNamesakesApart(contract, server);
        return { contractId, employmentId: contractId };
    },
};
