import { LISTING_LIMITS } from '@chalklane/common/schemas/listingFields';
import { useState } from 'react';
import { ActionSheet } from '../../../../components/modals/ActionSheet';
import { Notice, Text } from '../../../../components/ui';
import { AddPhotoTile, PendingPhotoTile, PhotoGrid, PhotoTile } from '../fields/PhotoTiles';

const listPhotoActions = (photos, url, setPhotos) => {
  const index = photos.indexOf(url);
  const otherPhotos = photos.filter((other) => other !== url);
  const moveTo = (nextIndex) =>
    setPhotos([...otherPhotos.slice(0, nextIndex), url, ...otherPhotos.slice(nextIndex)]);
  return [
    index > 0 && { title: 'Make it the cover', icon: 'star-outline', onPress: () => moveTo(0) },
    index > 1 && { title: 'Move earlier', icon: 'arrow-back', onPress: () => moveTo(index - 1) },
    index < photos.length - 1 && {
      title: 'Move later',
      icon: 'arrow-forward',
      onPress: () => moveTo(index + 1),
    },
    {
      title: 'Remove',
      icon: 'trash-outline',
      tone: 'danger',
      onPress: () => setPhotos(otherPhotos),
    },
  ];
};

export const PhotosSection = ({ form, fields: { photos }, photoUploads }) => {
  const [selectedUrl, setSelectedUrl] = useState(null);
  const { pendingPhotos, freeSlotCount } = photoUploads;
  const uploadError = pendingPhotos.find(({ error }) => error)?.error;
  return (
    <>
      {uploadError && (
        <Notice tone="danger" title="A photo didn’t upload" message={uploadError.message} />
      )}
      <PhotoGrid>
        {photos.map((url, index) => (
          <PhotoTile key={url} url={url} index={index} onPress={() => setSelectedUrl(url)} />
        ))}
        {pendingPhotos.map((photo) => (
          <PendingPhotoTile
            key={photo.id}
            photo={photo}
            onRetry={() => photoUploads.uploadPhoto(photo)}
            onRemove={() => photoUploads.removePendingPhoto(photo.id)}
          />
        ))}
        {freeSlotCount > 0 && (
          <AddPhotoTile
            isWide={freeSlotCount === LISTING_LIMITS.photoCount}
            isBusy={photoUploads.isPicking}
            onPress={photoUploads.addPhotos}
          />
        )}
      </PhotoGrid>
      <Text variant="caption" color="muted">
        {photos.length} of {LISTING_LIMITS.photoCount} photos. We remove the location stored in each
        one. Ask parents before you show a child.
      </Text>
      {selectedUrl && (
        <ActionSheet
          title={`Photo ${photos.indexOf(selectedUrl) + 1}`}
          actions={listPhotoActions(photos, selectedUrl, (urls) => form.setValue('photos', urls))}
          onClose={() => setSelectedUrl(null)}
        />
      )}
    </>
  );
};
