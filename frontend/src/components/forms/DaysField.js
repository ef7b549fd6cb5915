import { DAY_LABELS, DAYS_FROM_MONDAY } from '@chalklane/common/dates';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { createStyles, radius } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { Text, Touchable } from '../ui';
import { Field } from './Field';

/** The week as one strip of checkboxes. The form holds an array of days of the week. */
export const DaysField = ({ form, name }) => {
  const styles = useStyles();
  const { field, fieldState } = useController({ control: form.control, name });
  const days = field.value;
  const toggleDay = (day) =>
    field.onChange(days.includes(day) ? days.filter((other) => other !== day) : [...days, day]);

  return (
    <Field label="Days" error={fieldState.error?.message}>
      <View role="group" aria-label="Days" style={styles.week}>
        {DAYS_FROM_MONDAY.map((day) => {
          const isSelected = days.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => toggleDay(day)}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <Text
                variant={isSelected ? 'smallStrong' : 'small'}
                color={isSelected ? 'onPrimary' : 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScales.grid}
                adjustsFontSizeToFit
              >
                {DAY_LABELS[day]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
};

const useStyles = createStyles((colors) => ({
  week: {
    flexDirection: 'row',
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.divider,
  },
  day: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
