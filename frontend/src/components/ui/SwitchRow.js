import { View } from 'react-native';
import { createStyles, radius, spacing, TOUCH_TARGET } from '../../styles/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A labelled switch whose whole row is the touch target and one element for screen readers. */
export const SwitchRow = ({ label, hint, value, onChange, style, ...props }) => {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
      {...props}
    >
      <Column fill>
        <Text variant="bodyStrong">{label}</Text>
        {Boolean(hint) && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )}
      </Column>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb}>
          {value && <Icon name="checkmark" size={16} color="primary" />}
        </View>
      </View>
    </Touchable>
  );
};

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: TOUCH_TARGET },
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.inputBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
