import { sumTotalsByCurrency } from '@chalklane/common/fees/lists';
import { useState } from 'react';
import { List } from '../lists/List';
import { Notice } from '../ui';
import { FeeCard } from './FeeCard';
import { FeeTotalsCard } from './FeeTotalsCard';
import { PaymentSheet } from './PaymentSheet';

/** A provider's records from `useFeeList`, under their totals and an optional `action` element. */
export const FeeList = ({ query, showsTotals = true, showsStudent, action, empty }) => {
  const [feeToPay, setFeeToPay] = useState(null);
  const { totals = [], isPartial } = query.data ?? {};
  return (
    <>
      <List
        query={query}
        hasFab
        empty={empty}
        header={
          <>
            {showsTotals &&
              sumTotalsByCurrency(totals).map((currencyTotals) => (
                <FeeTotalsCard key={currencyTotals.currency} totals={currencyTotals} />
              ))}
            {isPartial && (
              <Notice
                tone="warning"
                message="These are the records saved on this phone. The rest load when you are online."
              />
            )}
            {action}
          </>
        }
        renderItem={({ item }) => (
          <FeeCard fee={item} showsStudent={showsStudent} onPay={setFeeToPay} />
        )}
      />
      {feeToPay && <PaymentSheet fee={feeToPay} onClose={() => setFeeToPay(null)} />}
    </>
  );
};
