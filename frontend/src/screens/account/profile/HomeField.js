import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Field, PickerButton } from '../../../components/forms';
import { PlaceSheet } from '../../../components/places/PlaceSheet';

const LABEL = 'Home location';

/** The form's `home` is `{label, lat, lng}` or null. */
export const HomeField = ({ form, hint }) => {
  const { value: home, onChange } = useController({ control: form.control, name: 'home' }).field;
  const [isOpen, setIsOpen] = useState(false);
  const removeRow = { title: 'Remove my home location', icon: 'close-circle-outline', place: null };
  return (
    <Field label={LABEL} isOptional hint={hint}>
      <PickerButton
        label={LABEL}
        icon="location-outline"
        text={home?.label}
        placeholder="Search or use GPS"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlaceSheet
          title={LABEL}
          shortcuts={[home && removeRow]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};
