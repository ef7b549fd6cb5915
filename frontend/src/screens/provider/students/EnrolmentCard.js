import { describeSchedule } from '@chalklane/common/batches';
import { formatDateWithYear } from '@chalklane/common/dates';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Card,
  Column,
  Divider,
  Icon,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '../../../components/ui';
import { useAttendancePercent } from '../../../hooks/enrolments';
import { spacing, TOUCH_TARGET } from '../../../styles/theme';
import { EnrolmentMenu } from './EnrolmentMenu';

const describeDates = ({ joinedAt, leftAt }) =>
  leftAt
    ? `${formatDateWithYear(joinedAt)} – ${formatDateWithYear(leftAt)}`
    : `From ${formatDateWithYear(joinedAt)}`;

const AttendanceLink = ({ enrolment }) => {
  const navigation = useNavigation();
  const getPercent = useAttendancePercent();
  const attendancePercent = getPercent(enrolment);
  const hasMarks = attendancePercent !== null;
  return (
    <Touchable
      onPress={() => navigation.navigate('EnrolmentAttendance', { enrolmentId: enrolment.id })}
      style={styles.attendance}
    >
      <Row justify="space-between">
        <Text variant="smallStrong">
          {hasMarks ? `${attendancePercent}% attendance` : 'No attendance yet'}
        </Text>
        <Icon name="chevron-forward" size={18} />
      </Row>
      {hasMarks && <ProgressBar percent={attendancePercent} />}
    </Touchable>
  );
};

/** `menuProps` are the rest of EnrolmentMenu's. */
export const EnrolmentCard = ({ enrolment, batch, ...menuProps }) => (
  <Card>
    <Row align="flex-start">
      <Column fill>
        <Row wrap>
          <Text variant="bodyStrong">{batch.name}</Text>
          {enrolment.status === 'left' && <Badge label="Left" tone="muted" />}
          {batch.archived && <Badge label="Archived" tone="muted" />}
        </Row>
        <Text variant="small" color="muted">
          {describeSchedule(batch)}
        </Text>
        <Text variant="small" color="muted">
          {describeDates(enrolment)}
        </Text>
      </Column>
      <EnrolmentMenu enrolment={enrolment} batch={batch} {...menuProps} />
    </Row>
    <Divider />
    <AttendanceLink enrolment={enrolment} />
  </Card>
);

const styles = StyleSheet.create({
  attendance: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: spacing.sm },
});
