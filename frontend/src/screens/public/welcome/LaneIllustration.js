import { LANE } from '@chalklane/common/brand';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { IconCircle } from '../../../components/ui';
import { useColors } from '../../../styles/theme';

const STOP_SIZE = 52;

/** One stop for each category, at points of LANE.path. */
const STOPS = [
  { tone: 'tuition', icon: 'book', x: 52, y: 132 },
  { tone: 'hobby', icon: 'musical-notes', x: 124, y: 58 },
  { tone: 'fitness', icon: 'barbell', x: 196, y: 128 },
  { tone: 'language', icon: 'language', x: 268, y: 44 },
  { tone: 'preschool', icon: 'balloon', x: 338, y: 112 },
];

/** A lane drawn in chalk that passes the five kinds of class. */
export const LaneIllustration = () => {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${LANE.width} ${LANE.height}`}>
        <Path
          d={LANE.path}
          fill="none"
          stroke={colors.chalk}
          strokeOpacity={0.14}
          strokeWidth={30}
        />
        <Path
          d={LANE.path}
          fill="none"
          stroke={colors.chalk}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="7 9"
        />
      </Svg>
      {STOPS.map(({ tone, icon, x, y }) => (
        <View
          key={tone}
          style={[
            styles.stop,
            { left: `${(x / LANE.width) * 100}%`, top: `${(y / LANE.height) * 100}%` },
          ]}
        >
          <IconCircle name={icon} tone={tone} size={STOP_SIZE} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  canvas: { width: '100%', aspectRatio: LANE.width / LANE.height },
  stop: { position: 'absolute', margin: -STOP_SIZE / 2 },
});
