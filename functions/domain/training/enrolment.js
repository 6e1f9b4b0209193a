// The changes that put a crew member on a course. What they have already finished stays finished.
export const enrolment = ({ assignment, worker, course, today }, dueDate) => {
    const { employerId, workerId, workerName, nameTerms, companyName, lastDate } = worker;
    if (assignment?.status === 'completed') {
        return null;
    }
    return {
        ...(!assignment && { courseId: course.id, assignedOn: today, doneAt: {}, remindedOn: null }),
        employerId,
        workerId,
        workerName,
        nameTerms,
        companyName,
        lastDate,
        dueDate,
        status: 'due',
    };
};
