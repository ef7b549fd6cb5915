export { clearMarksOutside, countMarksOutside } from './marks.js';
export { getAttendancePercents, getAttendanceSummary } from './summary.js';
