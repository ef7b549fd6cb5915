import { postFile } from './client';

export const uploadFile = (filePart, { kind, onProgress }) =>
  postFile('/uploads', filePart, { params: { kind }, onProgress });
