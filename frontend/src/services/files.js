import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/**
 * @typedef {object} Files
 * @property {(request: {url: string, headers: object, fileName: string, signal: AbortSignal}) => Promise<{status: number, uri?: string}>} downloadFile
 *   streams the reply to a file; `uri` is absent if the server refused
 * @property {(file: {uri: string, fileName: string, mimeType: string}) => Promise<void>} shareFile
 * @property {(text: string) => Promise<unknown>} shareText
 * @property {(file: {uri?: string, text?: string, fileName: string, mimeType: string}) => Promise<object>} createFilePart
 *   converts a picked file (`uri`) or typed `text` into a value for FormData
 * @property {() => Promise<void>} deleteFiles deletes every file that this service wrote
 */

// expo-file-system gives the HTTP status of a refusal only in its error's message.
const STATUS_PATTERN = /response has status:? (\d{3})/;

const getDirectory = () => new Directory(Paths.cache, 'files');

const prepareFile = (fileName) => {
  const directory = getDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName.replace(/[^\p{L}\p{M}\p{N}.]+/gu, '-'));
};

const writeTextFile = (fileName, text) => {
  const file = prepareFile(fileName);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
};

export const files = {
  async downloadFile({ url, headers, fileName, signal }) {
    const file = prepareFile(fileName);
    try {
      await File.downloadFileAsync(url, file, { headers, signal, idempotent: true });
      return { status: 200, uri: file.uri };
    } catch (error) {
      // Android leaves the part that it had written.
      if (file.exists) file.delete();
      const status = error.message.match(STATUS_PATTERN)?.[1];
      if (!status) throw error;
      return { status: Number(status) };
    }
  },
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  shareText: (text) => Share.share({ message: text }),
  createFilePart: async ({ uri, text, fileName, mimeType }) => ({
    uri: uri ?? writeTextFile(fileName, text),
    name: fileName,
    // Android refuses a part without a type.
    type: mimeType ?? 'application/octet-stream',
  }),
  async deleteFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
