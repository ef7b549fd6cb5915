import { getDocumentAsync } from 'expo-document-picker';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/**
 * Opens the system's file picker, and refuses a file over `maxBytes` before any of it is sent.
 * @returns {Promise<{uri: string, fileName: string, mimeType?: string} | null>} null if cancelled
 */
export const pickDocument = async ({ mimeTypes, maxBytes }) => {
  const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
  if (canceled) return null;
  const [{ uri, name, mimeType, size }] = assets;
  if (size > maxBytes)
    throw new Error(`Choose a file of at most ${maxBytes / BYTES_PER_MEGABYTE} MB`);
  return { uri, fileName: name, mimeType };
};
