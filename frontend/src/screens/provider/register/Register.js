import { listRegisterRows } from '@chalklane/common/attendance/batchMonth';
import { getDayPlan } from '@chalklane/common/attendance/schedule';
import { formatDate, formatTimeRange, getMonth } from '@chalklane/common/dates';
import { joinCaption } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { QueryView, Screen } from '../../../components/layout';
import { IconButton } from '../../../components/ui';
import { useBatchMonth } from '../../../hooks/attendance';
import { useListingCaption } from '../../../hooks/listingScope';
import { CalendarSheet } from './CalendarSheet';
import { ClosedDay } from './ClosedDay';
import { DateStrip } from './DateStrip';
import { RegisterFooter } from './RegisterFooter';
import { RegisterMenu } from './RegisterMenu';
import { RegisterNotices } from './RegisterNotices';
import { Roster } from './Roster';
import { useRegisterDrafts } from './useRegisterDrafts';

const NO_CHANGES = {};

const getDayCaption = ({ times, entry }, isEditable) => {
  const isExtraClass = entry ? entry.kind === 'extra' : !times && isEditable;
  return joinCaption([
    isExtraClass && 'Extra class',
    entry?.kind === 'holiday' && 'Holiday',
    entry?.kind === 'cancellation' && 'Cancelled',
    times && formatTimeRange(times.start, times.end),
  ]);
};

/** `batch` is the current BatchMonth. Without `selectedDate`, it stays on the day that it opened. */
export const Register = ({ batch, today, selectedDate }) => {
  const { batchId } = batch;
  const navigation = useNavigation();
  const getListingCaption = useListingCaption();
  const [openedOn] = useState(today);
  const date = selectedDate ?? openedOn;
  const setDate = useCallback((nextDate) => navigation.setParams({ date: nextDate }), [navigation]);
  const [unscheduledClassDate, setUnscheduledClassDate] = useState(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { drafts, isLoaded, changeRows, removeChanges } = useRegisterDrafts(batchId);
  const { query } = useBatchMonth(batchId, getMonth(date));
  const batchMonth = query.data;

  const rows = useMemo(
    () => (batchMonth ? listRegisterRows(batchMonth, date) : []),
    [batchMonth, date],
  );
  const changeDayRows = useCallback(
    (changedRows, values) => changeRows(date, changedRows, values),
    [changeRows, date],
  );

  const draft = drafts[date] ?? NO_CHANGES;
  const plan = batchMonth && getDayPlan(batchMonth, date);
  const hasMarks = rows.some(({ enrolmentId, mark }) => mark || draft[enrolmentId]);
  const hasClass = Boolean(plan?.times) || hasMarks || unscheduledClassDate === date;
  const isEditable = hasClass && date <= today && rows.length > 0;

  if (!isLoaded) return <Screen title={batch.batchName} />;
  return (
    <Screen
      title={batch.batchName}
      subtitle={joinCaption([
        date === today ? 'Today' : formatDate(date),
        getListingCaption(batch.listingId),
        plan && getDayCaption(plan, isEditable),
      ])}
      actions={
        <>
          <IconButton
            icon="calendar-outline"
            label="Choose a day"
            onPress={() => setIsCalendarOpen(true)}
          />
          <RegisterMenu batch={batch} date={date} today={today} plan={plan} />
        </>
      }
      footer={
        isEditable && (
          <RegisterFooter
            batchMonth={batchMonth}
            date={date}
            rows={rows}
            draft={draft}
            onChange={changeDayRows}
            onSaved={() => removeChanges(date, draft)}
          />
        )
      }
    >
      <DateStrip batchId={batchId} date={date} today={today} onSelect={setDate} />
      <RegisterNotices
        batchId={batchId}
        date={date}
        unsavedDate={Object.keys(drafts).find((draftDate) => draftDate !== date)}
        onSelectDate={setDate}
      />
      <QueryView query={query}>
        {() =>
          isEditable ? (
            <Roster key={date} query={query} rows={rows} draft={draft} onChange={changeDayRows} />
          ) : (
            <ClosedDay
              batchMonth={batchMonth}
              date={date}
              today={today}
              hasStudents={rows.length > 0}
              onTakeAttendance={() => setUnscheduledClassDate(date)}
            />
          )
        }
      </QueryView>
      {isCalendarOpen && (
        <CalendarSheet
          batchId={batchId}
          date={date}
          onSelect={setDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Screen>
  );
};
