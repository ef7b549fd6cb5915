import { useMutation } from '@tanstack/react-query';
import * as moderationApi from '../api/moderation';
import { TRANSIENT_QUERY, useInvalidatingMutation, usePagedQuery } from './queryHelpers';

const ROOT_KEY = ['reports'];

export const useCreateReport = () => useMutation({ mutationFn: moderationApi.createReport });

export const useReports = (status) =>
  usePagedQuery({
    ...TRANSIENT_QUERY,
    queryKey: [...ROOT_KEY, status],
    fetchPage: (cursor) => moderationApi.listReports({ status, cursor }),
  });

export const useResolveReport = () =>
  useInvalidatingMutation(moderationApi.resolveReport, [ROOT_KEY]);
