import { evenSuspended } from '../audiences.js';

export default async ({ worker, crewId, date, shiftId, payslipId, advanceId, signed, applicationId }) => {
    const text = '不对';
    const openings = [
        { kind: 'shift', id: shiftId, crewId, date },
        { kind: 'payslip', id: payslipId },
        { kind: 'advance', id: advanceId },
        { kind: 'contract', id: signed.id },
        { kind: 'conversation', id: applicationId },
    ].map((subject) => ({ subject, text }));
    const { disputeId } = await worker.call('disputes.open', openings[0]);
    return {
        'disputes.open': evenSuspended(openings),
        'disputes.add': evenSuspended({ disputeId, text }),
        'disputes.withdraw': evenSuspended({ disputeId }),
    };
};
