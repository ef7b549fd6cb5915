import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../../styles/theme';

/** A decorative Ionicon, hidden from screen readers. */
export const Icon = ({ name, size = 20, color = 'muted', style }) => {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
};

/** A circle in the tint of `tone`, which is a palette key that has a tint. */
export const TintedCircle = ({ tone, size, children }) => {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>{children}</View>
  );
};

export const IconCircle = ({ name, tone = 'primary', size = 40 }) => (
  <TintedCircle tone={tone} size={size}>
    <Icon name={name} size={size / 2} color={tone} />
  </TintedCircle>
);

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
});
