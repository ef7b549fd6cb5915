import { useMemo } from 'react';
import { FeeList } from '../../../components/fees/FeeList';
import { QueryScreen, Screen } from '../../../components/layout';
import { Fab, IconButton } from '../../../components/ui';
import { useFeeList, useShareLedger } from '../../../hooks/fees';
import { useStudent } from '../../../hooks/students';

const StudentFees = ({ student, navigation }) => {
  const filters = useMemo(() => ({ studentId: student.id }), [student.id]);
  const query = useFeeList(filters);
  const { shareLedger, isPending } = useShareLedger(filters);

  const addDue = () => {
    const { enrolments } = student;
    const { id, batchId } = enrolments.find(({ status }) => status === 'active') ?? enrolments[0];
    navigation.navigate('FeeEditor', { batchId, enrolmentId: id });
  };

  return (
    <Screen
      title="Fees"
      subtitle={student.name}
      actions={
        <IconButton
          icon="download-outline"
          label="Export the ledger"
          disabled={isPending}
          onPress={shareLedger}
        />
      }
    >
      <FeeList
        query={query}
        filters={filters}
        empty={{
          icon: 'wallet-outline',
          title: 'No fees yet',
          message: 'Add a due here, or give the batch a monthly fee.',
        }}
      />
      <Fab label="Add a due" onPress={addDue} />
    </Screen>
  );
};

export const StudentFeesScreen = ({ navigation, route }) => (
  <QueryScreen title="Fees" query={useStudent(route.params.studentId)}>
    {(student) => <StudentFees student={student} navigation={navigation} />}
  </QueryScreen>
);
