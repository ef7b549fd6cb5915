import { useMutation } from '@tanstack/react-query';
import { uploadFile } from '../api/uploads';
import { useServices } from '../context/ServicesContext';
import { pickPhotos } from '../services/photos';

/**
 * A mutation of `{maxCount = 1}` that resolves to resized JPEGs, each `{uri, fileName, mimeType}`.
 * The array is empty if the user cancels.
 */
export const usePhotoPicker = () =>
  useMutation({ mutationFn: ({ maxCount = 1 } = {}) => pickPhotos(maxCount) });

/** A mutation of `{uri, fileName, mimeType, kind, onProgress}` that resolves to `{id, url}`. */
export const useUploadFile = () => {
  const { files } = useServices();
  return useMutation({
    mutationFn: async ({ kind, onProgress, ...file }) =>
      uploadFile(await files.createFilePart(file), { kind, onProgress }),
  });
};
