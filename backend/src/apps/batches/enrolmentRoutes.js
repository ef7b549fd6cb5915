import {
  enrolmentChangesSchema,
  enrolmentSchema,
  leadConversionSchema,
  newEnrolmentSchema,
  placementSchema,
} from '@chalklane/common/schemas/batches';
import {
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '@chalklane/common/schemas/fields';
import { z } from 'zod';
import { buildSinglePage } from '../../platform/pagination.js';
import {
  countUncoveredMarks,
  deleteEnrolment,
  enrolStudent,
  transferEnrolment,
  updateEnrolment,
} from './enrolments.js';
import { convertLead } from './leadConversion.js';
import { getRosterEntry, listRoster, listRosters } from './rosters.js';

/** The parts that every route which starts an enrolment shares. */
const enrolmentCreation = {
  method: 'POST',
  roles: ['provider'],
  params: idParamsSchema,
  response: enrolmentSchema,
  status: 201,
  respond: (context, { user }, { recordId }) => getRosterEntry(context, user, recordId),
};

export const enrolmentRoutes = [
  {
    method: 'GET',
    url: '/batches/:id/enrolments',
    summary: 'A batch’s whole roster by name, with the students who left',
    roles: ['provider'],
    params: idParamsSchema,
    response: createPageSchema(enrolmentSchema),
    respond: async (context, { user, params }) =>
      buildSinglePage(await listRoster(context, user, params.id)),
  },
  {
    method: 'GET',
    url: '/rosters',
    summary: 'The rosters of all batches, for offline use',
    roles: ['provider'],
    query: pageQuerySchema,
    response: createPageSchema(
      z.object({ batchId: idSchema, enrolments: z.array(enrolmentSchema) }),
    ),
    respond: (context, { user, query }) => listRosters(context, user, query.cursor),
  },
  {
    ...enrolmentCreation,
    url: '/batches/:id/enrolments',
    summary: 'Add a student to a batch',
    body: newEnrolmentSchema,
    write: (context, { user, params, body }) => enrolStudent(context, user, params.id, body),
  },
  {
    ...enrolmentCreation,
    url: '/enrolments/:id/transfer',
    summary: 'End an enrolment and start one in another batch',
    body: placementSchema,
    write: (context, { user, params, body }) => transferEnrolment(context, user, params.id, body),
  },
  {
    ...enrolmentCreation,
    url: '/leads/:id/convert',
    summary: 'Convert a lead to a student of a batch',
    body: leadConversionSchema,
    write: (context, { user, params, body }) => convertLead(context, user, params.id, body),
  },
  {
    method: 'PATCH',
    url: '/enrolments/:id',
    summary: 'Change an enrolment’s dates, end it or reopen it',
    roles: ['provider'],
    params: idParamsSchema,
    body: enrolmentChangesSchema,
    response: enrolmentSchema,
    write: (context, { user, params, body }) => updateEnrolment(context, user, params.id, body),
    respond: (context, { user, params }) => getRosterEntry(context, user, params.id),
  },
  {
    method: 'GET',
    url: '/enrolments/:id/marks-outside',
    summary: 'Count an enrolment’s marks before `joinedAt` or after `leftAt`',
    roles: ['provider'],
    params: idParamsSchema,
    query: z.object({ joinedAt: dateSchema, leftAt: dateSchema.optional() }),
    response: z.object({ markCount: z.int() }),
    respond: async (context, { user, params, query }) => ({
      markCount: await countUncoveredMarks(context, user, params.id, query),
    }),
  },
  {
    method: 'DELETE',
    url: '/enrolments/:id',
    summary: 'Remove an enrolment that has no marks and no fees',
    roles: ['provider'],
    params: idParamsSchema,
    write: (context, { user, params }) => deleteEnrolment(context, user, params.id),
  },
];
