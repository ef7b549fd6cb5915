import { formatAmounts } from '@chalklane/common/fees/format';
import { useNavigation } from '@react-navigation/native';
import { useLearnerFees, useLearnerPayments } from '../../hooks/fees';
import { QueryView } from '../layout';
import { ListRow, RowGroup, Section } from '../ui';
import { FeeCard } from './FeeCard';
import { PaymentCard } from './PaymentCard';

const MAX_FEE_COUNT = 3;

/** The fees part of My classes: what is due, and the last payment. */
export const MyFeesSection = () => {
  const navigation = useNavigation();
  const feesQuery = useLearnerFees();
  const lastPayment = useLearnerPayments().data?.items[0];
  const balances = feesQuery.data?.balances ?? [];
  const openMyFees = () =>
    navigation.navigate('MyFees', { view: balances.length > 0 ? 'due' : 'payments' });

  return (
    <Section
      title={balances.length > 0 ? `Fees due: ${formatAmounts(balances)}` : 'Fees'}
      action={
        (balances.length > 0 || lastPayment) && {
          title: 'See all',
          'aria-label': 'See all fees',
          onPress: openMyFees,
        }
      }
    >
      <QueryView query={feesQuery}>
        {({ items }) =>
          items.length > 0 ? (
            items.slice(0, MAX_FEE_COUNT).map((fee) => <FeeCard key={fee.id} fee={fee} />)
          ) : (
            <RowGroup>
              <ListRow icon="checkmark-circle-outline" tone="success" title="No fees due" />
            </RowGroup>
          )
        }
      </QueryView>
      {lastPayment && <PaymentCard payment={lastPayment} />}
    </Section>
  );
};
