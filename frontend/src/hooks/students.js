import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import * as studentsApi from '../api/students';
import { findCachedStudent, searchCachedStudents } from '../offline/cachedStudents';
import { useRosterMutation } from './batches';
import { TRANSIENT_QUERY, useInvalidatingMutation, usePagedQuery } from './queryHelpers';
import { useIsOnline } from './useIsOnline';

const studentKeys = {
  list: (filters) => ['students', 'list', filters],
  detail: (studentId) => ['students', 'detail', studentId],
};

/** `filters` is `{listingId?, q, filter}`. Offline, the result comes from the cached rosters. */
export const useStudents = (filters) => {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const query = usePagedQuery({
    queryKey: studentKeys.list(filters),
    fetchPage: (cursor) => studentsApi.listStudents({ ...filters, cursor }),
    placeholderData: keepPreviousData,
    ...(filters.q && TRANSIENT_QUERY),
  });
  if (isOnline) return query;
  const items = searchCachedStudents(queryClient, filters);
  return { ...query, data: { items }, hasNextPage: false };
};

export const useStudent = (studentId) => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: studentKeys.detail(studentId),
    queryFn: () => studentsApi.getStudent(studentId),
    initialData: () => findCachedStudent(queryClient, studentId),
    staleTime: 0,
  });
};

export const useUpdateStudent = (student) =>
  useRosterMutation((changes) => studentsApi.updateStudent(student.id, changes));

export const useUnlinkStudent = (student) =>
  useRosterMutation(() => studentsApi.unlinkStudent(student.id));

export const useCreateInvite = ({ id }) =>
  useInvalidatingMutation(() => studentsApi.createInvite(id), [studentKeys.detail(id)]);

export const useRevokeInvite = ({ id }) =>
  useInvalidatingMutation(() => studentsApi.revokeInvite(id), [studentKeys.detail(id)]);

export const useAcceptInvite = () =>
  useInvalidatingMutation(studentsApi.acceptInvite, [['myClasses'], ['fees'], ['reviews']]);
