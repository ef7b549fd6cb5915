import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { FAB_CLEARANCE } from '../ui';
import { KeyboardScrollView } from './KeyboardScrollView';
import { useRefreshControl } from './useRefreshControl';

/** A screen's padded, scrolling content. Pulling down refetches `query`, if one is given. */
export const ScrollBody = ({ query, gap = 'lg', hasFab, ...props }) => (
  <KeyboardScrollView
    refreshControl={useRefreshControl(query)}
    contentContainerStyle={[styles.content, { gap: spacing[gap] }, hasFab && styles.aboveFab]}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  aboveFab: { paddingBottom: FAB_CLEARANCE },
});
