import { countFreeSeats, describeFreeSeats, describeSchedule } from '@chalklane/common/batches';
import { useController } from 'react-hook-form';
import { createStyles, radius, spacing } from '../../styles/theme';
import { Field } from '../forms';
import { Badge, Column, Icon, Row, Text, Touchable } from '../ui';

const BatchOption = ({ batch, isSelected, onPress }) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? 'primary' : 'inputBorder'}
      />
      <Column fill>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="bodyStrong">{batch.name}</Text>
          <Badge
            label={describeFreeSeats(batch)}
            tone={countFreeSeats(batch) > 0 ? 'success' : 'warning'}
          />
        </Row>
        <Text variant="small" color="muted">
          {describeSchedule(batch)}
        </Text>
      </Column>
    </Touchable>
  );
};

/** Sets the form's `batchId` to one of `batches`, each shown with its free seats. */
export const BatchChoiceField = ({ form, label = 'Batch', batches }) => {
  const { field, fieldState } = useController({ control: form.control, name: 'batchId' });
  return (
    <Column gap="xs">
      {/* The error goes above the list, whose end may be off screen. */}
      <Field label={label} error={fieldState.error?.message} />
      <Column role="radiogroup" aria-label={label} gap="sm">
        {batches.map((batch) => (
          <BatchOption
            key={batch.id}
            batch={batch}
            isSelected={batch.id === field.value}
            onPress={() => {
              form.clearErrors('root');
              field.onChange(batch.id);
            }}
          />
        ))}
      </Column>
    </Column>
  );
};

const useStyles = createStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary },
}));
