import { formatTimeZone } from '@chalklane/common/dates';
import { BLANK_TIMING } from '@chalklane/common/listings/formValues';
import { LISTING_LIMITS } from '@chalklane/common/schemas/listingFields';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ScheduleFields, TextField } from '../../../../components/forms';
import { PlaceSheet } from '../../../../components/places/PlaceSheet';
import { Button, Row } from '../../../../components/ui';
import { spacing } from '../../../../styles/theme';
import { PresetRow } from '../fields/PresetRow';
import { RepeatedCards } from '../fields/RepeatedCards';

const DAY_SHORTCUTS = [
  { title: 'Mon–Fri', days: [1, 2, 3, 4, 5] },
  { title: 'Mon–Sat', days: [1, 2, 3, 4, 5, 6] },
  { title: 'Weekends', days: [6, 0] },
];

export const TimingsSection = ({ form, fields }) => {
  const {
    fields: rows,
    append,
    remove,
  } = useFieldArray({ control: form.control, name: 'timings' });
  const [isZoneSheetOpen, setIsZoneSheetOpen] = useState(false);
  return (
    <>
      <RepeatedCards
        noun="timing"
        keys={rows.map(({ id }) => id)}
        maxCount={LISTING_LIMITS.timingCount / 7}
        onAdd={() => append(BLANK_TIMING, { shouldFocus: false })}
        onRemove={remove}
      >
        {(index) => (
          <>
            <ScheduleFields form={form} prefix={`timings.${index}.`}>
              <Row wrap style={styles.shortcuts}>
                {DAY_SHORTCUTS.map(({ title, days }) => (
                  <Button
                    key={title}
                    title={title}
                    variant="text"
                    size="small"
                    onPress={() => form.setValue(`timings.${index}.days`, days)}
                  />
                ))}
              </Row>
            </ScheduleFields>
            <TextField
              form={form}
              name={`timings.${index}.label`}
              label="Label"
              placeholder="Such as Evening batch"
              isOptional
            />
          </>
        )}
      </RepeatedCards>
      <PresetRow
        icon="globe-outline"
        label="Time zone"
        value={formatTimeZone(fields.timeZone)}
        onChange={() => setIsZoneSheetOpen(true)}
      />
      {isZoneSheetOpen && (
        <PlaceSheet
          title="Choose a town in your time zone"
          onSelect={(place) => form.setValue('timeZone', place.timeZone)}
          onClose={() => setIsZoneSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  shortcuts: {
    gap: 0,
    marginTop: -spacing.lg,
    marginBottom: -spacing.sm,
    marginHorizontal: -spacing.md,
  },
});
