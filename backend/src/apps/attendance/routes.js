import * as schemas from '@chalklane/common/schemas/attendance';
import {
  createPageSchema,
  idParamsSchema,
  listingScopeQuerySchema,
  pageQuerySchema,
} from '@chalklane/common/schemas/fields';
import { sendAttachment } from '../../platform/documents/attachment.js';
import { buildSinglePage } from '../../platform/pagination.js';
import * as attendance from './service.js';

// 500 marks with the longest notes exceed the server's default limit.
const MAX_REGISTER_BYTES = 1024 * 1024;

const createExportRoute = ({ extension, query, exportRegister }) => ({
  method: 'GET',
  url: `/batches/:id/register.${extension}`,
  summary: `A batch’s register as ${extension.toUpperCase()}`,
  roles: ['provider'],
  params: idParamsSchema,
  query,
  respond: async (context, { user, params, query: range }, { reply }) =>
    sendAttachment(
      reply,
      `register-${range.from}-to-${range.to}.${extension}`,
      await exportRegister(context, user, params.id, range),
    ),
});

export const routes = [
  {
    method: 'GET',
    url: '/attendance',
    summary: 'A batch’s roster on one day, with its marks',
    roles: ['provider'],
    query: schemas.registerQuerySchema,
    response: schemas.registerSchema,
    respond: async (context, { user, query }) =>
      buildSinglePage(await attendance.listRegister(context, user, query)),
  },
  {
    method: 'PUT',
    url: '/attendance',
    summary: 'Overwrite or clear the listed marks of one day',
    roles: ['provider'],
    body: schemas.registerChangesSchema,
    bodyLimit: MAX_REGISTER_BYTES,
    response: schemas.registerSchema,
    write: (context, { user, body }) => attendance.saveRegister(context, user, body),
    respond: async (context, { user, body }) =>
      buildSinglePage(await attendance.listRegister(context, user, body)),
  },
  {
    method: 'GET',
    url: '/attendance/changes',
    summary: 'The corrections to one day’s register, newest first',
    roles: ['provider'],
    query: schemas.registerQuerySchema,
    response: createPageSchema(schemas.markChangeSchema),
    respond: async (context, { user, query }) =>
      buildSinglePage(await attendance.listRegisterChanges(context, user, query)),
  },
  {
    method: 'GET',
    url: '/attendance/months',
    summary: 'One month of every unarchived batch, for use offline',
    roles: ['provider'],
    query: schemas.monthQuerySchema.extend(pageQuerySchema.shape),
    response: createPageSchema(schemas.batchMonthSchema),
    respond: (context, { user, query }) => attendance.listBatchMonths(context, user, query),
  },
  {
    method: 'GET',
    url: '/batches/:id/attendance',
    summary: 'A batch’s schedule, roster and marks in one month',
    roles: ['provider'],
    params: idParamsSchema,
    query: schemas.monthQuerySchema,
    response: schemas.batchMonthSchema,
    respond: (context, { user, params, query }) =>
      attendance.getBatchMonth(context, user, params.id, query.month),
  },
  {
    method: 'GET',
    url: '/enrolments/:id/attendance',
    summary: 'One student’s month, for the provider or the linked learner',
    roles: ['provider', 'learner'],
    params: idParamsSchema,
    query: schemas.monthQuerySchema,
    response: schemas.batchMonthSchema,
    respond: (context, { user, params, query }) =>
      attendance.getEnrolmentMonth(context, user, params.id, query.month),
  },
  createExportRoute({
    extension: 'csv',
    query: schemas.dateRangeSchema,
    exportRegister: attendance.exportRegisterCsv,
  }),
  createExportRoute({
    extension: 'pdf',
    query: schemas.yearRangeSchema,
    exportRegister: attendance.exportRegisterPdf,
  }),
  {
    method: 'GET',
    url: '/attendance/insights',
    summary: 'Registers not taken, students under the threshold, and runs of absences',
    roles: ['provider'],
    query: listingScopeQuerySchema,
    response: schemas.insightsSchema,
    respond: (context, { user, query }) => attendance.getInsights(context, user, query.listingId),
  },
  {
    method: 'GET',
    url: '/attendance/trends',
    summary: 'Each batch’s percentage in the last six months',
    roles: ['provider'],
    query: listingScopeQuerySchema,
    response: createPageSchema(schemas.batchTrendSchema),
    respond: async (context, { user, query }) =>
      buildSinglePage(await attendance.listBatchTrends(context, user, query.listingId)),
  },
  {
    method: 'PUT',
    url: '/attendance/settings',
    summary: 'Set the percentage under which a student is listed',
    roles: ['provider'],
    body: schemas.attendanceSettingsSchema,
    write: (context, { user, body }) =>
      attendance.setThreshold(context, user, body.thresholdPercent),
  },
  {
    method: 'GET',
    url: '/listings/:id/holidays',
    summary: 'A listing’s holidays, latest first',
    roles: ['provider'],
    params: idParamsSchema,
    response: createPageSchema(schemas.calendarEntrySchema),
    respond: async (context, { user, params }) =>
      buildSinglePage(await attendance.listHolidays(context, user, params.id)),
  },
  {
    method: 'POST',
    url: '/calendar-entries',
    summary: 'Add a holiday, a student’s leave, a cancellation or an extra class',
    roles: ['provider'],
    body: schemas.newCalendarEntrySchema,
    status: 201,
    response: schemas.calendarEntrySchema,
    write: (context, { user, body }) => attendance.createCalendarEntry(context, user, body),
    respond: (context, { user }, { recordId }) =>
      attendance.getCalendarEntry(context, user, recordId),
  },
  {
    method: 'DELETE',
    url: '/calendar-entries/:id',
    summary: 'Remove a holiday, a leave, a cancellation or an extra class',
    roles: ['provider'],
    params: idParamsSchema,
    write: (context, { user, params }) => attendance.deleteCalendarEntry(context, user, params.id),
  },
  {
    method: 'GET',
    url: '/my/classes',
    summary: 'The enrolments of the learner’s children',
    roles: ['learner'],
    response: createPageSchema(schemas.myClassSchema),
    respond: async (context, { user }) =>
      buildSinglePage(await attendance.listMyClasses(context, user)),
  },
  {
    method: 'GET',
    url: '/my/absence-alerts',
    summary: 'Whether the learner is told of absences',
    roles: ['learner'],
    response: schemas.absenceAlertSettingSchema,
    respond: (context, { user }) => attendance.getAbsenceAlertSetting(context, user),
  },
  {
    method: 'PUT',
    url: '/my/absence-alerts',
    summary: 'Switch absence alerts on or off',
    roles: ['learner'],
    body: schemas.absenceAlertSettingSchema,
    write: (context, { user, body }) => attendance.setAbsenceAlertSetting(context, user, body),
  },
];
