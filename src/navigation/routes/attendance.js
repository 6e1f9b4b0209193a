import AddShiftScreen from '../../screens/employer/attendance/AddShiftScreen.js';
import AttendanceReviewScreen from '../../screens/employer/attendance/AttendanceReviewScreen.js';
import AttendanceScreen from '../../screens/employer/attendance/AttendanceScreen.js';
import TalliesScreen from '../../screens/employer/attendance/TalliesScreen.js';
import CrewMemberScreen from '../../screens/employer/crew/CrewMemberScreen.js';
import CrewScreen from '../../screens/employer/crew/CrewScreen.js';
import WorkCalendarScreen from '../../screens/shared/calendar/WorkCalendarScreen.js';

const theDay = ({ crewId, date }) => ['WorkCalendar', { crewId, date }];

export default {
    employer: {
        Attendance: { screen: () => AttendanceScreen, title: 'attendance.table.title' },
        AttendanceReview: { screen: () => AttendanceReviewScreen, title: 'attendance.review.title' },
        AddShift: { screen: () => AddShiftScreen, title: 'attendance.actions.add' },
        Tallies: { screen: () => TalliesScreen, title: 'attendance.tally.title' },
        Crew: { screen: () => CrewScreen, title: 'attendance.crew.title' },
        CrewMember: { screen: () => CrewMemberScreen, title: 'attendance.member.title' },
    },
    shared: { WorkCalendar: { screen: () => WorkCalendarScreen, title: 'attendance.calendar.title' } },
    alerts: {
        'shift-approved': theDay,
        'shift-rejected': theDay,
        'shift-corrected': theDay,
        'shift-added': theDay,
        'tally-entered': theDay,
        'tally-mended': theDay,
        'correction-asked': theDay,
        'correction-answered': theDay,
    },
};
