// Alerts about an interview. `name` is the other side's, for the one who reads it.
import { otherRole, partyIdOf, partyNameOf, ROLES } from '../../domain/talk/parties.js';
import { addAlert, dropAlert } from '../alerts/addAlert.js';

const INVITATIONS = ['interview-invited', 'interview-moved'];
const CALLS_TO_JOIN = ['interview-reminder', 'interview-waiting'];

const alertFor = (interview, role, kind) => ({ to: partyIdOf(interview, role), kind, key: interview.id });

export const tell = (writer, interview, role, kind, server) => {
    const { applicationId, jobTitle, companyName, scheduledAt } = interview;
    const name = partyNameOf(interview, otherRole(role));
    const params = { applicationId, jobTitle, companyName, scheduledAt, name };
    const naming = partyIdOf(interview, otherRole(role));
    addAlert(
        writer,
        { ...alertFor(interview, role, kind), params, naming, urgent: INVITATIONS.includes(kind) },
        server,
    );
};

// Once it is answered, it must not be texted.
export const dropInvitation = (writer, interview, server) =>
    INVITATIONS.forEach((kind) => dropAlert(writer, alertFor(interview, 'seeker', kind), server));

export const dropCallsToJoin = (writer, interview, server) =>
    ROLES.forEach((role) =>
        CALLS_TO_JOIN.forEach((kind) => dropAlert(writer, alertFor(interview, role, kind), server)),
    );
