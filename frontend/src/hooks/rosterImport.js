import { MAX_IMPORT_BYTES } from '@chalklane/common/schemas/rosterImport';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import * as batchesApi from '../api/batches';
import { useServices } from '../context/ServicesContext';
import { pickDocument } from '../services/documents';
import { useRosterMutation } from './batches';
import { TRANSIENT_QUERY } from './queryHelpers';

/** @typedef {{uri?: string, text?: string, fileName: string, mimeType?: string}} ImportSource */

// Android's file providers label CSV in many ways, so a type filter would grey out valid files.
const pickRosterFile = () => pickDocument({ mimeTypes: ['*/*'], maxBytes: MAX_IMPORT_BYTES });

/** A mutation that resolves to an ImportSource, or to null if the picker was cancelled. */
export const usePickRosterFile = () => useMutation({ mutationFn: pickRosterFile });

const useSendSource = (batchId, source) => {
  const { files } = useServices();
  return async (params) =>
    batchesApi.importRoster(batchId, await files.createFilePart(source), params);
};

/** `options` holds the route's `sheetIndex`, `dateOrder` and `joinedAt`. */
export const useImportPreview = (batch, source, options) => {
  const sendSource = useSendSource(batch.id, source);
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['rosterImport', batch.id, batch.capacity, source, options],
    queryFn: () => sendSource({ ...options, preview: true }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
};

export const useImportRoster = (batchId, source) =>
  useRosterMutation(useSendSource(batchId, source));
