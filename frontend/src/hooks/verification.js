import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import * as verificationApi from '../api/verification';
import { TRANSIENT_QUERY, useInvalidatingMutation, usePagedQuery } from './queryHelpers';

const ROOT_KEY = ['verification'];

export const useBadge = (listingId) =>
  useQuery({
    queryKey: [...ROOT_KEY, 'badge', listingId],
    queryFn: () => verificationApi.getBadge(listingId),
  });

// It is keyed under the listings' root, since saving a listing can change it.
export const useVerificationState = (listingId) =>
  useQuery({
    queryKey: ['listings', 'verification', listingId],
    queryFn: () => verificationApi.getVerificationState(listingId),
  });

/** Sends `documents` as a new request, or in place of the pending request's documents. */
export const useSubmitDocuments = (listingId, hasPendingRequest) => {
  const sendDocuments = hasPendingRequest
    ? verificationApi.replaceDocuments
    : verificationApi.requestVerification;
  return useInvalidatingMutation(
    (documents) => sendDocuments(listingId, documents),
    [['listings'], ['dashboard']],
  );
};

// The queue holds other people's private addresses, so none of it is stored on the device.
export const useVerificationQueue = (status) =>
  usePagedQuery({
    ...TRANSIENT_QUERY,
    queryKey: [...ROOT_KEY, 'queue', status],
    fetchPage: (cursor) => verificationApi.listQueue({ status, cursor }),
  });

/** It never refetches unasked, which could replace the version that the verifier has read. */
export const useQueueEntry = (id) =>
  useQuery({
    ...TRANSIENT_QUERY,
    queryKey: [...ROOT_KEY, 'entry', id],
    queryFn: () => verificationApi.getQueueEntry(id),
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

/** A refusal refetches too, since it means that the request has changed. */
const useDecision = (sendDecision) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendDecision,
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: ROOT_KEY });
    },
  });
};

export const useApproveRequest = () => useDecision(verificationApi.approveRequest);

export const useRejectRequest = () => useDecision(verificationApi.rejectRequest);
