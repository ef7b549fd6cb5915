import { useState } from 'react';
import { PaymentSheet } from '../../../components/fees/PaymentSheet';
import { QueryScreen, Screen, ScrollBody } from '../../../components/layout';
import { Avatar, Button, EmptyState, ListRow, Notice, RowGroup } from '../../../components/ui';
import { useAuth } from '../../../context/AuthContext';
import { useFee, useFeeSyncStatus } from '../../../hooks/fees';
import { CreditHistory } from './CreditHistory';
import { FeeMenu } from './FeeMenu';
import { FeeSummary } from './FeeSummary';
import { ReminderButton } from './ReminderButton';

const StudentRow = ({ fee, ...rowProps }) => (
  <RowGroup>
    <ListRow leading={<Avatar name={fee.studentName} />} title={fee.studentName} {...rowProps} />
  </RowGroup>
);

const LearnerFee = ({ fee, query }) => (
  <Screen title={fee.note ?? 'Fee'} subtitle={fee.listingName}>
    <ScrollBody query={query}>
      <StudentRow fee={fee} subtitle={fee.batchName} />
      <FeeSummary fee={fee} />
      {fee.balance > 0 && (
        <Notice message="Pay your teacher directly. Chalklane only keeps the record." />
      )}
      <CreditHistory fee={fee} />
    </ScrollBody>
  </Screen>
);

const ProviderFee = ({ fee, query, navigation }) => {
  const [isPaying, setIsPaying] = useState(false);
  const syncStatus = useFeeSyncStatus(fee.id);
  const isUnpaid = fee.balance > 0;
  return (
    <Screen
      title={fee.note ?? 'Fee'}
      actions={<FeeMenu fee={fee} onRemoved={() => navigation.goBack()} />}
      footer={
        isUnpaid && <Button icon="checkmark" title="Mark paid" onPress={() => setIsPaying(true)} />
      }
    >
      <ScrollBody query={syncStatus === 'queued' ? undefined : query}>
        {syncStatus === 'failed' && (
          <Notice
            tone="danger"
            message="A change to this fee could not be saved."
            action={{ title: 'See why', onPress: () => navigation.navigate('PendingChanges') }}
          />
        )}
        <StudentRow
          fee={fee}
          subtitle={fee.batchName}
          onPress={() => navigation.navigate('Student', { studentId: fee.studentId })}
        />
        <FeeSummary fee={fee} />
        {isUnpaid && <ReminderButton fee={fee} isSynced={syncStatus === 'synced'} />}
        <CreditHistory fee={fee} canRevert />
      </ScrollBody>
      {isPaying && <PaymentSheet fee={fee} onClose={() => setIsPaying(false)} />}
    </Screen>
  );
};

const RemovedFee = () => (
  <Screen title="Fee">
    <EmptyState
      icon="trash-outline"
      tone="muted"
      title="This due was removed"
      message="Go back to see the other fees."
    />
  </Screen>
);

export const FeeScreen = ({ navigation, route }) => {
  const query = useFee(route.params.feeId);
  const FeeView = useAuth().user.role === 'provider' ? ProviderFee : LearnerFee;
  return (
    <QueryScreen title="Fee" query={query}>
      {(fee) =>
        fee ? <FeeView fee={fee} query={query} navigation={navigation} /> : <RemovedFee />
      }
    </QueryScreen>
  );
};
