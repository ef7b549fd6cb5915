import { useNavigation, useRoute } from '@react-navigation/native';
import { useOutboxEntries } from '../../context/OutboxContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles, spacing } from '../../styles/theme';
import { Chip, Icon, Row, Text } from '../ui';

const getChipLabel = (entries) => {
  const failedCount = entries.filter((entry) => entry.failure).length;
  if (failedCount === 0) return `${entries.length} pending sync`;
  return `${failedCount} ${failedCount === 1 ? 'needs' : 'need'} attention`;
};

/** Shows that the API is unreachable, and the "pending sync" chip while the outbox holds entries. */
export const ConnectionBar = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const route = useRoute();
  const isOnline = useIsOnline();
  const entries = useOutboxEntries();
  const hasChip = entries.length > 0 && route.name !== 'PendingChanges';
  if (isOnline && !hasChip) return null;

  return (
    <Row wrap justify="space-between" style={styles.bar}>
      <Row>
        <Icon
          name={isOnline ? 'phone-portrait-outline' : 'cloud-offline-outline'}
          size={16}
          color="warning"
        />
        <Text variant="smallStrong" color="warning">
          {isOnline ? 'On this phone' : 'Offline'}
        </Text>
      </Row>
      {hasChip && (
        <Chip
          icon="sync-outline"
          label={getChipLabel(entries)}
          onPress={() => navigation.navigate('PendingChanges')}
        />
      )}
    </Row>
  );
};

const useStyles = createStyles((colors) => ({
  bar: {
    minHeight: 32,
    alignContent: 'center',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.warningTint,
  },
}));
