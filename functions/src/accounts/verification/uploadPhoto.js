// Takes one photo of an ID card or a licence. Photos cannot change once they are sent for review.
import { kindOfSlot } from '../../../domain/identity/verification.js';
import { refuse } from '../../../domain/refusal.js';
import { photoUpload } from '../../../domain/schemas/account.js';
import { cleanPhoto } from '../../files/cleanPhoto.js';
import { checkMaySubmit, photoKey } from './records.js';

export const uploadPhoto = {
    who: 'member',
    input: photoUpload,
    async run({ input: { slot }, caller: { uid, profile, employer }, bytes }, { db, files, clock }) {
        checkMaySubmit(kindOfSlot(slot) === 'person' ? profile : (employer ?? refuse('forbidden')));
        const photo = await cleanPhoto(bytes);
        if (!profile.photoConsentAt) {
            await db.doc(`profiles/${uid}`).update({ photoConsentAt: clock.now() });
        }
        await files.write(photoKey(uid, slot), photo);
        return { slot };
    },
};
