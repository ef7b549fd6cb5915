import { listMonthDates } from '@chalklane/common/attendance/batchMonth';
import { DAY_LABELS, DAYS_FROM_MONDAY } from '@chalklane/common/dates';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { spacing } from '../../styles/theme';
import { Column, Row, Text } from '../ui';
import { DayCell } from './DayCell';
import { StatusLegend } from './StatusLegend';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const WeekdayHeader = () => (
  <Row aria-hidden gap={null} style={styles.weekdays}>
    {DAYS_FROM_MONDAY.map((day) => (
      <Column key={day} fill align="center">
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
          {DAY_LABELS[day]}
        </Text>
      </Column>
    ))}
  </Row>
);

const CalendarDay = ({ marking }) => <DayCell {...marking} />;

/** A month of DayCells and their legend. `getStatus(date)` returns a key of DAY_STATUSES. */
export const MonthCalendar = ({ month, today, selectedDate, getStatus, onSelect }) => {
  const days = listMonthDates(month).map((date) => ({
    date,
    status: getStatus(date),
    isToday: date === today,
    isSelected: date === selectedDate,
    onSelect,
  }));
  return (
    <Column gap="md">
      <Calendar
        key={month}
        initialDate={days[0].date}
        firstDay={DAYS_FROM_MONDAY[0]}
        hideExtraDays
        markedDates={Object.fromEntries(days.map((day) => [day.date, day]))}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
      <StatusLegend statuses={days.map(({ status }) => status)} />
    </Column>
  );
};

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { paddingBottom: spacing.xs },
});
