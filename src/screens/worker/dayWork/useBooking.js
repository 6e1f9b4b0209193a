// What booking a job would come to for this worker: { values } or { obstacle }. It is `loading` until
// the phone knows of a pass, so that the button does not change under the finger.
import { bookingFor } from '@gongdao/functions/domain/dayWork/booking.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useNow } from '../../../hooks/useNow.js';
import { useValue } from '../../../hooks/useValue.js';
import { employersOf } from '../../../services/crew.service.js';
import { passFor } from '../../../services/dayWork.service.js';

export const useBooking = (job, fromTomorrow) => {
    const { uid } = useAccount();
    const now = useNow();
    const pass = useValue(passFor(uid, job.id));
    const crews = useValue(employersOf(uid));
    const crew = crews.value?.find(({ employerId }) => employerId === job.employerId);
    return {
        ...bookingFor(job, { crew, now, fromTomorrow, invited: pass.value?.length > 0 }),
        loading: [pass, crews].some(({ state }) => state === 'loading'),
    };
};
