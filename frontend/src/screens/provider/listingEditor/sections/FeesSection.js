import { FEE_PERIODS } from '@chalklane/common/catalogue';
import { DEFAULT_FEE_TITLES } from '@chalklane/common/listings/feePlans';
import { BLANK_FEE_PLAN } from '@chalklane/common/listings/formValues';
import { CURRENCIES } from '@chalklane/common/money';
import { LISTING_LIMITS } from '@chalklane/common/schemas/listingFields';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { AmountField, ChipsField, TextField } from '../../../../components/forms';
import { CurrencySheet } from '../fields/CurrencySheet';
import { PresetRow } from '../fields/PresetRow';
import { RepeatedCards } from '../fields/RepeatedCards';
import { setCurrency } from '../fields/setCurrency';

const PERIOD_OPTIONS = FEE_PERIODS.map(({ key, shortLabel }) => ({
  value: key,
  label: shortLabel,
}));

export const FeesSection = ({ form, fields: { currency }, listing }) => {
  const {
    fields: rows,
    append,
    remove,
  } = useFieldArray({ control: form.control, name: 'feePlans' });
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  const isCurrencyLocked = listing?.currencyLocked;
  const currencyName = CURRENCIES.find(({ code }) => code === currency)?.name ?? currency;
  return (
    <>
      <RepeatedCards
        noun="fee plan"
        keys={rows.map(({ id }) => id)}
        maxCount={LISTING_LIMITS.feePlanCount}
        onAdd={() => append(BLANK_FEE_PLAN, { shouldFocus: false })}
        onRemove={remove}
      >
        {(index) => (
          <>
            <AmountField
              form={form}
              name={`feePlans.${index}.amount`}
              label="Amount"
              currency={currency}
            />
            <ChipsField
              form={form}
              name={`feePlans.${index}.period`}
              label="Charged per"
              options={PERIOD_OPTIONS}
            />
            <TextField
              form={form}
              name={`feePlans.${index}.title`}
              label="Plan name"
              placeholder={DEFAULT_FEE_TITLES[form.getValues(`feePlans.${index}.period`)]}
              isOptional
            />
          </>
        )}
      </RepeatedCards>
      <PresetRow
        icon="cash-outline"
        label="Currency"
        value={
          isCurrencyLocked ? `${currencyName}, fixed since you have recorded fees` : currencyName
        }
        onChange={isCurrencyLocked ? undefined : () => setIsCurrencySheetOpen(true)}
      />
      {isCurrencySheetOpen && (
        <CurrencySheet
          value={currency}
          onSelect={(code) => setCurrency(form, code)}
          onClose={() => setIsCurrencySheetOpen(false)}
        />
      )}
    </>
  );
};
