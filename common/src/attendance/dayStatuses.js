/**
 * How each status of a batch's or a student's day is shown, in the app and in print. `tone` is a key
 * of the palette, `icon` an Ionicon for calendars, and `letter` the text of a register's cell.
 */
export const DAY_STATUSES = {
  present: { label: 'Present', tone: 'success', icon: 'checkmark', letter: 'P' },
  absent: { label: 'Absent', tone: 'danger', icon: 'close', letter: 'A' },
  late: { label: 'Late', tone: 'warning', icon: 'time-outline', letter: 'L' },
  leave: { label: 'On leave', tone: 'tuition', icon: 'home-outline', letter: 'Lv' },
  taken: { label: 'Taken', tone: 'success', icon: 'checkmark-circle' },
  missed: { label: 'Not taken', tone: 'danger', icon: 'alert-circle' },
  due: { label: 'To take', tone: 'primary', icon: 'ellipse-outline' },
  holiday: { label: 'Holiday', tone: 'language', icon: 'sunny-outline', letter: 'H' },
  cancelled: { label: 'Cancelled', tone: 'muted', icon: 'ban-outline', letter: 'C' },
  upcoming: { label: 'Upcoming', tone: 'muted', icon: 'ellipse-outline' },
  none: { label: '', tone: 'muted' },
};
