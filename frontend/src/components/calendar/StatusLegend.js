import { DAY_STATUSES } from '@chalklane/common/attendance/dayStatuses';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { Icon, Row, Text } from '../ui';

/** Names and counts each key of DAY_STATUSES that occurs in `statuses`. */
export const StatusLegend = ({ statuses }) => (
  <Row wrap justify="center" style={styles.legend}>
    {Object.entries(DAY_STATUSES)
      .filter(([status, { icon }]) => icon && statuses.includes(status))
      .map(([status, { icon, tone, label }]) => (
        <Row key={status} gap="xs">
          <Icon name={icon} size={14} color={tone} />
          <Text variant="caption" color="muted">
            {`${label} ${statuses.filter((other) => other === status).length}`}
          </Text>
        </Row>
      ))}
  </Row>
);

const styles = StyleSheet.create({ legend: { columnGap: spacing.md, rowGap: spacing.xs } });
