import sharp from 'sharp';

/** Returns a sharp pipeline of a plain image. End it with a format, such as `.jpeg().toBuffer()`. */
export const createImage = ({ width = 64, height = 48, background = 'teal' } = {}) =>
  sharp({ create: { width, height, channels: 3, background } });

export const buildFileForm = (bytes, fileName = 'photo.jpg') => {
  const form = new FormData();
  form.append('file', new Blob([bytes]), fileName);
  return form;
};

/** Uploads `bytes`, or a small JPEG, as `client`. Resolves to `{id, url}`. */
export const createUpload = async (client, { kind = 'photo', bytes } = {}) =>
  client.post(
    `/uploads?kind=${kind}`,
    buildFileForm(bytes ?? (await createImage().jpeg().toBuffer())),
  );
