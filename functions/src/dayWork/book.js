// Applies and gets the contract in one step, on a job that allows it or with the employer's pass.
import { crewIdOf } from '../../domain/crew.js';
import { BOOKING_LAPSE_MS, bookingFor } from '../../domain/dayWork/booking.js';
import { applicationIdOf, WAITING } from '../../domain/jobs/applications.js';
import { nextPlaceFrom } from '../../domain/jobs/freedPlaces.js';
import { placesTaken } from '../../domain/jobs/places.js';
import { refuse } from '../../domain/refusal.js';
import { bookInput } from '../../domain/schemas/dayWork.js';
import { blockIdOf } from '../../domain/talk/parties.js';
import { isVerified } from '../../domain/verified.js';
import { prepareOffer } from '../contracts/drafting.js';
import { inTurnOnJob, startAfresh } from '../contracts/jobTurns.js';
import { makeOffers, offerIdOf } from '../contracts/makeOffers.js';
import { readDoc, readDocs } from '../core/documents.js';
import { checkJobOpen, newApplication, notePayType } from '../hiring/newApplication.js';
import { holdsPass } from './passes.js';
import { withFreshRecord } from './workRecord.js';

// The contract goes out in the employer's name, so only where the employer could and would send it.
const readSender = async ({ employerId: uid, instantBooking, siteId }, seekerId, { db }) => {
    const paths = [
        `profiles/${uid}`,
        `employers/${uid}`,
        `blocks/${blockIdOf({ employerId: uid, seekerId })}`,
    ];
    const [profile, employer, block, site] = await readDocs(
        db,
        [...paths, ...(instantBooking ? [`sites/${siteId}`] : [])].map((path) => db.doc(path)),
    );
    return isVerified(profile, employer) && !block && !site?.archived
        ? { uid, profile, employer }
        : refuse('booking-closed');
};

const offerFor = async (transaction, { job, seeker, language, fromTomorrow }, server) => {
    const [sender, invited, crew] = await Promise.all([
        readSender(job, seeker.id, server),
        holdsPass(job.id, seeker.id, server),
        readDoc(transaction, server.db.doc(`crew/${crewIdOf(job.employerId, seeker.id)}`)),
    ]);
    const { values, obstacle } = bookingFor(job, { crew, invited, fromTomorrow, now: server.clock.now() });
    if (obstacle) {
        refuse(obstacle);
    }
    return prepareOffer(
        {
            sender,
            values: { ...values, language, extraTerms: '' },
            lapseMs: BOOKING_LAPSE_MS,
            booked: job.flexible,
        },
        server,
    );
};

const takePlace = async (transaction, { jobId, job, seeker, sendingId, ...wishes }, server) => {
    const ref = server.db.doc(`applications/${applicationIdOf(jobId, seeker.id)}`);
    const contractId = offerIdOf(sendingId, ref.id);
    const [earlier, repeated] = await readDocs(transaction, [ref, server.db.doc(`contracts/${contractId}`)]);
    if (earlier?.contractId || repeated) {
        return { contractId: earlier?.contractId ?? contractId };
    }
    if (earlier?.status === 'rejected') {
        refuse('application-rejected');
    }
    await checkJobOpen(job, server);
    const offer = await offerFor(transaction, { job, seeker, ...wishes }, server);
    const application = newApplication(job, seeker, server);
    if (!WAITING.includes(earlier?.status)) {
        transaction.set(ref, application, { mergeFields: Object.keys(application) });
        notePayType(transaction, job, seeker, server);
    }
    await makeOffers(
        transaction,
        { offer, job, applications: [{ ...application, id: ref.id }], sendingId },
        server,
    );
    transaction.changeJob((latest) => {
        if (placesTaken(latest) >= latest.headcount) {
            refuse('places-held');
        }
        return nextPlaceFrom(latest) === nextPlaceFrom(job)
            ? { offeredCount: latest.offeredCount + 1 }
            : startAfresh();
    });
    return { contractId };
};

export const book = {
    who: 'seeker',
    verified: true,
    input: bookInput,
    async run({ input, caller, newId: sendingId }, server) {
        const seeker = await withFreshRecord(caller.profile, server);
        return inTurnOnJob({ jobId: input.jobId, workerId: seeker.id }, server, (transaction, job) =>
            takePlace(transaction, { ...input, job, seeker, sendingId }, server),
        );
    },
};
