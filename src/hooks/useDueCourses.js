// The courses that the signed-in worker still has to finish, soonest first, as { list, rows }. Each row
// is an assignment with its `doneCount`, which includes lessons completed offline.
import { doneCountOf, isAwaited } from '@gongdao/functions/domain/training/assignments.js';
import { shallowEqual, useSelector } from 'react-redux';
import { assignmentsOf } from '../services/learning.service.js';
import { selectCompletedIds } from '../store/lessonProgress.js';
import { useAccount } from './useAccount.js';
import { useList } from './useList.js';
import { useToday } from './useNow.js';

export const useDueCourses = () => {
    const today = useToday();
    const list = useList(assignmentsOf(useAccount().uid, 'due'));
    const completedHere = useSelector(selectCompletedIds, shallowEqual);
    const rows = list.rows
        .filter((assignment) => isAwaited(assignment, today))
        .map((assignment) => ({ ...assignment, doneCount: doneCountOf(assignment, completedHere) }))
        .sort((one, other) => one.dueDate.localeCompare(other.dueDate));
    return { list, rows };
};
