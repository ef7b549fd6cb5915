import {
  discountSchema,
  feeCorrectionSchema,
  feeFiltersSchema,
  feeListQuerySchema,
  feePageSchema,
  feeSchema,
  feeScopeSchema,
  learnerFeePageSchema,
  learnerPaymentSchema,
  monthlyFeeSchema,
  monthlyFeeSettingsSchema,
  newFeeSchema,
  newFeesSchema,
  paymentSchema,
  reminderSummarySchema,
  revertSchema,
  waiverSchema,
} from '@chalklane/common/schemas/fees';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@chalklane/common/schemas/fields';
import { sendAttachment } from '../../platform/documents/attachment.js';
import { buildSinglePage } from '../../platform/pagination.js';
import * as fees from './service.js';

const respondWithFee = (context, { user, params }) => fees.getFee(context, user, params.id);

/** Completes `route`, whose body is a FeeChange of `type`. */
const createChangeRoute = (type, route) => ({
  method: 'POST',
  roles: ['provider'],
  params: idParamsSchema,
  response: feeSchema,
  write: (context, { user, params, body }) =>
    fees.changeFee(context, user, params.id, { ...body, type }),
  respond: respondWithFee,
  ...route,
});

const recordRoutes = [
  {
    method: 'POST',
    url: '/fees',
    summary: 'Create a due for one student',
    roles: ['provider'],
    body: newFeeSchema,
    response: feeSchema,
    status: 201,
    write: (context, { user, body }) => fees.createFee(context, user, body),
    respond: (context, { user }, { recordId }) => fees.getFee(context, user, recordId),
  },
  {
    method: 'POST',
    url: '/fees/bulk',
    summary: 'Create the same due for several students, all or none',
    roles: ['provider'],
    body: newFeesSchema,
    response: newFeesSchema.pick({ dues: true }),
    status: 201,
    write: (context, { user, body }) => fees.createFees(context, user, body),
    respond: (_context, { body }) => ({ dues: body.dues }),
  },
  {
    method: 'GET',
    url: '/fees/:id',
    summary: 'A fee record, for its provider or its learner',
    roles: ['provider', 'learner'],
    params: idParamsSchema,
    response: feeSchema,
    respond: respondWithFee,
  },
  createChangeRoute('correct', {
    method: 'PATCH',
    url: '/fees/:id',
    summary: 'Correct the amount, due date or note',
    body: feeCorrectionSchema,
  }),
  createChangeRoute('pay', {
    url: '/fees/:id/paid',
    summary: 'Record a payment of all or part of the balance',
    body: paymentSchema,
  }),
  createChangeRoute('discount', {
    url: '/fees/:id/discount',
    summary: 'Give a discount',
    body: discountSchema,
  }),
  createChangeRoute('waive', {
    url: '/fees/:id/waive',
    summary: 'Waive the balance',
    body: waiverSchema,
  }),
  createChangeRoute('revert', {
    url: '/fees/:id/revert',
    summary: 'Revert a payment, discount or waiver within seven days of recording it',
    body: revertSchema,
  }),
  {
    method: 'DELETE',
    url: '/fees/:id',
    summary: 'Remove a due that has no payment',
    roles: ['provider'],
    params: idParamsSchema,
    write: (context, { user, params }) =>
      fees.changeFee(context, user, params.id, { type: 'remove' }),
  },
];

const listRoutes = [
  {
    method: 'GET',
    url: '/fees',
    summary: 'The fee records of the signed-in provider, with totals for each listing',
    roles: ['provider'],
    query: feeListQuerySchema,
    response: feePageSchema,
    respond: (context, { user, query }) => fees.listFees(context, user, query),
  },
  {
    method: 'GET',
    url: '/my/fees',
    summary: 'The unpaid fees of the signed-in learner',
    roles: ['learner'],
    query: pageQuerySchema,
    response: learnerFeePageSchema,
    respond: (context, { user, query }) => fees.listLearnerFees(context, user, query),
  },
  {
    method: 'GET',
    url: '/my/payments',
    summary: 'The payments of the signed-in learner',
    roles: ['learner'],
    query: pageQuerySchema,
    response: createPageSchema(learnerPaymentSchema),
    respond: (context, { user, query }) => fees.listLearnerPayments(context, user, query),
  },
];

const documentRoutes = [
  {
    method: 'GET',
    url: '/fees/ledger.csv',
    summary: 'The fee records that match the filters, as CSV',
    roles: ['provider'],
    query: feeFiltersSchema,
    respond: async (context, { user, query }, { reply }) =>
      sendAttachment(reply, 'fee-ledger.csv', await fees.streamLedger(context, user, query)),
  },
  {
    method: 'GET',
    url: '/payments/:id/receipt.pdf',
    summary: 'The receipt of a payment, for its provider or its learner',
    roles: ['provider', 'learner'],
    params: idParamsSchema,
    async respond(context, { user, params }, { reply }) {
      const { fileName, bytes } = await fees.buildReceipt(context, user, params.id);
      return sendAttachment(reply, fileName, bytes);
    },
  },
];

const reminderRoutes = [
  {
    method: 'POST',
    url: '/fees/:id/reminder',
    summary: 'Remind the learner of one fee, at most once a day',
    roles: ['provider'],
    params: idParamsSchema,
    response: feeSchema,
    write: (context, { user, params }) => fees.sendReminder(context, user, params.id),
    respond: respondWithFee,
  },
  {
    method: 'GET',
    url: '/fees/reminders',
    summary: 'How many overdue fees can be reminded today',
    roles: ['provider'],
    query: feeScopeSchema,
    response: reminderSummarySchema,
    respond: (context, { user, query }) => fees.getReminderSummary(context, user, query),
  },
  {
    method: 'POST',
    url: '/fees/reminders',
    summary: 'Remind the learners of all overdue fees that had no reminder today',
    roles: ['provider'],
    body: feeScopeSchema,
    response: reminderSummarySchema,
    write: (context, { user, body }) => fees.sendOverdueReminders(context, user, body),
    respond: (context, { user, body }) => fees.getReminderSummary(context, user, body),
  },
];

const monthlyFeeRoutes = [
  {
    method: 'GET',
    url: '/monthly-fees',
    summary: 'The monthly fees of all batches of the signed-in provider',
    roles: ['provider'],
    response: createPageSchema(monthlyFeeSchema),
    respond: async (context, { user }) =>
      buildSinglePage(await fees.listMonthlyFees(context, user)),
  },
  {
    method: 'PUT',
    url: '/batches/:id/monthly-fee',
    summary: 'Set the monthly fee of a batch, and raise this month’s missing dues',
    roles: ['provider'],
    params: idParamsSchema,
    body: monthlyFeeSettingsSchema,
    write: (context, { user, params, body }) => fees.setMonthlyFee(context, user, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/batches/:id/monthly-fee',
    summary: 'Stop raising the monthly dues of a batch',
    roles: ['provider'],
    params: idParamsSchema,
    write: (context, { user, params }) => fees.stopMonthlyFee(context, user, params.id),
  },
];

export const routes = [
  ...recordRoutes,
  ...listRoutes,
  ...documentRoutes,
  ...reminderRoutes,
  ...monthlyFeeRoutes,
];
