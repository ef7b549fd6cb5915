export const MARKS = ['present', 'absent', 'late'];

export const DEFAULT_THRESHOLD_PERCENT = 75;

/** A student with fewer marks is never listed as under the threshold. */
export const MIN_MARKS_FOR_THRESHOLD = 5;

export const MIN_ABSENCE_STREAK = 3;

/** How many days back the list of registers not taken reaches. */
export const MISSED_REGISTER_DAYS = 14;

/**
 * (present + late) ÷ marked days × 100, in integers, with halves rounded up.
 * @returns {number | null} null without marks
 */
export const getAttendancePercent = ({ attendedCount, markedCount }) =>
  markedCount ? Math.floor((200 * attendedCount + markedCount) / (2 * markedCount)) : null;

/** "75%", or a dash for null. */
export const formatPercent = (percent) => (percent === null ? '–' : `${percent}%`);

export const isUnderThreshold = (totals, thresholdPercent) =>
  totals.markedCount >= MIN_MARKS_FOR_THRESHOLD && getAttendancePercent(totals) < thresholdPercent;

/** Counts `marks`, in which null and undefined stand for no mark. */
export const countMarks = (marks) => {
  const counts = { present: 0, absent: 0, late: 0 };
  for (const mark of marks) if (mark) counts[mark] += 1;
  const attendedCount = counts.present + counts.late;
  return { ...counts, attendedCount, markedCount: attendedCount + counts.absent };
};
