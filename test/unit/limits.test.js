// The limits of what is sent to the server, each at its most and one past it. The numbers are written out,
// so that a slip in domain/limits.js shows. What a client writes itself is in rules/sharedFields.test.js.
import { test } from 'node:test';
import { expect } from 'expect';
import * as account from '../../functions/domain/schemas/account.js';
import * as attendance from '../../functions/domain/schemas/attendance.js';
import { checkInput } from '../../functions/domain/schemas/check.js';
import * as contracts from '../../functions/domain/schemas/contracts.js';
import { cancelBookingInput } from '../../functions/domain/schemas/dayWork.js';
import { disputeOpening, disputeStatement } from '../../functions/domain/schemas/disputes.js';
import { holdWagesInput } from '../../functions/domain/schemas/jobHolds.js';
import { rejectSchema } from '../../functions/domain/schemas/jobs.js';
import * as operator from '../../functions/domain/schemas/operator.js';
import * as payroll from '../../functions/domain/schemas/payroll.js';
import { inviteSchema } from '../../functions/domain/schemas/talk.js';
import { assignInput, uploadInput } from '../../functions/domain/schemas/training.js';
import * as wallet from '../../functions/domain/schemas/wallet.js';
import { checkRunSize } from '../../functions/src/payroll/drafts/selection.js';
import { refusalOf } from '../support/outcomes.js';

const characters = (max) => ({
    max,
    valueOf: (count) => '𠮷'.repeat(count),
    fault: { reason: 'too-long', max },
});
const items = (max) => ({
    max,
    valueOf: (count) => Array(count).fill('id'),
    fault: { reason: 'too-many', max },
});
const number = (max, fault = { reason: 'too-large', max }) => ({ max, valueOf: Number, fault });
const yuan = (max) => number(100 * max, { reason: 'amount-too-large', maxFen: 100 * max });

const LESSON_BYTES = 200 * 1024 * 1024;

// [field, its limit, the schemas that have it]
const TABLE = [
    ['legalName', characters(40), account.personDetails],
    ['companyName', characters(40), account.companyDetails],
    ['jobTitle', characters(40), contracts.offerInput, contracts.newTermsInput],
    ['title', characters(40), uploadInput],
    [
        'reason',
        characters(200),
        ...[attendance.reviewSchema, attendance.correctShiftSchema, attendance.addShiftSchema],
        ...[attendance.mendTallySchema, attendance.askCorrectionSchema, attendance.answerRequestSchema],
        ...[contracts.declineInput, contracts.endEmploymentInput, cancelBookingInput, rejectSchema],
        ...[payroll.additionInput, payroll.deductionInput, wallet.advanceRequestInput],
        ...[operator.suspension, operator.takedown, operator.numberRebinding],
    ],
    ['note', characters(200), wallet.decisionInput, wallet.writeOffInput, inviteSchema],
    ['proof', characters(200), wallet.paidOutsideInput],
    ['text', characters(2000), disputeOpening, disputeStatement],
    ['wageFen', yuan(1_000_000), contracts.offerInput, contracts.newTermsInput],
    ['edit.payFen', yuan(1_000_000), holdWagesInput],
    [
        'amountFen',
        yuan(1_000_000_000),
        ...[wallet.topUpInput, wallet.advanceRequestInput, wallet.bankTransferInput],
        ...[payroll.additionInput, payroll.deductionInput],
    ],
    ['tallies.0.count', number(1_000_000), attendance.talliesSchema],
    ['counts.worker', number(1_000_000), attendance.tallyCountsSchema],
    ['count', number(1_000_000), attendance.mendTallySchema],
    ['monthStartDay', number(28), contracts.offerInput],
    ['sizeBytes', number(LESSON_BYTES, { reason: 'video-too-large', maxBytes: LESSON_BYTES }), uploadInput],
    ['workerIds', items(10_000), payroll.draftInput],
    ['workerIds', items(1000), assignInput],
    ['workerIds', items(200), attendance.assignWorkersSchema],
    ['applicationIds', items(100), contracts.offerInput, rejectSchema],
];

const inputWith = (field, value) =>
    field.split('.').reduceRight((inner, key) => (key === '0' ? [inner] : { [key]: inner }), value);

for (const [field, { max, valueOf, fault }, ...schemas] of TABLE) {
    test(`${field} takes ${max}, and one more is ${fault.reason}`, () => {
        for (const schema of schemas) {
            const faultAt = (size) => checkInput(schema, inputWith(field, valueOf(size))).fields?.[field];
            expect([faultAt(max), faultAt(max + 1)]).toMatchObject([undefined, fault]);
        }
    });
}

test('a run for everyone takes 10,000 workers, and no more', () => {
    expect([10_000, 10_001].map((count) => refusalOf(() => checkRunSize(count)))).toEqual([
        null,
        { reason: 'run-too-large', max: 10_000 },
    ]);
});
