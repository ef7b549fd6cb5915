import { countFreeSeats, describeFullBatch } from '@chalklane/common/batches';
import { formatPhone } from '@chalklane/common/phone';
import { newEnrolmentSchema } from '@chalklane/common/schemas/batches';
import { joinCaption } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { StudentNameField } from '../../../components/batches/StudentNameField';
import { DateField, FormSheet, useSchemaForm } from '../../../components/forms';
import { PhoneField } from '../../../components/forms/PhoneField';
import { Sheet } from '../../../components/modals/Sheet';
import { Avatar, Button, Column, IconButton, ListRow, Notice, Text } from '../../../components/ui';
import { useToast } from '../../../context/ToastContext';
import { useEnrolStudent } from '../../../hooks/enrolments';
import { useStudents } from '../../../hooks/students';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useListingLocale } from '../../../hooks/useListingLocale';
import { spacing } from '../../../styles/theme';

const MIN_SEARCH_LENGTH = 3;
const MAX_SUGGESTIONS = 3;

const StudentRow = ({ student, ...rowProps }) => (
  <ListRow
    leading={<Avatar name={student.name} size={36} />}
    title={student.name}
    subtitle={joinCaption([student.phone && formatPhone(student.phone), ...student.batchNames])}
    style={styles.row}
    {...rowProps}
  />
);

/** Offers the listing's other students whose name matches, so that nobody is entered twice. */
const StudentSuggestions = ({ listingId, name, enrolments, onSelect }) => {
  const { data } = useStudents({ listingId, q: useDebouncedValue(name), filter: 'all' });
  const students = (data?.items ?? [])
    .filter(({ id }) => !enrolments.some(({ studentId }) => studentId === id))
    .slice(0, MAX_SUGGESTIONS);
  if (students.length === 0) return null;
  return (
    <Column>
      <Text variant="captionStrong" color="muted">
        Already your student?
      </Text>
      {students.map((student) => (
        <StudentRow key={student.id} student={student} onPress={() => onSelect(student)} />
      ))}
    </Column>
  );
};

const StudentFormSheet = ({ batch, enrolments, onClose }) => {
  const { today } = useListingLocale(batch.listingId);
  const form = useSchemaForm(newEnrolmentSchema, {
    studentName: '',
    studentPhone: '',
    joinedAt: today,
  });
  const name = useWatch({ control: form.control, name: 'studentName' }).trim();
  const [student, setStudent] = useState(null);
  const enrolStudent = useEnrolStudent();
  const { showToast } = useToast();

  const addStudent = async (values) => {
    const fields = { ...values, batchId: batch.id, studentId: student?.id };
    showToast(`${(await enrolStudent.mutateAsync(fields)).studentName} added`);
  };

  return (
    <FormSheet
      title="Add a student"
      form={form}
      submitLabel="Add to batch"
      onSubmit={addStudent}
      onClose={onClose}
    >
      {student ? (
        <StudentRow
          student={student}
          trailing={
            <IconButton
              icon="close-circle"
              color="muted"
              label="Add someone else"
              onPress={() => setStudent(null)}
            />
          }
        />
      ) : (
        <>
          <StudentNameField form={form} />
          {name.length >= MIN_SEARCH_LENGTH && (
            <StudentSuggestions
              listingId={batch.listingId}
              name={name}
              enrolments={enrolments}
              onSelect={setStudent}
            />
          )}
          <PhoneField form={form} name="studentPhone" isOptional hint="A parent’s number is fine" />
        </>
      )}
      <DateField form={form} name="joinedAt" label="Joining date" />
    </FormSheet>
  );
};

const FullBatchSheet = ({ batch, onClose }) => {
  const navigation = useNavigation();
  const openEditor = () => {
    onClose();
    navigation.navigate('BatchEditor', { batchId: batch.id });
  };
  return (
    <Sheet
      title="No seats free"
      onClose={onClose}
      footer={<Button title="Change capacity" onPress={openEditor} />}
    >
      <Notice tone="warning" message={describeFullBatch(batch)} />
    </Sheet>
  );
};

/** `enrolments` are the batch's active ones. */
export const AddStudentSheet = (props) => {
  // Decided once, so that a batch which fills up meanwhile does not discard the typed text.
  const [isFull] = useState(countFreeSeats(props.batch) <= 0);
  return isFull ? <FullBatchSheet {...props} /> : <StudentFormSheet {...props} />;
};

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, paddingVertical: spacing.xs } });
