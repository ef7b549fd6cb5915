import { PALETTES } from '@chalklane/common/brand';
import { StyleSheet, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';
import { radius } from '../../styles/theme';

// Cameras need dark modules on a light margin, so the code ignores dark mode.
const { card, text } = PALETTES.light;

/** `label` is what screen readers announce. */
export const QrCode = ({ value, label, size }) => (
  <View accessible role="img" aria-label={label} style={[styles.margin, { padding: size / 10 }]}>
    <QrCodeSvg value={value} size={size} color={text} backgroundColor={card} />
  </View>
);

const styles = StyleSheet.create({
  margin: { borderRadius: radius.control, backgroundColor: card },
});
