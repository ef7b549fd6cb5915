import { getNameKey, parseStudentSearch } from '@chalklane/common/batches';
import { idSchema } from '@chalklane/common/schemas/fields';
import { z } from 'zod';
import { requireFound } from '../../platform/errors.js';
import { buildPage, decodeCursor, textKeySchema } from '../../platform/pagination.js';
import { parsePhoneField } from '../../platform/phones.js';
import { listOwnedListings } from '../listings/service.js';
import { deleteNotifications } from '../notifications/service.js';
import { lockRosters } from './batches.js';
import * as queries from './studentQueries.js';

const STUDENT_PAGE_SIZE = 50;

const cursorKeySchema = z.tuple([textKeySchema, idSchema]);

export const getOwnedStudent = async ({ db }, user, id) =>
  requireFound(await queries.findOwnedStudent(db, user.id, id));

export const findByName = (students, name) =>
  students.find((student) => getNameKey(student.name) === getNameKey(name));

export const createStudent = async ({ db, clock }, fields) =>
  (await queries.insertStudents(db, [{ ...fields, createdAt: clock.now() }]))[0];

/** Only name and phone together match: siblings share a phone, and strangers share a name. */
export const findOrCreateStudent = async (context, { listingId, name, phone }) => {
  const candidates = await queries.listStudentsByPhones(context.db, listingId, [phone]);
  return findByName(candidates, name) ?? createStudent(context, { listingId, name, phone });
};

export const listStudents = async (context, user, { listingId, learnerId, q, filter, cursor }) => {
  const listings = await listOwnedListings(context, user, listingId);
  const students = await queries.listStudents(context.db, {
    ...parseStudentSearch(q),
    listingIds: listings.map(({ id }) => id),
    learnerId,
    filter,
    after: decodeCursor(cursor, cursorKeySchema),
    limit: STUDENT_PAGE_SIZE + 1,
  });
  return buildPage(students, ({ name, id }) => [name, id], STUDENT_PAGE_SIZE);
};

export const updateStudent = async (context, user, id, { name, phone }) => {
  await lockRosters(context, user);
  const { country } = await getOwnedStudent(context, user, id);
  await queries.updateStudent(context.db, id, {
    name,
    phone: parsePhoneField('phone', phone, country),
  });
};

/** Ends the linked account's access to the student, and the provider's use of its shared phone. */
export const unlinkStudent = async (context, user, id) => {
  await lockRosters(context, user);
  const { learnerId } = await getOwnedStudent(context, user, id);
  if (!learnerId) return;
  await queries.updateStudent(context.db, id, { learnerId: null, leadId: null });
  const paths = (await queries.listRecordPaths(context.db, id)).map(({ path }) => path);
  await deleteNotifications(context, learnerId, { kinds: ['absence', 'fee'], paths });
};
