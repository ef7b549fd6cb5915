import { FEE_PERIODS, MODES } from '@chalklane/common/catalogue';
import { amountSchema } from '@chalklane/common/schemas/fields';
import { EMPTY_FILTERS, readSearchState } from '@chalklane/common/search/searchState';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useNearestPlace } from '../../../hooks/useNearestPlace';
import { useSearchResults } from '../../../hooks/search';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useSearchPoint } from '../../../hooks/useSearchPoint';
import { AmountField, createSubmitHandler, SwitchField, useSchemaForm } from '../../forms';
import { Sheet } from '../../modals/Sheet';
import { Button, Column, Divider, Row } from '../../ui';
import { formatResultCount } from '../formatResultCount';
import { DistanceFilter } from './DistanceFilter';
import { OptionFilter } from './OptionFilter';
import { SubjectFilters, TuitionFilters } from './TopicFilters';

// The amounts are the only typed values. Every other filter is picked from valid options.
const filterFormSchema = z
  .looseObject({ feeMin: amountSchema.nullable(), feeMax: amountSchema.nullable() })
  .refine(({ feeMin, feeMax }) => feeMax === null || feeMin <= feeMax, {
    path: ['feeMax'],
    error: 'Can’t be below the lowest fee',
  });

const toFormValues = (search) => ({ ...EMPTY_FILTERS, ...search });

/** An amount is meaningless without its currency, and the currency alone would be a hidden filter. */
const toSearch = (values, currency) => ({
  ...values,
  currency: values.feeMin === null && values.feeMax === null ? null : currency,
});

const FeeFilters = ({ form, currency }) => (
  <Column gap="sm">
    <OptionFilter form={form} name="feePeriod" label="Fees" entries={FEE_PERIODS} />
    {currency && (
      <Row gap="md" align="flex-start">
        <Column fill>
          <AmountField
            form={form}
            name="feeMin"
            label="Lowest fee"
            placeholder="Any"
            currency={currency}
          />
        </Column>
        <Column fill>
          <AmountField
            form={form}
            name="feeMax"
            label="Highest fee"
            placeholder="Any"
            currency={currency}
          />
        </Column>
      </Row>
    )}
  </Column>
);

/** Edits a copy of `search`, and counts its results before it is applied. */
export const FilterSheet = ({ search, onApply, onClose }) => {
  const { point } = useSearchPoint();
  const localCurrency = useNearestPlace(point).data?.currency;
  const currency = search.currency ?? localCurrency;
  const form = useSchemaForm(filterFormSchema, toFormValues(search));
  const values = useWatch({ control: form.control });

  const settledValues = useDebouncedValue(values);
  const isValid = filterFormSchema.safeParse(settledValues).success;
  const total = useSearchResults(isValid ? point : null, toSearch(settledValues, currency)).data
    ?.total;

  const applyFilters = createSubmitHandler(form, (validValues) => {
    onApply(toSearch(validValues, currency));
    onClose();
  });
  const resetFilters = () => form.reset(toFormValues(readSearchState({ sort: search.sort })));

  return (
    <Sheet
      title="Filters"
      isTall
      onClose={onClose}
      footer={
        <Row>
          <Button title="Reset" variant="text" onPress={resetFilters} />
          <Button
            title={total === undefined ? 'Show results' : `Show ${formatResultCount(total)}`}
            fill
            onPress={applyFilters}
          />
        </Row>
      }
    >
      <DistanceFilter form={form} />
      <Divider />
      <SubjectFilters form={form} search={values} initialSearch={search} />
      <Divider />
      <FeeFilters form={form} currency={currency} />
      <Divider />
      <OptionFilter form={form} name="mode" label="Where classes are held" entries={MODES} />
      <SwitchField
        form={form}
        name="verified"
        label="Verified only"
        hint="Documents checked by Chalklane"
      />
      <SwitchField
        form={form}
        name="freeDemo"
        label="Free demo"
        hint="Try a class before you pay"
      />
      <TuitionFilters form={form} search={values} />
    </Sheet>
  );
};
