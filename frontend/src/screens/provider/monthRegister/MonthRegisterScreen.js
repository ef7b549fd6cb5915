import {
  getDayStatus,
  listEnrolmentsInRange,
  listMonthDates,
} from '@chalklane/common/attendance/batchMonth';
import { countMarks, getAttendancePercent } from '@chalklane/common/attendance/marks';
import { formatMonth, getDayOfWeek, getMonth, getMonthRange } from '@chalklane/common/dates';
import { monthSchema } from '@chalklane/common/schemas/fields';
import { formatCount, joinCaption } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MonthSwitcher } from '../../../components/calendar/MonthSwitcher';
import { QueryView, Screen, Toolbar } from '../../../components/layout';
import { Button, EmptyState, Row, Text } from '../../../components/ui';
import { useBatchMonth, useShareRegister } from '../../../hooks/attendance';
import { MonthGrid } from './MonthGrid';

const ShareButton = ({ batchMonth, extension, ...buttonProps }) => {
  const { shareRegister, isPending } = useShareRegister();
  return (
    <Button
      fill
      loading={isPending}
      onPress={() => shareRegister(batchMonth, extension)}
      {...buttonProps}
    />
  );
};

const describeMonth = (enrolments, days) => {
  const countDays = (status) => days.filter((day) => day.status === status).length;
  const percent = getAttendancePercent(
    countMarks(enrolments.flatMap(({ marks }) => Object.values(marks))),
  );
  return joinCaption([
    percent === null ? 'No attendance yet' : `${percent}% attended`,
    percent !== null && formatCount(countDays('taken'), 'class', 'classes'),
    countDays('missed') > 0 && `${countDays('missed')} not taken`,
  ]);
};

const MonthContent = ({ batchMonth, today }) => {
  const navigation = useNavigation();
  const { batchId, month } = batchMonth;
  const enrolments = listEnrolmentsInRange(batchMonth, getMonthRange(month));
  const days = listMonthDates(month)
    .map((date) => ({ date, status: getDayStatus(batchMonth, date, today) }))
    .filter(({ date, status }) => status === 'taken' || (date <= today && status !== 'none'))
    .filter(
      ({ date, status }) => status !== 'holiday' || batchMonth.days.includes(getDayOfWeek(date)),
    );
  if (enrolments.length === 0 || days.length === 0) {
    return (
      <EmptyState
        icon="grid-outline"
        title={`No classes in ${formatMonth(month)}`}
        message="Each register that you take becomes a column here."
        action={{
          title: 'Take attendance',
          onPress: () => navigation.navigate('Attendance', { batchId }, { pop: true }),
        }}
      />
    );
  }
  return (
    <>
      <Toolbar>
        <Text variant="small" color="muted" align="center">
          {describeMonth(enrolments, days)}
        </Text>
      </Toolbar>
      <MonthGrid
        key={month}
        batchMonth={batchMonth}
        enrolments={enrolments}
        days={days}
        today={today}
      />
    </>
  );
};

export const MonthRegisterScreen = ({ route }) => {
  const { batchId } = route.params;
  const [selectedMonth, setSelectedMonth] = useState(
    monthSchema.safeParse(route.params.month).data,
  );
  const batchName = useBatchMonth(batchId).query.data?.batchName;
  const { query, today } = useBatchMonth(batchId, selectedMonth);
  return (
    <Screen
      title="Month register"
      subtitle={batchName}
      footer={
        query.data?.enrolments.length > 0 && (
          <Row>
            <ShareButton
              batchMonth={query.data}
              extension="csv"
              title="Share CSV"
              variant="secondary"
            />
            <ShareButton batchMonth={query.data} extension="pdf" title="Share PDF" />
          </Row>
        )
      }
    >
      <MonthSwitcher
        month={selectedMonth ?? getMonth(today)}
        maximum={getMonth(today)}
        onChange={setSelectedMonth}
      />
      <QueryView query={query}>
        {(batchMonth) => <MonthContent batchMonth={batchMonth} today={today} />}
      </QueryView>
    </Screen>
  );
};
