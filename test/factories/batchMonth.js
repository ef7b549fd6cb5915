/** Plain BatchMonth records, for tests that need no server. */

export const buildEnrolment = (fields) => ({
  enrolmentId: 'enrolment-1',
  studentId: 'student-1',
  studentName: 'Aarav Sharma',
  joinedAt: '2020-01-01',
  leftAt: null,
  markedCount: 0,
  attendedCount: 0,
  absenceStreak: 0,
  marks: {},
  notes: {},
  ...fields,
});

export const buildCalendarEntry = (kind, date, fields) => ({
  id: `${kind}-${date}`,
  kind,
  studentId: null,
  from: date,
  to: date,
  start: null,
  end: null,
  note: '',
  ...fields,
});

/** January 2027 of a batch that meets on Mondays, Wednesdays and Fridays, with one student. */
export const buildBatchMonth = (fields) => ({
  batchId: 'batch-1',
  batchName: 'Class 10 Maths',
  listingId: 'listing-1',
  listingName: 'Bright Minds Tuition',
  utcOffsetMinutes: 330,
  days: [1, 3, 5],
  start: '16:00',
  end: '17:30',
  archived: false,
  month: '2027-01',
  createdOn: '2020-01-01',
  fetchedOn: '2027-01-11',
  calendarEntries: [],
  enrolments: [buildEnrolment()],
  ...fields,
});
