import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, spacing, TOUCH_TARGET, useColors } from '../../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  outline: { background: 'card', foreground: 'text', border: 'inputBorder' },
  text: { foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  dangerText: { foreground: 'danger' },
};

/** `size` is "medium" or "small". `fill` shares a Row's width with its siblings. */
export const Button = ({
  title,
  icon,
  variant = 'primary',
  size = 'medium',
  loading,
  disabled,
  fill,
  style,
  ...props
}) => {
  const colors = useColors();
  const { background, foreground, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        fill && styles.fill,
        style,
      ]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !loading && (
        <Icon name={icon} size={size === 'small' ? 18 : 20} color={foreground} />
      )}
      <Text
        variant={size === 'small' ? 'smallStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
      >
        {title}
      </Text>
    </Touchable>
  );
};

/** `label` is what screen readers announce. */
export const IconButton = ({ icon, label, color = 'text', children, style, ...props }) => (
  <Touchable aria-label={label} style={[styles.iconButton, style]} {...props}>
    <Icon name={icon} size={24} color={color} />
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  medium: { minHeight: 50, paddingHorizontal: spacing.lg },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md },
  fill: { flex: 1 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
