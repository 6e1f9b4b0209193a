// An applicant and an employer who have talked, and an invitation that waits for its answer.
import { applicationIdOf } from '../../functions/domain/jobs/applications.js';
import { invite, say } from '../actors/talk.js';

export const comingInterview = async ({ people: { 孙小军: seeker }, jobs, at }) => {
    const { id, employer } = jobs.find(({ title }) => title === '工地木工');
    const applicationId = applicationIdOf(id, seeker.uid);
    await say(seeker, applicationId, '老板你好，我干了六年木工，请问包吃住吗？');
    await say(employer, applicationId, '包住，中午管一顿饭。明天上午视频聊一下？');
    await say(seeker, applicationId, '好的');
    await invite(employer, applicationId, at(-1, '10:00'), '大约十分钟，找个安静的地方就行。');
};
