import { DAY_STATUSES } from '@chalklane/common/attendance/dayStatuses';
import { formatDateRange } from '@chalklane/common/attendance/schedule';
import { formatTimeRange } from '@chalklane/common/dates';
import { joinCaption } from '@chalklane/common/text';
import { useRemoveCalendarEntry } from '../../hooks/classCalendar';
import { IconButton, ListRow } from '../ui';

const ENTRY_KINDS = {
  holiday: DAY_STATUSES.holiday,
  leave: DAY_STATUSES.leave,
  cancellation: { ...DAY_STATUSES.cancelled, label: 'Class cancelled' },
  extra: { label: 'Extra class', tone: 'primary', icon: 'add-circle-outline' },
};

const RemoveButton = ({ entry, title }) => {
  const removeEntry = useRemoveCalendarEntry();
  return (
    <IconButton
      icon="trash-outline"
      color="muted"
      label={`Remove: ${title}, ${formatDateRange(entry)}`}
      onPress={() => removeEntry(entry)}
    />
  );
};

/** A holiday, a leave, a cancellation or an extra class. */
export const CalendarEntryRow = ({ entry, isRemovable }) => {
  const { label, tone, icon } = ENTRY_KINDS[entry.kind];
  const isHoliday = entry.kind === 'holiday';
  const title = isHoliday ? entry.note : label;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={joinCaption([
        formatDateRange(entry),
        entry.start && formatTimeRange(entry.start, entry.end),
        !isHoliday && entry.note,
      ])}
      trailing={isRemovable && <RemoveButton entry={entry} title={title} />}
    />
  );
};
