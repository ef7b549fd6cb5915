import { useController, useWatch } from 'react-hook-form';
import { Avatar, Button, IconCircle, Row } from '../../../components/ui';
import { useToast } from '../../../context/ToastContext';
import { usePhotoPicker } from '../../../hooks/uploads';

const PHOTO_SIZE = 72;

/** The form's `photo` is `{uri}` for the saved photo, a picked file, or null. */
export const PhotoField = ({ form }) => {
  const { value: photo, onChange } = useController({ control: form.control, name: 'photo' }).field;
  const name = useWatch({ control: form.control, name: 'name' }).trim();
  const photoPicker = usePhotoPicker();
  const { showError } = useToast();

  const pickPhoto = () =>
    photoPicker.mutate(undefined, {
      onSuccess: ([pickedPhoto]) => pickedPhoto && onChange(pickedPhoto),
      onError: showError,
    });

  return (
    <Row gap="lg">
      {photo || name ? (
        <Avatar name={name} photoUrl={photo?.uri} size={PHOTO_SIZE} />
      ) : (
        <IconCircle name="person" tone="muted" size={PHOTO_SIZE} />
      )}
      <Row wrap fill gap="xs">
        <Button
          title={photo ? 'Change photo' : 'Add a photo'}
          icon="image-outline"
          variant="secondary"
          size="small"
          loading={photoPicker.isPending}
          onPress={pickPhoto}
        />
        {photo && (
          <Button
            title="Remove"
            aria-label="Remove photo"
            variant="dangerText"
            size="small"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Row>
  );
};
