import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '../../styles/theme';
import { Column } from '../ui';
import { ConnectionBar } from './ConnectionBar';
import { Header } from './Header';

/**
 * The frame of every screen: header, connection bar, content and a fixed `footer` for the main
 * action, clear of the system bars and the keyboard. Its content is a ScrollBody or a List.
 * `headerProps` are `title`, `subtitle`, `titleControl`, `actions` and `onBack`.
 */
export const Screen = ({ footer, children, ...headerProps }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTabRoot = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTabRoot ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <Header isTabRoot={isTabRoot} {...headerProps} />
      <ConnectionBar />
      <Column fill>{children}</Column>
      {footer && <View style={styles.footer}>{footer}</View>}
      <View style={[footer && styles.footerInset, { height: bottomInset }]} />
    </KeyboardAvoidingView>
  );
};

/** Gives fixed content above a list, such as a SearchBar, the screen's side margins. */
export const Toolbar = ({ children }) => <View style={useStyles().toolbar}>{children}</View>;

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  footerInset: { backgroundColor: colors.card },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
