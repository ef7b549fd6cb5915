import { formatAmounts } from '@chalklane/common/fees/format';
import { FeeCard } from '../../components/fees/FeeCard';
import { PaymentCard } from '../../components/fees/PaymentCard';
import { Screen, Toolbar } from '../../components/layout';
import { List } from '../../components/lists/List';
import { Notice, SegmentedControl } from '../../components/ui';
import { useLearnerFees, useLearnerPayments } from '../../hooks/fees';

const VIEW_OPTIONS = [
  { value: 'due', label: 'To pay' },
  { value: 'payments', label: 'Past payments' },
];

const DueList = () => {
  const query = useLearnerFees();
  const balances = query.data?.balances ?? [];
  return (
    <List
      query={query}
      header={
        balances.length > 0 && (
          <Notice
            icon="wallet-outline"
            title={`${formatAmounts(balances)} to pay`}
            message="Pay your teacher directly. It shows here once they record it."
          />
        )
      }
      renderItem={({ item }) => <FeeCard fee={item} />}
      empty={{
        icon: 'checkmark-done-outline',
        tone: 'success',
        title: 'No fees due',
        message: 'When a teacher adds a fee, it shows here.',
      }}
    />
  );
};

const PaymentList = () => (
  <List
    query={useLearnerPayments()}
    renderItem={({ item }) => <PaymentCard payment={item} />}
    empty={{
      icon: 'receipt-outline',
      title: 'No payments yet',
      message: 'Each payment that a teacher records shows here, with its receipt.',
    }}
  />
);

export const MyFeesScreen = ({ navigation, route }) => {
  const view = route.params?.view === 'payments' ? 'payments' : 'due';
  return (
    <Screen title="Fees">
      <Toolbar>
        <SegmentedControl
          options={VIEW_OPTIONS}
          value={view}
          onChange={(nextView) => navigation.setParams({ view: nextView })}
        />
      </Toolbar>
      {view === 'due' ? <DueList /> : <PaymentList />}
    </Screen>
  );
};
