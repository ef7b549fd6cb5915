import { Pressable, StyleSheet } from 'react-native';

/** The base of everything that can be tapped: a button by default, dimmed while pressed. */
export const Touchable = ({ role = 'button', disabled, style, ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
