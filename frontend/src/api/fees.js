import { client } from './client';

export const listFees = (params) => client.get('/fees', { params });

export const getFee = (feeId) => client.get(`/fees/${feeId}`);

export const listLearnerFees = (cursor) => client.get('/my/fees', { params: { cursor } });

export const listLearnerPayments = (cursor) => client.get('/my/payments', { params: { cursor } });

export const listMonthlyFees = () => client.get('/monthly-fees');

export const getReminderSummary = (scope) => client.get('/fees/reminders', { params: scope });

export const sendOverdueReminders = (scope) => client.post('/fees/reminders', scope);

export const sendReminder = (feeId) => client.post(`/fees/${feeId}/reminder`, {});

// The functions below only describe a request. The outbox stores it and sends it.

const CHANGE_ROUTES = {
  pay: { method: 'POST', path: '/paid' },
  discount: { method: 'POST', path: '/discount' },
  waive: { method: 'POST', path: '/waive' },
  revert: { method: 'POST', path: '/revert' },
  correct: { method: 'PATCH', path: '' },
  remove: { method: 'DELETE', path: '' },
};

export const buildChangeRequest = (feeId, { type, ...data }) => {
  const { method, path } = CHANGE_ROUTES[type];
  return { method, url: `/fees/${feeId}${path}`, ...(method !== 'DELETE' && { data }) };
};

export const buildCreationRequest = (data) => ({ method: 'POST', url: '/fees/bulk', data });

/** Null `settings` stop the batch's monthly fee. */
export const buildMonthlyFeeRequest = (batchId, settings) => ({
  url: `/batches/${batchId}/monthly-fee`,
  ...(settings ? { method: 'PUT', data: settings } : { method: 'DELETE' }),
});
