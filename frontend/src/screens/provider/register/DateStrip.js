import { getDayStatus } from '@chalklane/common/attendance/batchMonth';
import {
  countDaysBetween,
  DAY_LABELS,
  getDayOfWeek,
  getMonth,
  listDates,
  shiftDate,
} from '@chalklane/common/dates';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { DayCell } from '../../../components/calendar/DayCell';
import { Column, Row } from '../../../components/ui';
import { useBatchMonth } from '../../../hooks/attendance';
import { spacing } from '../../../styles/theme';

const DAY_COUNT = 7;
const DAYS_BEFORE_TODAY = 5;

/** The strip shows fixed blocks of days, so that selecting one of them does not move the others. */
const listStripDates = (date, today) => {
  const origin = shiftDate(today, -DAYS_BEFORE_TODAY);
  const blockIndex = Math.floor(countDaysBetween(origin, date) / DAY_COUNT);
  const firstDate = shiftDate(origin, blockIndex * DAY_COUNT);
  return listDates(firstDate, shiftDate(firstDate, DAY_COUNT - 1));
};

export const DateStrip = memo(function DateStrip({ batchId, date: selectedDate, today, onSelect }) {
  const dates = listStripDates(selectedDate, today);
  const batchMonths = [
    useBatchMonth(batchId, getMonth(dates[0])).query.data,
    useBatchMonth(batchId, getMonth(dates.at(-1))).query.data,
  ];
  const getStatus = (date) => {
    const batchMonth = batchMonths.find((candidate) => candidate?.month === getMonth(date));
    return batchMonth ? getDayStatus(batchMonth, date, today) : 'none';
  };
  return (
    <Row gap={null} style={styles.strip}>
      {dates.map((date) => (
        <Column key={date} fill>
          <DayCell
            date={date}
            heading={DAY_LABELS[getDayOfWeek(date)]}
            status={getStatus(date)}
            isToday={date === today}
            isSelected={date === selectedDate}
            onSelect={onSelect}
          />
        </Column>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
