import { dateSchema } from '@chalklane/common/schemas/fields';
import { QueryScreen } from '../../../components/layout';
import { useBatchMonth } from '../../../hooks/attendance';
import { BatchChoice } from './BatchChoice';
import { Register } from './Register';

const RegisterLoader = ({ batchId, selectedDate }) => {
  const { query, today } = useBatchMonth(batchId);
  return (
    <QueryScreen title="Attendance" query={query}>
      {(batch) => <Register batch={batch} today={today} selectedDate={selectedDate} />}
    </QueryScreen>
  );
};

export const AttendanceScreen = ({ route }) => {
  const batchId = route.params?.batchId;
  const selectedDate = dateSchema.safeParse(route.params?.date).data;
  if (!batchId) return <BatchChoice />;
  return <RegisterLoader key={batchId} batchId={batchId} selectedDate={selectedDate} />;
};
