import { DAY_STATUSES } from '@chalklane/common/attendance/dayStatuses';
import { formatDate, getMonthRange } from '@chalklane/common/dates';
import { joinCaption } from '@chalklane/common/text';
import { CalendarEntryRow } from '../../../components/attendance/CalendarEntryRow';
import { ListRow, RowGroup } from '../../../components/ui';

const NoteRow = ({ date, mark, note }) => {
  const { label, icon, tone } = DAY_STATUSES[mark];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={label}
      subtitle={joinCaption([formatDate(date), note])}
    />
  );
};

/** Lists the month's calendar entries and noted marks of one enrolment, by date. */
export const MonthDetails = ({ batchMonth, canRemoveLeave }) => {
  const [{ marks, notes }] = batchMonth.enrolments;
  const range = getMonthRange(batchMonth.month);
  const items = [
    ...batchMonth.calendarEntries
      .filter(({ from, to }) => from <= range.to && to >= range.from)
      .map((entry) => ({ date: entry.from, entry })),
    ...Object.entries(notes).map(([date, note]) => ({ date, note })),
  ].sort((first, second) => first.date.localeCompare(second.date));
  if (items.length === 0) return null;
  return (
    <RowGroup>
      {items.map(({ date, entry, note }) =>
        entry ? (
          <CalendarEntryRow
            key={entry.id}
            entry={entry}
            isRemovable={canRemoveLeave && entry.kind === 'leave'}
          />
        ) : (
          <NoteRow key={date} date={date} mark={marks[date]} note={note} />
        ),
      )}
    </RowGroup>
  );
};
