import { LISTING_LIMITS } from '@chalklane/common/schemas/listingFields';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useToast } from '../../../context/ToastContext';
import { usePhotoPicker, useUploadFile } from '../../../hooks/uploads';

/**
 * Picks and uploads photos, and appends each URL to the form's `photos`. Until then a photo is in
 * `pendingPhotos`, as `{id, file, progress, error}`.
 */
export const usePhotoUploads = (form) => {
  const { showError } = useToast();
  const photoPicker = usePhotoPicker();
  const uploadFile = useUploadFile();
  const [pendingPhotos, setPendingPhotos] = useState([]);
  const photos = useWatch({ control: form.control, name: 'photos' });
  const freeSlotCount = LISTING_LIMITS.photoCount - photos.length - pendingPhotos.length;

  const updatePendingPhoto = (id, changes) =>
    setPendingPhotos((current) =>
      current.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo)),
    );

  const removePendingPhoto = (id) =>
    setPendingPhotos((current) => current.filter((photo) => photo.id !== id));

  const uploadPhoto = async ({ id, file }) => {
    updatePendingPhoto(id, { progress: 0, error: null });
    try {
      const onProgress = (progress) => updatePendingPhoto(id, { progress });
      const { url } = await uploadFile.mutateAsync({ ...file, kind: 'photo', onProgress });
      form.setValue('photos', [...form.getValues('photos'), url]);
      removePendingPhoto(id);
    } catch (error) {
      updatePendingPhoto(id, { error });
    }
  };

  const addPhotos = async () => {
    const files = await photoPicker.mutateAsync({ maxCount: freeSlotCount }).catch(showError);
    const addedPhotos = (files ?? []).map((file) => ({ id: randomUUID(), file, progress: 0 }));
    setPendingPhotos((current) => [...current, ...addedPhotos]);
    // One at a time, which keeps the order in which they were chosen.
    for (const photo of addedPhotos) await uploadPhoto(photo);
  };

  return {
    pendingPhotos,
    freeSlotCount,
    isPicking: photoPicker.isPending,
    addPhotos,
    uploadPhoto,
    removePendingPhoto,
  };
};
