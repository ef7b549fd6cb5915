export { getAbsenceAlertSetting, sendAbsenceAlerts, setAbsenceAlertSetting } from './alerts.js';
export { getBatchMonth, getEnrolmentMonth, listBatchMonths } from './batchMonths.js';
export {
  createCalendarEntry,
  deleteCalendarEntry,
  getCalendarEntry,
  listHolidays,
} from './calendar.js';
export { exportRegisterCsv, exportRegisterPdf } from './exports.js';
export { announceHolidays } from './holidayNotices.js';
export { getInsights, listBatchTrends, setThreshold } from './insights.js';
export { clearMarksOutside, countMarksOutside } from './marks.js';
export { listMyClasses } from './myClasses.js';
export { listRegister, listRegisterChanges, saveRegister } from './register.js';
export { getAttendancePercents, getAttendanceSummary } from './summary.js';
