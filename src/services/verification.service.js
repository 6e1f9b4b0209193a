// Real-name and company verification.
import { PHOTO_SIZE } from '@gongdao/functions/domain/identity/verification.js';
import { LIMITS } from '@gongdao/functions/domain/limits.js';
import { refuse } from '@gongdao/functions/domain/refusal.js';
import { serverCall } from './calls.service.js';
import { uploadFile } from './files.service.js';

export const submitPerson = serverCall('accounts.submitPerson');
export const submitCompany = serverCall('accounts.submitCompany');

export const pickPhoto = async (source, { device }) => {
    const camera = source === 'camera';
    if (camera && (await device.permissions.request('camera')) !== 'granted') {
        refuse('photo-camera-denied');
    }
    const file = await device.photos
        .pick(source, PHOTO_SIZE)
        .catch(() => (camera ? refuse('photo-camera-failed') : refuse('photo-unreadable')));
    if (file?.size > LIMITS.photoBytes) {
        refuse('photo-too-large');
    }
    return file ?? refuse('cancelled');
};

// The screens offer a photo field only after the person has consented.
export const uploadPhoto = ({ slot, ...transfer }, context) =>
    uploadFile('verificationPhoto', { input: { slot, consent: true }, ...transfer }, context);
