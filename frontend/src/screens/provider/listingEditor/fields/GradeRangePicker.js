import { GRADES } from '@chalklane/common/catalogue';
import { formatGrades } from '@chalklane/common/listings/format';
import { toggleGrade } from '@chalklane/common/listings/offerings';
import { View } from 'react-native';
import { Field } from '../../../../components/forms';
import { Text, Touchable } from '../../../../components/ui';
import { createStyles, radius, spacing, TOUCH_TARGET } from '../../../../styles/theme';

/** `range` and the argument of `onChange` are `{gradeFrom, gradeTo}`. */
export const GradeRangePicker = ({ range, onChange }) => {
  const styles = useStyles();
  const { gradeFrom, gradeTo } = range;
  return (
    <Field
      label="Classes"
      counter={gradeFrom ? formatGrades(gradeFrom, gradeTo) : 'Tap the first and the last'}
    >
      <View role="group" aria-label="Classes" style={styles.grid}>
        {GRADES.map((grade) => {
          const isSelected = gradeFrom !== null && grade >= gradeFrom && grade <= gradeTo;
          return (
            <Touchable
              key={grade}
              role="checkbox"
              aria-label={formatGrades(grade)}
              aria-checked={isSelected}
              onPress={() => onChange(toggleGrade(range, grade))}
              style={styles.target}
            >
              <View style={[styles.cell, isSelected && styles.selectedCell]}>
                <Text
                  variant={isSelected ? 'smallStrong' : 'small'}
                  color={isSelected ? 'onPrimary' : 'text'}
                >
                  {grade}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
};

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  target: { width: '16.66%', minHeight: TOUCH_TARGET, padding: 3 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selectedCell: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
