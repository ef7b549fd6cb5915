import { MyClassesScreen } from '../../screens/learner/myClasses/MyClassesScreen';
import { AttendanceInsightsScreen } from '../../screens/provider/attendanceInsights/AttendanceInsightsScreen';
import { HolidaysScreen } from '../../screens/provider/HolidaysScreen';
import { MonthRegisterScreen } from '../../screens/provider/monthRegister/MonthRegisterScreen';
import { AttendanceScreen } from '../../screens/provider/register/AttendanceScreen';
import { EnrolmentAttendanceScreen } from '../../screens/shared/enrolmentAttendance/EnrolmentAttendanceScreen';

const audiences = ['provider'];

export const attendanceScreens = [
  { name: 'Attendance', component: AttendanceScreen, audiences, path: 'attendance/:batchId?' },
  {
    name: 'MonthRegister',
    component: MonthRegisterScreen,
    audiences,
    path: 'month-register/:batchId',
  },
  {
    name: 'AttendanceInsights',
    component: AttendanceInsightsScreen,
    audiences,
    path: 'attendance-overview',
  },
  { name: 'Holidays', component: HolidaysScreen, audiences, path: 'holidays' },
  {
    name: 'EnrolmentAttendance',
    component: EnrolmentAttendanceScreen,
    audiences: ['provider', 'learner'],
    path: 'enrolments/:enrolmentId',
  },
  { name: 'MyClasses', component: MyClassesScreen, audiences: ['learner'], path: 'my-classes' },
];
