import { sumTotalsByCurrency } from '@chalklane/common/fees/lists';
import { useState } from 'react';
import { useListingCaption } from '../../hooks/listingScope';
import { List } from '../lists/List';
import { Notice } from '../ui';
import { FeeCard } from './FeeCard';
import { FeeTotalsCard } from './FeeTotalsCard';
import { PaymentSheet } from './PaymentSheet';

/** A provider's records from `useFeeList(filters)`, under their totals and an optional `action` element. */
export const FeeList = ({ query, filters, action, empty }) => {
  const [feeToPay, setFeeToPay] = useState(null);
  const getListingCaption = useListingCaption();
  const { totals = [], isPartial } = query.data ?? {};
  return (
    <>
      <List
        // Another filter starts again at the top.
        key={JSON.stringify(filters)}
        query={query}
        hasFab
        empty={empty}
        header={
          <>
            {!filters.q &&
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
          <FeeCard
            fee={item}
            showsStudent={!filters.studentId}
            listingCaption={getListingCaption(item.listingId)}
            onPay={setFeeToPay}
          />
        )}
      />
      {feeToPay && <PaymentSheet fee={feeToPay} onClose={() => setFeeToPay(null)} />}
    </>
  );
};
