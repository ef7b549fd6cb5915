import { DAY_STATUSES } from '@chalklane/common/attendance/dayStatuses';
import { describeMarkChange } from '@chalklane/common/attendance/markChanges';
import { formatDate, formatTimeAgo } from '@chalklane/common/dates';
import { QueryView, Toolbar } from '../../../components/layout';
import { Sheet } from '../../../components/modals/Sheet';
import { EmptyState, ListRow, Notice, Text } from '../../../components/ui';
import { useRegisterSyncStatus } from '../../../hooks/attendance';
import { useRegisterChanges } from '../../../hooks/attendanceReports';

const CLEARED = { tone: 'muted', icon: 'remove' };

const ChangeRow = ({ change }) => {
  const { icon, tone } = DAY_STATUSES[change.mark] ?? CLEARED;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={change.studentName}
      subtitle={describeMarkChange(change)}
      trailing={
        <Text variant="caption" color="muted">
          {formatTimeAgo(change.changedAt)}
        </Text>
      }
    />
  );
};

export const HistorySheet = ({ batch: { batchId }, date, onClose }) => {
  const query = useRegisterChanges(batchId, date);
  const isSynced = useRegisterSyncStatus(batchId, date) === 'synced';
  return (
    <Sheet title={`History of ${formatDate(date)}`} isPadded={false} onClose={onClose}>
      {!isSynced && (
        <Toolbar>
          <Notice
            tone="warning"
            message="Changes still on this phone appear here once they are sent."
          />
        </Toolbar>
      )}
      <QueryView query={query}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((change, index) => <ChangeRow key={items.length - index} change={change} />)
          ) : (
            <EmptyState
              icon="time-outline"
              title="No corrections"
              message="When you change a saved mark, its earlier value is kept here."
            />
          )
        }
      </QueryView>
    </Sheet>
  );
};
