import { View } from 'react-native';
import { createStyles, radius, useColors } from '../../styles/theme';

/** Without a `label` it is hidden from screen readers, which read the figure in the text beside it. */
export const ProgressBar = ({ percent, label, tone = 'primary' }) => {
  const styles = useStyles();
  const backgroundColor = useColors()[tone];
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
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
