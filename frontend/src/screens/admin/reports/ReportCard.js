import { formatTimeAgo } from '@chalklane/common/dates';
import { REPORT_REASONS, REPORT_TARGETS } from '@chalklane/common/moderation';
import { View } from 'react-native';
import { Badge, Button, Card, Column, Row, Text } from '../../../components/ui';
import { createStyles, radius, spacing } from '../../../styles/theme';
import { RESOLUTIONS } from './resolutions';

const describeSource = ({ reporterName, note }) => {
  if (!reporterName) return 'Flagged by the word filter. Real names can trip it.';
  return note ? `Reported by ${reporterName}: “${note}”` : `Reported by ${reporterName}`;
};

export const ReportCard = ({ report, onDismiss, onTakeAction }) => {
  const styles = useStyles();
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Badge tone="danger" icon="flag" label={REPORT_REASONS[report.reason]} />
        <Text variant="caption" color="muted">
          {formatTimeAgo(report.resolvedAt ?? report.createdAt)}
        </Text>
      </Row>
      <Column gap="sm">
        <Text variant="bodyStrong">
          {REPORT_TARGETS[report.targetType].label} by {report.authorName}
        </Text>
        <View style={styles.excerpt}>
          <Text variant="small">{report.excerpt || 'Stars only, with no text.'}</Text>
        </View>
        <Text variant="small" color="muted">
          {describeSource(report)}
        </Text>
      </Column>
      {report.resolution ? (
        <Row>
          <Badge tone="muted" icon="checkmark" label={RESOLUTIONS[report.resolution].result} />
        </Row>
      ) : (
        <Row>
          <Button fill size="small" variant="outline" title="Dismiss" onPress={onDismiss} />
          <Button
            fill
            size="small"
            variant="secondary"
            title="Take action"
            onPress={onTakeAction}
          />
        </Row>
      )}
    </Card>
  );
};

const useStyles = createStyles((colors) => ({
  excerpt: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.mutedTint },
}));
