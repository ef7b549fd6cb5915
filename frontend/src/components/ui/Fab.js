import { createStyles, getShadow, radius, spacing } from '../../styles/theme';
import { IconButton } from './Button';

const FAB_SIZE = 56;

/** The bottom padding that keeps scrolled content clear of the Fab. */
export const FAB_CLEARANCE = FAB_SIZE + 2 * spacing.lg;

/** The round add button. Render it as the last child of a Screen. */
export const Fab = ({ icon = 'add', ...props }) => {
  const styles = useStyles();
  return <IconButton icon={icon} color="onPrimary" style={styles.fab} {...props} />;
};

const useStyles = createStyles((colors) => ({
  fab: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: FAB_SIZE,
    height: FAB_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    ...getShadow(colors),
  },
}));
