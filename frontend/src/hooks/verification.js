import { MAX_UPLOAD_BYTES } from '@chalklane/common/schemas/uploads';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getAuthorizedSource } from '../api/client';
import * as verificationApi from '../api/verification';
import { pickDocument } from '../services/documents';
import { TRANSIENT_QUERY, useInvalidatingMutation, usePagedQuery } from './queryHelpers';
import { useUploadFile } from './uploads';
import { useShareDownload } from './useShareDownload';

const ROOT_KEY = ['verification'];

const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp'];

export const useBadge = (listingId) =>
  useQuery({
    queryKey: [...ROOT_KEY, 'badge', listingId],
    queryFn: () => verificationApi.getBadge(listingId),
  });

// It is keyed under the listings' root, since saving a listing can change it.
export const getVerificationStateOptions = (listingId) => ({
  queryKey: ['listings', 'verification', listingId],
  queryFn: () => verificationApi.getVerificationState(listingId),
});

export const useVerificationState = (listingId) => useQuery(getVerificationStateOptions(listingId));

/** A mutation of a document kind that picks and uploads a file. It resolves to null if cancelled. */
export const usePickDocument = () => {
  const uploadFile = useUploadFile();
  return useMutation({
    async mutationFn(kind) {
      const file = await pickDocument({ mimeTypes: DOCUMENT_TYPES, maxBytes: MAX_UPLOAD_BYTES });
      if (!file) return null;
      const upload = await uploadFile.mutateAsync({ ...file, kind: 'document' });
      return { uploadId: upload.id, kind, fileName: file.fileName };
    },
  });
};

/** `imageSource` is null for a PDF. */
export const useDocumentFile = ({ uploadId, kind, contentType }) => {
  const download = useShareDownload();
  const isImage = contentType.startsWith('image/');
  const url = verificationApi.getDocumentPath(uploadId);
  // The uploader chose `fileName`, so its extension must not decide which app opens the file.
  const fileName = `${kind}.${isImage ? 'jpg' : 'pdf'}`;
  const imageSource = useMemo(() => (isImage ? getAuthorizedSource(url) : null), [isImage, url]);
  return {
    imageSource,
    isOpening: download.isPending,
    openDocument: () => download.mutate({ url, fileName, mimeType: contentType }),
  };
};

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
