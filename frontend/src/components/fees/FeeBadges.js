import { getDateAtOffset } from '@chalklane/common/dates';
import { describeFeeStatus } from '@chalklane/common/fees/format';
import { useFeeSyncStatus } from '../../hooks/fees';
import { Badge, Row } from '../ui';

const STATUS_BADGES = {
  due: { tone: 'warning', icon: 'time-outline' },
  overdue: { tone: 'danger', icon: 'alert-circle-outline' },
  paid: { tone: 'success', icon: 'checkmark-circle-outline' },
  waived: { tone: 'muted', icon: 'gift-outline' },
};

const SYNC_BADGES = {
  queued: { tone: 'muted', icon: 'sync-outline', label: 'Waiting to send' },
  failed: { tone: 'danger', icon: 'alert-circle', label: 'Needs attention' },
};

/** A record's status, and whether a change to it is still in the outbox. */
export const FeeBadges = ({ fee, ...rowProps }) => {
  const syncBadge = SYNC_BADGES[useFeeSyncStatus(fee.id)];
  const label = describeFeeStatus(fee, getDateAtOffset(fee.utcOffsetMinutes));
  return (
    <Row wrap gap="xs" {...rowProps}>
      <Badge label={label} {...STATUS_BADGES[fee.status]} />
      {fee.balance > 0 && fee.paidAmount > 0 && <Badge tone="success" label="Part paid" />}
      {syncBadge && <Badge {...syncBadge} />}
    </Row>
  );
};
