import { sumProperty } from '@chalklane/common/fees/record';
import { formatCount } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, IconCircle, Row, Text } from '../../../components/ui';
import { useTodaySessions } from '../../../hooks/attendance';
import { spacing } from '../../../styles/theme';
import { maxFontScales } from '../../../styles/typography';

// Three tiles share one row at 320 points, so their text cannot grow as far as other text.

const CountTile = ({ icon, tone, count, singular, plural, onPress }) => (
  <Card
    gap="xs"
    aria-label={formatCount(count, singular, plural)}
    onPress={onPress}
    style={styles.tile}
  >
    <Row wrap gap="xs" justify="space-between">
      <Text variant="title" maxFontSizeMultiplier={maxFontScales.compact}>
        {count.toLocaleString('en-IN')}
      </Text>
      <IconCircle name={icon} tone={count > 0 ? tone : 'muted'} size={32} />
    </Row>
    <Text variant="caption" color="muted" maxFontSizeMultiplier={maxFontScales.compact}>
      {count === 1 ? singular : plural}
    </Text>
  </Card>
);

/** New leads, today's sessions and overdue fees. Each tile opens its filtered list. */
export const CountTiles = ({ dashboard }) => {
  const navigation = useNavigation();
  const sessions = useTodaySessions(dashboard.todaySessions);
  return (
    <Row align="stretch">
      <CountTile
        icon="chatbubbles-outline"
        tone="tuition"
        count={dashboard.newLeadCount}
        singular="new lead"
        plural="new leads"
        onPress={() => navigation.navigate('Leads', { status: 'new' })}
      />
      <CountTile
        icon="today-outline"
        tone="primary"
        count={sessions.length}
        singular="class today"
        plural="classes today"
        onPress={() => navigation.navigate('Attendance')}
      />
      <CountTile
        icon="wallet-outline"
        tone="danger"
        count={sumProperty(dashboard.feeTotals, 'overdueCount')}
        singular="overdue fee"
        plural="overdue fees"
        onPress={() => navigation.navigate('Fees', { status: 'overdue' })}
      />
    </Row>
  );
};

const styles = StyleSheet.create({ tile: { flex: 1, padding: spacing.md } });
