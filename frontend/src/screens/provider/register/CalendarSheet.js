import { getDayStatus } from '@chalklane/common/attendance/batchMonth';
import { getMonth } from '@chalklane/common/dates';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MonthCalendar } from '../../../components/calendar/MonthCalendar';
import { MonthSwitcher } from '../../../components/calendar/MonthSwitcher';
import { QueryView } from '../../../components/layout';
import { Sheet } from '../../../components/modals/Sheet';
import { Button, Column } from '../../../components/ui';
import { useBatchMonth } from '../../../hooks/attendance';

export const CalendarSheet = ({ batchId, date, onSelect, onClose }) => {
  const [month, setMonth] = useState(getMonth(date));
  const { query, today } = useBatchMonth(batchId, month);
  const selectDate = (selectedDate) => {
    onSelect(selectedDate);
    onClose();
  };
  return (
    <Sheet
      title="Choose a day"
      onClose={onClose}
      footer={
        date !== today && (
          <Button variant="secondary" title="Go to today" onPress={() => selectDate(today)} />
        )
      }
    >
      <Column style={styles.content}>
        <MonthSwitcher month={month} onChange={setMonth} />
        <QueryView query={query}>
          {(batchMonth) => (
            <MonthCalendar
              month={month}
              today={today}
              selectedDate={date}
              getStatus={(day) => getDayStatus(batchMonth, day, today)}
              onSelect={selectDate}
            />
          )}
        </QueryView>
      </Column>
    </Sheet>
  );
};

// The height of a six-week month keeps the arrows under the thumb from one month to the next.
const styles = StyleSheet.create({ content: { minHeight: 418 } });
