import { View } from 'react-native';
import { createStyles, radius, useColors } from '../../styles/theme';

/** `label` is for screen readers; show the figure as text beside the bar. */
export const ProgressBar = ({ percent, label, tone = 'primary' }) => {
  const styles = useStyles();
  const backgroundColor = useColors()[tone];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
};

const useStyles = createStyles((colors) => ({
  track: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.round },
}));
