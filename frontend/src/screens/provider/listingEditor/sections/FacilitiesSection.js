import { FACILITIES, getFacilityIcon, getFacilityLabel } from '@chalklane/common/catalogue';
import { facilitySchema } from '@chalklane/common/schemas/listingFields';
import { useState } from 'react';
import { z } from 'zod';
import { ChipsField, FormSheet, TextField, useSchemaForm } from '../../../../components/forms';
import { Button } from '../../../../components/ui';

const customFacilitySchema = z.object({ facility: facilitySchema });

const CustomFacilitySheet = ({ onAdd, onClose }) => {
  const form = useSchemaForm(customFacilitySchema, { facility: '' });
  return (
    <FormSheet
      title="Add a facility"
      form={form}
      submitLabel="Add"
      onSubmit={({ facility }) => onAdd(facility)}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="facility"
        label="Facility"
        placeholder="Such as Rooftop garden"
      />
    </FormSheet>
  );
};

export const FacilitiesSection = ({ form, fields: { category, facilities } }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const suggestedKeys = FACILITIES.filter(
    ({ categories }) => !category || categories.includes(category),
  ).map(({ key }) => key);
  const options = [...new Set([...suggestedKeys, ...facilities])].map((key) => ({
    value: key,
    label: getFacilityLabel(key),
    icon: getFacilityIcon(key),
  }));

  const addFacility = (text) => {
    const entry = FACILITIES.find(({ label }) => label.toLowerCase() === text.toLowerCase());
    form.setValue('facilities', [...new Set([...facilities, entry?.key ?? text])]);
  };

  return (
    <>
      <ChipsField form={form} name="facilities" label="Facilities" options={options} isMultiple />
      <Button
        title="Add your own"
        icon="add"
        variant="secondary"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CustomFacilitySheet onAdd={addFacility} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};
