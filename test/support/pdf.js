import { extractText } from 'unpdf';

export const extractPdfText = async (bytes) =>
  (await extractText(new Uint8Array(bytes), { mergePages: true })).text;
