// How many workers are still awaited in a course, and how many have finished it.
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useToday } from '../../../hooks/useNow.js';
import { useValue } from '../../../hooks/useValue.js';
import { traineeCountOf, traineesOf } from '../../../services/training.service.js';
import { fetchedOutdated } from '../../../store/reads.js';

export const useTraineeCounts = (course) => {
    const dispatch = useDispatch();
    // A count cannot be listened to, so it is taken again whenever someone new finishes.
    const latestId = useValue(traineesOf(course, { status: 'completed', limit: 1 })).value?.[0]?.id;
    useEffect(() => {
        dispatch(fetchedOutdated());
    }, [dispatch, latestId]);

    return {
        due: useValue(traineeCountOf(course, { status: 'due', today: useToday() })).value,
        completed: useValue(traineeCountOf(course, { status: 'completed' })).value,
    };
};
