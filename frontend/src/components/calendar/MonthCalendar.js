import { listMonthDates } from '@chalklane/common/attendance/batchMonth';
import { DAY_LABELS, DAYS_FROM_MONDAY, getDayOfWeek } from '@chalklane/common/dates';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { Column, Row, Text } from '../ui';
import { DayCell } from './DayCell';
import { StatusLegend } from './StatusLegend';

const WEEK_LENGTH = DAYS_FROM_MONDAY.length;

/** Lists the weeks of `month`, each as seven dates. A day of another month is undefined. */
const listWeeks = (month) => {
  const dates = listMonthDates(month);
  const firstColumn = DAYS_FROM_MONDAY.indexOf(getDayOfWeek(dates[0]));
  const weekCount = Math.ceil((firstColumn + dates.length) / WEEK_LENGTH);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    DAYS_FROM_MONDAY.map((_day, column) => dates[weekIndex * WEEK_LENGTH + column - firstColumn]),
  );
};

const WeekdayHeader = () => (
  <Row aria-hidden gap={null} style={styles.weekdays}>
    {DAYS_FROM_MONDAY.map((day) => (
      <Column key={day} fill align="center">
        <Text variant="caption" color="muted" maxFontSizeMultiplier={maxFontScales.grid}>
          {DAY_LABELS[day]}
        </Text>
      </Column>
    ))}
  </Row>
);

/** A month of DayCells and their legend. `getStatus(date)` returns a key of DAY_STATUSES. */
export const MonthCalendar = ({ month, today, selectedDate, getStatus, onSelect }) => (
  <Column gap="md">
    <View>
      <WeekdayHeader />
      {listWeeks(month).map((dates, weekIndex) => (
        <Row key={weekIndex} gap={null}>
          {dates.map((date, column) => (
            <Column key={column} fill>
              {date && (
                <DayCell
                  date={date}
                  status={getStatus(date)}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onSelect={onSelect}
                />
              )}
            </Column>
          ))}
        </Row>
      ))}
    </View>
    <StatusLegend statuses={listMonthDates(month).map((date) => getStatus(date))} />
  </Column>
);

const styles = StyleSheet.create({ weekdays: { paddingBottom: spacing.xs } });
