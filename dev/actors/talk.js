// Writing and inviting, as the app does them.
import { chinaDate, chinaTime } from '../../functions/domain/dates.js';
import { deliverMessage } from '../../src/services/messages.service.js';

export const say = (person, applicationId, body) => person.act(deliverMessage, { applicationId, body });

// Resolves to { interviewId }, which is the input of the other interview calls.
export const invite = (employer, applicationId, at, note) =>
    employer.call('talk.invite', { applicationId, date: chinaDate(at), time: chinaTime(at), note });
