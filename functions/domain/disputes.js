// What can be disputed or reported, and how it can end. A subject is { kind, id }; a shift also has
// its `crewId` and `date`, and a conversation has the id of its application.
export const RECORD_KINDS = ['shift', 'payslip', 'advance', 'contract'];

// The other side never learns of a report, or nobody would dare to make one.
export const REPORT_KINDS = ['job', 'conversation'];

export const VERDICTS = ['upheld', 'partly', 'dismissed', 'agreed'];

export const natureOf = ({ kind }) => (REPORT_KINDS.includes(kind) ? 'report' : 'dispute');

export const subjectKeyOf = ({ kind, crewId = '', id }) => `${kind} ${crewId} ${id}`;
