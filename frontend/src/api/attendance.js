import { client } from './client';

export const getBatchMonth = (batchId, month) =>
  client.get(`/batches/${batchId}/attendance`, { params: { month } });

export const listBatchMonths = (month, cursor) =>
  client.get('/attendance/months', { params: { month, cursor } });

export const getEnrolmentMonth = (enrolmentId, month) =>
  client.get(`/enrolments/${enrolmentId}/attendance`, { params: { month } });

export const listRegisterChanges = (batchId, date) =>
  client.get('/attendance/changes', { params: { batchId, date } });

export const getInsights = (listingId) =>
  client.get('/attendance/insights', { params: { listingId } });

export const listBatchTrends = (listingId) =>
  client.get('/attendance/trends', { params: { listingId } });

export const updateSettings = (settings) => client.put('/attendance/settings', settings);

export const listHolidays = (listingId) => client.get(`/listings/${listingId}/holidays`);

export const createCalendarEntry = (entry) => client.post('/calendar-entries', entry);

export const deleteCalendarEntry = (id) => client.delete(`/calendar-entries/${id}`);

export const listMyClasses = () => client.get('/my/classes');

export const getAbsenceAlertSetting = () => client.get('/my/absence-alerts');

export const updateAbsenceAlertSetting = (setting) => client.put('/my/absence-alerts', setting);
