import { getCategory } from '@chalklane/common/catalogue';
import {
  formatDate,
  formatDateWithYear,
  formatDays,
  formatTimeRange,
  getDateAtOffset,
  shiftDate,
} from '@chalklane/common/dates';
import { joinCaption } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AttendanceProgress } from '../../../components/attendance/AttendanceProgress';
import {
  Button,
  Card,
  Column,
  Divider,
  Icon,
  IconCircle,
  Row,
  Text,
  Touchable,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../styles/theme';

const describeSchedule = ({ hasEnded, leftAt, nextClass, days, start, end }, today) => {
  if (hasEnded)
    return leftAt && leftAt < today
      ? `Ended ${formatDateWithYear(leftAt)}`
      : 'This batch has ended';
  // Offline, the cached next class may have passed.
  if (!nextClass || nextClass.date < today) {
    return joinCaption([formatDays(days), formatTimeRange(start, end)]);
  }
  const dayNames = { [today]: 'today', [shiftDate(today, 1)]: 'tomorrow' };
  const day = dayNames[nextClass.date] ?? formatDate(nextClass.date);
  return `Next: ${day}, ${formatTimeRange(nextClass.start, nextClass.end)}`;
};

const CardAction = (props) => <Button variant="text" size="small" {...props} />;

export const ClassCard = ({ enrolment }) => {
  const navigation = useNavigation();
  const { enrolmentId, batchName, listingId, listingName, category, hasEnded } = enrolment;
  const today = getDateAtOffset(enrolment.utcOffsetMinutes, useNow());
  const openCalendar = () => navigation.navigate('EnrolmentAttendance', { enrolmentId });
  return (
    <Card isPadded={false}>
      <Touchable style={styles.summary} onPress={openCalendar}>
        <Row gap="md">
          <IconCircle
            name={getCategory(category)?.icon ?? 'school-outline'}
            tone={category ?? 'primary'}
          />
          <Column fill>
            <Text variant="bodyStrong" numberOfLines={2}>
              {batchName}
            </Text>
            <Text variant="small" color="muted" numberOfLines={1}>
              {joinCaption([hasEnded && enrolment.studentName, listingName])}
            </Text>
          </Column>
        </Row>
        <Row>
          <Icon name="time-outline" size={18} />
          <Text variant="small">{describeSchedule(enrolment, today)}</Text>
        </Row>
        <AttendanceProgress totals={enrolment} />
      </Touchable>
      <Divider />
      <Row wrap gap={null} justify="space-around">
        <CardAction title="Calendar" onPress={openCalendar} />
        {enrolment.listingPublished && (
          <>
            <CardAction
              title="Teacher"
              onPress={() => navigation.navigate('ListingDetail', { listingId })}
            />
            <CardAction
              title="Review"
              onPress={() => navigation.navigate('ReviewEditor', { listingId })}
            />
          </>
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ summary: { gap: spacing.md, padding: spacing.lg } });
