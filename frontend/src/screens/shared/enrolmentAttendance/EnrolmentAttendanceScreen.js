import { getEnrolmentDayStatus } from '@chalklane/common/attendance/batchMonth';
import { describeSchedule } from '@chalklane/common/batches';
import { formatDateWithYear, getMonth } from '@chalklane/common/dates';
import { monthSchema } from '@chalklane/common/schemas/fields';
import { joinCaption } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AttendanceProgress } from '../../../components/attendance/AttendanceProgress';
import { MonthCalendar } from '../../../components/calendar/MonthCalendar';
import { MonthSwitcher } from '../../../components/calendar/MonthSwitcher';
import { QueryScreen, QueryView, Screen, ScrollBody } from '../../../components/layout';
import { Button, Card, IconButton, Text } from '../../../components/ui';
import { useAuth } from '../../../context/AuthContext';
import { useEnrolmentMonth, useQueuedTotals } from '../../../hooks/attendance';
import { spacing } from '../../../styles/theme';
import { LeaveSheet } from './LeaveSheet';
import { MonthDetails } from './MonthDetails';

const SummaryCard = ({ batch, enrolment }) => {
  const { enrolmentId, joinedAt, leftAt } = enrolment;
  const totals = useQueuedTotals().get(enrolmentId) ?? enrolment;
  return (
    <Card>
      <AttendanceProgress totals={totals} variant="title" />
      <Text variant="caption" color="muted">
        {joinCaption([
          describeSchedule(batch),
          leftAt ? `Until ${formatDateWithYear(leftAt)}` : `From ${formatDateWithYear(joinedAt)}`,
        ])}
      </Text>
    </Card>
  );
};

/** `batch` is the current BatchMonth of the one enrolment. */
const EnrolmentAttendance = ({ batch, initialMonth }) => {
  const navigation = useNavigation();
  const isProvider = useAuth().user.role === 'provider';
  const [enrolment] = batch.enrolments;
  const { enrolmentId, studentId, leftAt } = enrolment;
  const latestMonth = leftAt && getMonth(leftAt) < batch.month ? getMonth(leftAt) : batch.month;
  const [month, setMonth] = useState(initialMonth ?? latestMonth);
  const [isLeaveOpen, setIsLeaveOpen] = useState(false);
  const { query, today } = useEnrolmentMonth(enrolmentId, month);

  const openRegister = (date) =>
    navigation.navigate('Attendance', { batchId: batch.batchId, date }, { pop: true });
  const openStudent = () => navigation.navigate('Student', { studentId }, { pop: true });

  return (
    <Screen
      title={enrolment.studentName}
      subtitle={joinCaption([batch.batchName, !isProvider && batch.listingName])}
      actions={
        isProvider && (
          <IconButton icon="person-outline" label="Student’s page" onPress={openStudent} />
        )
      }
      footer={
        isProvider && (
          <Button
            variant="secondary"
            icon="add"
            title="Add leave"
            onPress={() => setIsLeaveOpen(true)}
          />
        )
      }
    >
      <ScrollBody query={query} gap="md">
        <SummaryCard batch={batch} enrolment={enrolment} />
        <Card isPadded={false} style={styles.calendar}>
          <MonthSwitcher month={month} onChange={setMonth} />
          <QueryView query={query}>
            {(batchMonth) => (
              <MonthCalendar
                month={month}
                today={today}
                getStatus={(date) =>
                  getEnrolmentDayStatus(batchMonth, batchMonth.enrolments[0], date, today)
                }
                onSelect={isProvider ? openRegister : undefined}
              />
            )}
          </QueryView>
        </Card>
        {query.data && <MonthDetails batchMonth={query.data} canRemoveLeave={isProvider} />}
      </ScrollBody>
      {isLeaveOpen && (
        <LeaveSheet enrolment={enrolment} today={today} onClose={() => setIsLeaveOpen(false)} />
      )}
    </Screen>
  );
};

export const EnrolmentAttendanceScreen = ({ route }) => {
  const { enrolmentId, month } = route.params;
  return (
    <QueryScreen title="Attendance" query={useEnrolmentMonth(enrolmentId).query}>
      {(batch) => (
        <EnrolmentAttendance
          key={enrolmentId}
          batch={batch}
          initialMonth={monthSchema.safeParse(month).data}
        />
      )}
    </QueryScreen>
  );
};

const styles = StyleSheet.create({ calendar: { padding: spacing.sm, paddingBottom: spacing.lg } });
