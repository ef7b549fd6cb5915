import { z } from 'zod';
import { MARKS } from '../attendance/marks.js';
import { countDaysBetween } from '../dates.js';
import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  monthSchema,
  timeSchema,
} from './fields.js';

export const MAX_NOTE_LENGTH = 200;
const MAX_MARKS_PER_SAVE = 1000;
const MAX_RANGE_DAYS = 366;

const markSchema = z.enum(MARKS);
const noteSchema = createTextSchema({ max: MAX_NOTE_LENGTH });

export const markNoteSchema = z.object({ mark: z.enum(MARKS, 'Choose a mark'), note: noteSchema });

export const registerQuerySchema = z.object({ batchId: idSchema, date: dateSchema });

export const monthQuerySchema = z.object({ month: monthSchema });

export const registerChangesSchema = registerQuerySchema.extend({
  marks: z
    .array(
      z.object({
        enrolmentId: idSchema,
        mark: markSchema.nullable().describe('null clears the mark and its note'),
        note: noteSchema.optional().describe('If omitted, the stored note is kept'),
      }),
    )
    .max(MAX_MARKS_PER_SAVE)
    .refine(
      (marks) => new Set(marks.map(({ enrolmentId }) => enrolmentId)).size === marks.length,
      'A student can have only one mark a day',
    ),
  allowStaleRoster: z
    .boolean()
    .optional()
    .describe('Stores marks outside an enrolment’s dates, and skips enrolments that are gone'),
});

export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    message: 'The last day can’t be before the first',
  });

export const yearRangeSchema = dateRangeSchema.refine(
  ({ from, to }) => countDaysBetween(from, to) < MAX_RANGE_DAYS,
  {
    path: ['to'],
    message: 'Choose a year or less',
    when: ({ issues }) => issues.length === 0,
  },
);

const entryFields = {
  note: noteSchema.default(''),
  clearMarks: z.boolean().optional().describe('Required if the entry covers stored marks'),
};

export const holidaySchema = yearRangeSchema.safeExtend({
  ...entryFields,
  kind: z.literal('holiday'),
  listingId: idSchema,
  note: createTextSchema({ min: 1, max: 80, requiredMessage: 'Name the holiday' }),
});

export const leaveSchema = yearRangeSchema.safeExtend({
  ...entryFields,
  kind: z.literal('leave'),
  enrolmentId: idSchema.describe('The leave covers every batch of this enrolment’s student'),
});

export const cancellationSchema = registerQuerySchema.extend({
  ...entryFields,
  kind: z.literal('cancellation'),
});

export const extraClassSchema = registerQuerySchema
  .extend({ kind: z.literal('extra'), note: entryFields.note, start: timeSchema, end: timeSchema })
  .refine(({ start, end }) => start < end, {
    path: ['end'],
    message: 'The class must end after it starts',
  });

export const newCalendarEntrySchema = z.discriminatedUnion('kind', [
  holidaySchema,
  leaveSchema,
  cancellationSchema,
  extraClassSchema,
]);

export const attendanceSettingsSchema = z.object({ thresholdPercent: z.int().min(1).max(100) });

export const absenceAlertSettingSchema = z.object({ enabled: z.boolean() });

export const calendarEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(['holiday', 'cancellation', 'extra', 'leave']),
  studentId: idSchema.nullable(),
  from: z.string(),
  to: z.string(),
  start: z.string().nullable(),
  end: z.string().nullable(),
  note: z.string(),
});

export const registerSchema = createPageSchema(
  z.object({
    id: idSchema.nullable(),
    batchId: idSchema,
    enrolmentId: idSchema,
    studentName: z.string(),
    date: z.string(),
    mark: markSchema.nullable(),
    note: z.string(),
    onLeave: z.boolean(),
  }),
);

export const markChangeSchema = z.object({
  enrolmentId: idSchema,
  studentName: z.string(),
  date: z.string(),
  previousMark: markSchema,
  previousNote: z.string(),
  mark: markSchema.nullable(),
  note: z.string(),
  changedAt: z.string(),
});

const batchFields = { batchId: idSchema, batchName: z.string() };
const timeFields = { start: z.string(), end: z.string() };
const totalFields = { markedCount: z.int(), attendedCount: z.int(), absenceStreak: z.int() };

const enrolmentFields = {
  enrolmentId: idSchema,
  studentId: idSchema,
  studentName: z.string(),
  joinedAt: z.string(),
  leftAt: z.string().nullable(),
  ...totalFields,
};

const scheduleFields = {
  ...batchFields,
  ...timeFields,
  listingId: idSchema,
  listingName: z.string(),
  utcOffsetMinutes: z.int(),
  days: z.array(z.int()),
  archived: z.boolean(),
};

/** See `attendance/batchMonth.js`. */
export const batchMonthSchema = z.object({
  ...scheduleFields,
  month: z.string(),
  createdOn: z.string(),
  fetchedOn: z.string(),
  calendarEntries: z.array(calendarEntrySchema),
  markChanges: z.array(markChangeSchema).optional().describe('Absent from one enrolment’s month'),
  enrolments: z.array(
    z.object({
      ...enrolmentFields,
      marks: z.record(z.string(), markSchema),
      notes: z.record(z.string(), z.string()),
    }),
  ),
});

const todaySessionSchema = z.object({
  ...batchFields,
  ...timeFields,
  date: z.string(),
  studentCount: z.int(),
  isTaken: z.boolean(),
});

export const attendanceSummarySchema = z.object({
  todaySessions: z.array(todaySessionSchema),
  monthPercent: z.int().nullable(),
});

const createCappedListSchema = (fields) =>
  z.object({ items: z.array(z.object(fields)), total: z.int() });

const flaggedStudentsSchema = createCappedListSchema({
  ...batchFields,
  ...totalFields,
  enrolmentId: idSchema,
  studentName: z.string(),
});

export const insightsSchema = attendanceSettingsSchema.extend({
  missedRegisters: createCappedListSchema({ ...batchFields, ...timeFields, date: z.string() }),
  lowAttendance: flaggedStudentsSchema,
  absenceStreaks: flaggedStudentsSchema,
});

export const batchTrendSchema = z.object({
  ...batchFields,
  months: z.array(z.object({ month: z.string(), percent: z.int().nullable() })),
});

export const myClassSchema = z.object({
  ...enrolmentFields,
  ...scheduleFields,
  category: z.string().nullable(),
  listingPublished: z.boolean(),
  hasEnded: z.boolean(),
  attendancePercent: z.int().nullable(),
  nextClass: z.object({ date: z.string(), ...timeFields }).nullable(),
});
