import { formatDateWithYear } from '@chalklane/common/dates';
import { formatPhone } from '@chalklane/common/phone';
import { joinCaption } from '@chalklane/common/text';
import { StyleSheet } from 'react-native';
import { Badge, Card, Row, Text } from '../../../components/ui';
import { spacing } from '../../../styles/theme';

const OUTCOME_BADGES = {
  new: { label: 'New', tone: 'success', icon: 'add' },
  existing: { label: 'Your student', tone: 'success', icon: 'add' },
  enrolled: { label: 'Already in', tone: 'muted', icon: 'checkmark' },
  left: { label: 'Has left', tone: 'muted' },
  duplicate: { label: 'Repeated', tone: 'muted' },
  skipped: { label: 'Skipped', tone: 'muted' },
  full: { label: 'No seat', tone: 'warning' },
  invalid: { label: 'Can’t add', tone: 'danger', icon: 'alert-circle-outline' },
};

export const needsAttention = (row) => row.message !== null;

export const ImportRow = ({ row, defaultJoinedAt }) => {
  const { line, outcome, studentName, studentPhone, joinedAt, message } = row;
  const hasOwnDate = joinedAt && joinedAt !== defaultJoinedAt;
  return (
    <Card gap="xs" style={styles.card}>
      <Row justify="space-between">
        <Text variant="bodyStrong" color={studentName ? 'text' : 'muted'} numberOfLines={2}>
          {studentName || 'No name'}
        </Text>
        <Badge {...OUTCOME_BADGES[outcome]} />
      </Row>
      <Text variant="small" color="muted">
        {joinCaption([
          `Line ${line}`,
          studentPhone && formatPhone(studentPhone),
          hasOwnDate && formatDateWithYear(joinedAt),
        ])}
      </Text>
      {message && (
        <Text variant="small" color={outcome === 'invalid' ? 'danger' : 'warning'}>
          {message}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });
