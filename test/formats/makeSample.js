// Stores the sample of today's data format: three days at ¥300, of which the first has a payslip whose
// payout failed, the second is unpaid with an advance asked for, and the third waits on the phone.
import { say } from '../../dev/actors/talk.js';
import { addCourse, addLesson, assignCourse, watchLesson } from '../../dev/actors/training.js';
import { DATA_FORMAT } from '../../functions/domain/dataFormat.js';
import { checkIn, checkOut } from '../e2e/steps/checkIn.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { everyRecord, openDispute } from '../support/everyRecord.js';
import { storedRows } from '../support/stored.js';
import { saveSample } from './sample.js';

test(`the sample of format ${DATA_FORMAT} is stored`, async ({ world, newPhone, setTime }) => {
    const { employer, worker, site, contract, subjects } = await everyRecord(world);
    const course = await addCourse(employer);
    const lesson = await addLesson(employer, course);
    await assignCourse(world, employer, course);
    await watchLesson(world, worker, lesson, { toS: 4 });
    await say(worker, contract.applicationId, '工资什么时候到？');
    await openDispute(worker, subjects.payslip, '钱没有到账');
    await expect.poll(() => storedRows(world, 'conversations')).toHaveLength(1);

    await setTime('2027-03-03T08:00');
    const phone = await newPhone({ as: worker });
    await phone.hasStored(site.id);
    await phone.hasStored(subjects.payslip.id);
    await phone.goOffline();
    await checkIn(phone);
    await setTime('2027-03-03T17:00');
    await checkOut(phone);

    const facts = {
        employerPhone: employer.phone,
        workerPhone: worker.phone,
        contractId: contract.id,
        advanceId: subjects.advance.id,
        lessonId: lesson.id,
    };
    await saveSample(DATA_FORMAT, { world, phone, facts });
});
