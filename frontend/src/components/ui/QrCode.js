import { PALETTES } from '@chalklane/common/brand';
import { create as createQrCode } from 'qrcode';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius } from '../../styles/theme';

// Cameras need dark modules on a light margin, so the code ignores dark mode.
const { card, text } = PALETTES.light;

/** react-native-qrcode-svg would do this, but adds a CSS parser of 0.4 MB to the bundle. */
const buildDrawing = (value) => {
  const { data, size } = createQrCode(value).modules;
  const squares = [...data].map((isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  return { viewBox: `0 0 ${size} ${size}`, path: squares.join('') };
};

/** `label` is what screen readers announce. */
export const QrCode = ({ value, label, size }) => {
  const { viewBox, path } = useMemo(() => buildDrawing(value), [value]);
  return (
    <View accessible role="img" aria-label={label} style={[styles.margin, { padding: size / 10 }]}>
      <Svg width={size} height={size} viewBox={viewBox}>
        <Path d={path} fill={text} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  margin: { borderRadius: radius.control, backgroundColor: card },
});
