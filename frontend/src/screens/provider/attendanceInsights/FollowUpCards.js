import { formatDate, formatTimeRange } from '@chalklane/common/dates';
import { joinCaption } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { AttendanceProgress } from '../../../components/attendance/AttendanceProgress';
import { Avatar, Badge, Card, Column, Icon, ListRow, Row, Text } from '../../../components/ui';
import { useBatchListingCaption } from '../../../hooks/listingScope';

export const MissedRegisterCard = ({ item: { batchId, batchName, date, start, end } }) => {
  const navigation = useNavigation();
  const getListingCaption = useBatchListingCaption();
  return (
    <Card isPadded={false}>
      <ListRow
        icon="alert-circle-outline"
        tone="danger"
        title={joinCaption([batchName, getListingCaption(batchId)])}
        subtitle={joinCaption([formatDate(date), formatTimeRange(start, end)])}
        onPress={() => navigation.navigate('Attendance', { batchId, date })}
      />
    </Card>
  );
};

const StudentCard = ({ student: { enrolmentId, studentName, batchId, batchName }, children }) => {
  const navigation = useNavigation();
  const getListingCaption = useBatchListingCaption();
  return (
    <Card onPress={() => navigation.navigate('EnrolmentAttendance', { enrolmentId })}>
      <Row gap="md">
        <Avatar name={studentName} />
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {studentName}
          </Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {joinCaption([batchName, getListingCaption(batchId)])}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
      {children}
    </Card>
  );
};

export const LowAttendanceCard = ({ item }) => (
  <StudentCard student={item}>
    <AttendanceProgress totals={item} tone="danger" />
  </StudentCard>
);

export const AbsenceStreakCard = ({ item }) => (
  <StudentCard student={item}>
    <Row>
      <Badge
        tone="danger"
        icon="close"
        label={`Absent for the last ${item.absenceStreak} classes`}
      />
    </Row>
  </StudentCard>
);
