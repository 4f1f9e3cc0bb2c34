import PersonAttendanceScreen from './PersonAttendanceScreen.js';

export const attendanceRoutes = [
  {
    name: 'PersonAttendance',
    path: 'attendance/:userId',
    getComponent: () => PersonAttendanceScreen,
  },
];
