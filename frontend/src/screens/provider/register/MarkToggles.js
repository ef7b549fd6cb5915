import { DAY_STATUSES } from '@chalklane/common/attendance/dayStatuses';
import { MARKS } from '@chalklane/common/attendance/marks';
import { View } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import { createStyles, radius, useColors } from '../../../styles/theme';
import { maxFontScales } from '../../../styles/typography';

const TARGET_WIDTH = 48;
const TARGET_HEIGHT = 56;
const CIRCLE_SIZE = 40;

// `warning` is a text colour: as a fill it is a brown that is hard to tell from `danger`.
const SELECTED_COLORS = {
  present: { background: 'success', foreground: 'onPrimary' },
  absent: { background: 'danger', foreground: 'onPrimary' },
  late: { background: 'accent', foreground: 'onAccent' },
};

/** Present, absent and late for one student. Pressing the selected one calls `onChange(null)`. */
export const MarkToggles = ({ studentName, value, onChange }) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={studentName} style={styles.group}>
      {MARKS.map((mark) => {
        const { label, letter } = DAY_STATUSES[mark];
        const { background, foreground } = SELECTED_COLORS[mark];
        const isSelected = mark === value;
        const selectedStyle = { backgroundColor: colors[background], borderWidth: 0 };
        return (
          <Touchable
            key={mark}
            role="radio"
            aria-label={`${studentName}: ${label}`}
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(isSelected ? null : mark)}
          >
            <View style={[styles.circle, isSelected && selectedStyle]}>
              <Text
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? foreground : 'muted'}
                maxFontSizeMultiplier={maxFontScales.compact}
              >
                {letter}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles((colors) => ({
  group: { flexDirection: 'row' },
  target: {
    width: TARGET_WIDTH,
    height: TARGET_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
