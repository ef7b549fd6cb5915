import { createPageSchema, idParamsSchema } from '@chalklane/common/schemas/fields';
import {
  studentChangesSchema,
  studentQuerySchema,
  studentSchema,
  studentSummarySchema,
} from '@chalklane/common/schemas/students';
import { getStudentDetails } from './studentDetails.js';
import { listStudents, unlinkStudent, updateStudent } from './students.js';

export const studentRoutes = [
  {
    method: 'GET',
    url: '/students',
    summary: 'The provider’s students by name; `q` searches names and phone numbers',
    roles: ['provider'],
    query: studentQuerySchema,
    response: createPageSchema(studentSummarySchema),
    respond: (context, { user, query }) => listStudents(context, user, query),
  },
  {
    method: 'GET',
    url: '/students/:id',
    summary: 'One student, with all enrolments',
    roles: ['provider'],
    params: idParamsSchema,
    response: studentSchema,
    respond: (context, { user, params }) => getStudentDetails(context, user, params.id),
  },
  {
    method: 'PATCH',
    url: '/students/:id',
    summary: 'Edit a student’s name or phone number',
    roles: ['provider'],
    params: idParamsSchema,
    body: studentChangesSchema,
    response: studentSchema,
    write: (context, { user, params, body }) => updateStudent(context, user, params.id, body),
    respond: (context, { user, params }) => getStudentDetails(context, user, params.id),
  },
  {
    method: 'DELETE',
    url: '/students/:id/learner',
    summary: 'Disconnect the learner’s account from a student',
    roles: ['provider'],
    params: idParamsSchema,
    write: (context, { user, params }) => unlinkStudent(context, user, params.id),
  },
];
