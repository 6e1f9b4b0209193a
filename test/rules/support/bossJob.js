// A job as the boss of rulesWorld may post it.
import { serverTimestamp } from 'firebase/firestore';
import { USUAL_JOB } from '../../../dev/actors/hiring.js';

export const job = (changes) => ({
    ...USUAL_JOB,
    firstDate: null,
    lastDate: null,
    employerId: 'boss',
    companyName: '宏达建筑',
    hiredCount: 0,
    offeredCount: 0,
    takenDown: false,
    createdAt: serverTimestamp(),
    ...changes,
});
