/** Derives students from the cached rosters, so that their list and pages open offline. */
import { parseStudentSearch } from '@chalklane/common/batches';
import { batchKeys } from '../hooks/batches';

const FILTERS = {
  all: () => true,
  current: ({ batchNames }) => batchNames.length > 0,
  unlinked: ({ batchNames, learnerId }) => batchNames.length > 0 && !learnerId,
  former: ({ batchNames }) => batchNames.length === 0,
};

const buildStudent = (batch, enrolment) => ({
  id: enrolment.studentId,
  listingId: batch.listingId,
  name: enrolment.studentName,
  phone: enrolment.studentPhone,
  isPhoneShared: enrolment.isPhoneShared,
  learnerId: enrolment.learnerId,
  learnerName: null,
  leadId: null,
  inviteExpiresAt: null,
  enrolments: [],
  batchNames: [],
});

const indexCachedStudents = (queryClient) => {
  const studentsById = new Map();
  for (const batch of queryClient.getQueryData(batchKeys.list)?.items ?? []) {
    for (const enrolment of queryClient.getQueryData(batchKeys.roster(batch.id))?.items ?? []) {
      const student = studentsById.get(enrolment.studentId) ?? buildStudent(batch, enrolment);
      student.enrolments.push(enrolment);
      if (enrolment.status === 'active' && !batch.archived) student.batchNames.push(batch.name);
      studentsById.set(student.id, student);
    }
  }
  return studentsById;
};

export const findCachedStudent = (queryClient, id) => indexCachedStudents(queryClient).get(id);

/** Applies the parameters of `GET /students` to the cache. */
export const searchCachedStudents = (queryClient, { listingId, learnerId, q, filter }) => {
  const { words, digits } = parseStudentSearch(q);
  const matchesSearch = ({ name, phone }) =>
    words.every((word) => name.toLowerCase().includes(word)) || (digits && phone?.includes(digits));
  const { compare } = new Intl.Collator('en');
  return [...indexCachedStudents(queryClient).values()]
    .filter((student) => !listingId || student.listingId === listingId)
    .filter((student) => !learnerId || student.learnerId === learnerId)
    .filter((student) => FILTERS[filter](student) && matchesSearch(student))
    .sort((first, second) => compare(first.name, second.name));
};
