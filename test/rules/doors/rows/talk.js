import { employer, evenSuspended, LAST, member, seeker, verifiedEmployer } from '../audiences.js';

export default async ({ boss, applicationId }) => {
    const invitation = { applicationId, date: '2027-03-03', time: '10:00' };
    const interview = await boss.call('talk.invite', invitation);
    return {
        'talk.markRead': evenSuspended({ applicationId, upTo: 1 }),
        'talk.accept': seeker(interview),
        'talk.iceServers': member(interview),
        'talk.join': member(interview),
        'talk.leave': evenSuspended(interview),
        'talk.decline': seeker(interview),
        'talk.cancel': employer(interview),
        'talk.invite': verifiedEmployer(invitation),
        'talk.block': member({ applicationId, blocked: true }, LAST),
    };
};
