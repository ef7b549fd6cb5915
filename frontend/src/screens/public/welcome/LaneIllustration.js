import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { IconCircle } from '../../../components/ui';
import { useColors } from '../../../styles/theme';

const WIDTH = 390;
const HEIGHT = 190;
const STOP_SIZE = 52;

const LANE_PATH =
  'M-10 160C20 160 30 150 52 132S90 58 124 58S160 128 196 128S232 44 268 44S306 112 338 112S380 84 400 76';

/** One stop for each category, at points of LANE_PATH. */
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
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path
          d={LANE_PATH}
          fill="none"
          stroke={colors.chalk}
          strokeOpacity={0.14}
          strokeWidth={30}
        />
        <Path
          d={LANE_PATH}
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
          style={[styles.stop, { left: `${(x / WIDTH) * 100}%`, top: `${(y / HEIGHT) * 100}%` }]}
        >
          <IconCircle name={icon} tone={tone} size={STOP_SIZE} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  canvas: { width: '100%', aspectRatio: WIDTH / HEIGHT },
  stop: { position: 'absolute', margin: -STOP_SIZE / 2 },
});
