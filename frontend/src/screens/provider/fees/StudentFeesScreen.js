import { useMemo } from 'react';
import { FeeList } from '../../../components/fees/FeeList';
import { Screen } from '../../../components/layout';
import { Fab, IconButton } from '../../../components/ui';
import { useFeeList, useShareLedger } from '../../../hooks/fees';

export const StudentFeesScreen = ({ navigation, route }) => {
  const { studentId } = route.params;
  const filters = useMemo(() => ({ studentId }), [studentId]);
  const query = useFeeList(filters);
  const { shareLedger, isPending } = useShareLedger(filters);
  const latestFee = query.data?.items[0];
  const addDue = () =>
    navigation.navigate('FeeEditor', {
      batchId: latestFee?.batchId,
      enrolmentId: latestFee?.enrolmentId,
    });

  return (
    <Screen
      title="Fees"
      subtitle={latestFee?.studentName}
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
