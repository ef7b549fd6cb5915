import { PayloadTooLargeError, ValidationError } from '../errors.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/**
 * Reads the one file of a multipart `request`.
 * @returns {Promise<Buffer>}
 * @throws {PayloadTooLargeError} past `maxBytes`
 * @throws {ValidationError} if the file is missing or empty, or the body is malformed or cut off
 */
export const readFilePart = async (request, maxBytes) => {
  let part;
  let bytes;
  try {
    // The plugin's own error is missed when the limit falls exactly between two chunks.
    part = await request.file({ limits: { fileSize: maxBytes }, throwFileSizeLimit: false });
    bytes = await part?.toBuffer();
  } catch {
    throw new ValidationError({ file: 'The file could not be read. Please send it again.' });
  }
  if (part?.file.truncated) {
    throw new PayloadTooLargeError(`Choose a file of at most ${maxBytes / BYTES_PER_MEGABYTE} MB`);
  }
  if (!bytes?.length) throw new ValidationError({ file: 'Choose a file that is not empty' });
  return bytes;
};
