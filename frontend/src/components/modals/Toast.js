import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  createStyles,
  getShadow,
  HEADER_HEIGHT,
  radius,
  spacing,
  TOUCH_TARGET,
} from '../../styles/theme';
import { Icon, Row, Text } from '../ui';

const KIND_ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
};

/** Shown through `useToast`. It sits under the header, where the keyboard cannot cover it. */
export const Toast = ({ message, kind }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Offline, it also clears the connection bar, which shows that the saved change is pending.
  const top = insets.top + HEADER_HEIGHT + (useIsOnline() ? 0 : TOUCH_TARGET + spacing.xs);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Row role="status" style={[styles.toast, { top }]}>
      <Icon name={KIND_ICONS[kind]} color="background" />
      <Text variant="smallStrong" color="background">
        {message}
      </Text>
    </Row>
  );
};

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    pointerEvents: 'none',
    ...getShadow(colors),
  },
}));
