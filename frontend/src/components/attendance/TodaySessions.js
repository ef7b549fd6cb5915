import { formatTime } from '@chalklane/common/dates';
import { formatCount, joinCaption } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { useTodaySessions } from '../../hooks/attendance';
import { useBatchListingCaption } from '../../hooks/listingScope';
import { createStyles, radius, spacing } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { Badge, Column, ListRow, MaxFontScale, RowGroup, Section, Text } from '../ui';

const MAX_DASHBOARD_SESSIONS = 5;

const TAKEN_BADGES = {
  synced: { tone: 'success', icon: 'checkmark', label: 'Taken' },
  queued: { tone: 'warning', icon: 'sync-outline', label: 'Taken' },
  failed: { tone: 'danger', icon: 'alert-circle', label: 'Not sent' },
};

const describeSession = ({ counts, studentCount }) => {
  if (counts?.markedCount) return `${counts.attendedCount} of ${counts.markedCount} attended`;
  return studentCount > 0 ? formatCount(studentCount, 'student') : 'No students yet';
};

const StartTime = ({ time }) => {
  const [clockTime, period] = formatTime(time).split(' ');
  return (
    <Column align="center" style={useStyles().time}>
      <Text variant="smallStrong">{clockTime}</Text>
      <Text variant="caption" color="muted">
        {period}
      </Text>
    </Column>
  );
};

const SessionStatus = ({ session }) => {
  const styles = useStyles();
  if (session.isTaken) return <Badge {...TAKEN_BADGES[session.syncStatus]} />;
  if (session.studentCount === 0) return null;
  return (
    <Column style={styles.takeLabel}>
      <Text variant="smallStrong" color="onPrimary">
        Take
      </Text>
    </Column>
  );
};

/** A card of classes from `useTodaySessions`. Each row opens its register. */
export const SessionList = ({ sessions }) => {
  const navigation = useNavigation();
  const getListingCaption = useBatchListingCaption();
  return (
    <MaxFontScale value={maxFontScales.compact}>
      <RowGroup>
        {sessions.length === 0 && (
          <ListRow icon="cafe-outline" tone="muted" title="No classes today" />
        )}
        {sessions.map((session) => (
          <ListRow
            key={session.batchId}
            leading={<StartTime time={session.start} />}
            title={session.batchName}
            subtitle={joinCaption([getListingCaption(session.batchId), describeSession(session)])}
            trailing={<SessionStatus session={session} />}
            onPress={() => navigation.push('Attendance', { batchId: session.batchId })}
          />
        ))}
      </RowGroup>
    </MaxFontScale>
  );
};

/** Keeps the order of `sessions`, and drops taken classes before those still to take. */
const limitSessions = (sessions) => {
  const keptSessions = [
    ...sessions.filter(({ isTaken }) => !isTaken),
    ...sessions.filter(({ isTaken }) => isTaken),
  ].slice(0, MAX_DASHBOARD_SESSIONS);
  return sessions.filter((session) => keptSessions.includes(session));
};

/** The Dashboard's section, with its heading. `sessions` is the server's `todaySessions`. */
export const TodaySessions = ({ sessions: serverSessions }) => {
  const navigation = useNavigation();
  const sessions = useTodaySessions(serverSessions);
  const hasMore = sessions.length > MAX_DASHBOARD_SESSIONS;
  return (
    <Section
      title="Today’s classes"
      action={{
        title: hasMore ? `See all ${sessions.length}` : 'All registers',
        onPress: () => navigation.navigate('Attendance'),
      }}
    >
      <SessionList sessions={limitSessions(sessions)} />
    </Section>
  );
};

const useStyles = createStyles((colors) => ({
  time: {
    minWidth: 52,
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.mutedTint,
  },
  takeLabel: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primary,
  },
}));
