import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/**
 * @typedef {object} Files
 * @property {(file: {bytes: Uint8Array, fileName: string, mimeType: string}) => Promise<void>} shareFile
 * @property {(text: string) => Promise<unknown>} shareText
 * @property {(file: {uri?: string, text?: string, fileName: string, mimeType: string}) => Promise<object>} createFilePart
 *   converts a picked file (`uri`) or typed `text` into a value for FormData
 */

const writeCacheFile = (fileName, content) => {
  const file = new File(Paths.cache, fileName.replace(/[^\p{L}\p{M}\p{N}.]+/gu, '-'));
  file.create({ overwrite: true });
  file.write(content);
  return file.uri;
};

export const files = {
  shareFile: ({ bytes, fileName, mimeType }) =>
    shareAsync(writeCacheFile(fileName, bytes), { mimeType }),
  shareText: (text) => Share.share({ message: text }),
  createFilePart: async ({ uri, text, fileName, mimeType }) => ({
    uri: uri ?? writeCacheFile(fileName, text),
    name: fileName,
    // Android refuses a part without a type.
    type: mimeType ?? 'application/octet-stream',
  }),
};
