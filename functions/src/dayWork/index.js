// Day work: booking at once, an employer's own crew, and the work record.
import { book } from './book.js';
import { cancelBooking } from './cancelBooking.js';
import { makeCode, stopCode } from './crewCodes.js';
import { enterCode } from './enterCode.js';
import { inviteBack } from './inviteBack.js';
import { remindOfShifts } from './remindOfShifts.js';
import { ownRecord, recountAfterEmployment, showRecord } from './workRecord.js';

export default {
    calls: { book, cancelBooking, makeCode, stopCode, enterCode, inviteBack, ownRecord, showRecord },
    triggers: { recountAfterEmployment },
    sweeps: [remindOfShifts],
};
