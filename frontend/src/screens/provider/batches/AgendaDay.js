import { DAY_LABELS, formatTimeRange, getDayOfWeek } from '@chalklane/common/dates';
import { formatCount, joinCaption } from '@chalklane/common/text';
import { Badge, Card, Column, Row, Text, Touchable } from '../../../components/ui';
import { createStyles, radius, spacing } from '../../../styles/theme';

const ENTRY_BADGES = {
  holiday: { label: 'Holiday', tone: 'warning' },
  cancellation: { label: 'Cancelled', tone: 'danger' },
  extra: { label: 'Extra class' },
};

const SessionRow = ({ session: { batch, start, end, entryKind }, caption, onPress }) => (
  <Touchable onPress={onPress}>
    <Row wrap gap="xs" justify="space-between">
      <Text variant="smallStrong" color={!entryKind || entryKind === 'extra' ? 'primary' : 'muted'}>
        {formatTimeRange(start, end)}
      </Text>
      {entryKind && <Badge {...ENTRY_BADGES[entryKind]} />}
    </Row>
    <Text variant="bodyStrong">{batch.name}</Text>
    <Text variant="caption" color="muted">
      {joinCaption([formatCount(batch.activeCount, 'student'), caption])}
    </Text>
  </Touchable>
);

export const AgendaDay = ({ day: { date, isToday, sessions }, describeBatch, onOpenBatch }) => {
  const styles = useStyles();
  return (
    <Card>
      <Row gap="lg" align={sessions.length > 0 ? 'flex-start' : 'center'}>
        <Column align="center" style={[styles.date, isToday && styles.today]}>
          <Text variant="captionStrong" color={isToday ? 'onPrimary' : 'muted'}>
            {isToday ? 'Today' : DAY_LABELS[getDayOfWeek(date)]}
          </Text>
          <Text variant="heading" color={isToday ? 'onPrimary' : 'text'}>
            {Number(date.slice(-2))}
          </Text>
        </Column>
        <Column fill gap="md">
          {sessions.length === 0 && (
            <Text variant="small" color="muted">
              No classes
            </Text>
          )}
          {sessions.map((session) => (
            <SessionRow
              key={session.batch.id}
              session={session}
              caption={describeBatch(session.batch)}
              onPress={() => onOpenBatch(session.batch)}
            />
          ))}
        </Column>
      </Row>
    </Card>
  );
};

const useStyles = createStyles((colors) => ({
  date: {
    minWidth: 56,
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.mutedTint,
  },
  today: { backgroundColor: colors.primary },
}));
