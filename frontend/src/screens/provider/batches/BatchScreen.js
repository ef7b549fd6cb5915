import { formatDateWithYear } from '@chalklane/common/dates';
import { formatPhone } from '@chalklane/common/phone';
import { joinCaption } from '@chalklane/common/text';
import { useState } from 'react';
import { StudentList } from '../../../components/batches/StudentList';
import { QueryScreen, Screen } from '../../../components/layout';
import { Button, Chip, ChipGroup, Column, Row, Text } from '../../../components/ui';
import { useBatch, useRoster } from '../../../hooks/batches';
import { useAttendancePercent } from '../../../hooks/enrolments';
import { useListingCaption } from '../../../hooks/listingScope';
import { AddStudentSheet } from './AddStudentSheet';
import { BatchMenu, RestoreButton } from './BatchMenu';
import { BatchSummary } from './BatchSummary';

/** Keeps one row for each student. A roster lists a student's latest enrolment first. */
const listLatestEnrolments = (enrolments = []) =>
  enrolments.filter(({ studentId }, index) => studentId !== enrolments[index - 1]?.studentId);

const describeEnrolment = ({ leftAt, studentPhone, joinedAt }) => {
  if (leftAt) return `Left ${formatDateWithYear(leftAt)}`;
  return studentPhone ? formatPhone(studentPhone) : `Joined ${formatDateWithYear(joinedAt)}`;
};

const AttendanceFigure = ({ percent }) => (
  <Column align="flex-end">
    <Text variant="bodyStrong">{percent}%</Text>
    <Text variant="caption" color="muted">
      attended
    </Text>
  </Column>
);

const BatchRoster = ({ navigation, batch }) => {
  const batchId = batch.id;
  const query = useRoster(batchId);
  const getListingCaption = useListingCaption();
  const getPercent = useAttendancePercent();
  const [selectedStatus, setSelectedStatus] = useState('active');
  const [isAdding, setIsAdding] = useState(false);

  const enrolments = listLatestEnrolments(query.data?.items);
  const current = enrolments.filter(({ status }) => status === 'active');
  const former = enrolments.filter(({ status }) => status === 'left');
  const showsFormer = selectedStatus === 'left' && former.length > 0;

  const openImport = () => navigation.navigate('RosterImport', { batchId });
  const addAction = { title: 'Add student', icon: 'add', onPress: () => setIsAdding(true) };
  const canTakeAttendance = !batch.archived && current.length > 0;

  const getRowProps = (enrolment) => ({
    title: enrolment.studentName,
    subtitle: describeEnrolment(enrolment),
    trailing:
      getPercent(enrolment) === null ? undefined : (
        <AttendanceFigure percent={getPercent(enrolment)} />
      ),
    onPress: () => navigation.navigate('Student', { studentId: enrolment.studentId }),
  });

  const header = (
    <>
      <BatchSummary batch={batch} />
      {enrolments.length > 0 && (
        <Row wrap gap="xs" justify="space-between">
          <ChipGroup role="radiogroup" aria-label="Students">
            <Chip
              role="radio"
              label={`Students · ${current.length}`}
              isSelected={!showsFormer}
              onPress={() => setSelectedStatus('active')}
            />
            {former.length > 0 && (
              <Chip
                role="radio"
                label={`Left · ${former.length}`}
                isSelected={showsFormer}
                onPress={() => setSelectedStatus('left')}
              />
            )}
          </ChipGroup>
          {canTakeAttendance && (
            <Button
              variant="text"
              size="small"
              {...addAction}
              title="Add"
              aria-label="Add student"
            />
          )}
        </Row>
      )}
    </>
  );
  const empty = batch.archived
    ? {
        icon: 'archive-outline',
        tone: 'muted',
        title: 'No current students',
        message: 'Restore the batch to add students.',
      }
    : {
        icon: 'person-add-outline',
        title: 'No students in this batch',
        message: 'Add a student by name, or bring your whole list over from a spreadsheet.',
        action: addAction,
        secondaryAction: { title: 'Import a list', onPress: openImport },
      };
  const attendanceButton = canTakeAttendance && (
    <Button
      title="Take attendance"
      icon="checkbox-outline"
      onPress={() => navigation.navigate('Attendance', { batchId })}
    />
  );

  return (
    <Screen
      title={batch.name}
      subtitle={joinCaption([batch.subject, getListingCaption(batch.listingId)])}
      actions={<BatchMenu batch={batch} />}
      footer={batch.archived ? <RestoreButton batch={batch} /> : attendanceButton}
    >
      <StudentList
        query={query}
        items={showsFormer ? former : current}
        getRowProps={getRowProps}
        header={header}
        empty={empty}
      />
      {isAdding && (
        <AddStudentSheet batch={batch} enrolments={current} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
};

export const BatchScreen = ({ navigation, route }) => (
  <QueryScreen title="Batch" query={useBatch(route.params.batchId)}>
    {(batch) => <BatchRoster navigation={navigation} batch={batch} />}
  </QueryScreen>
);
