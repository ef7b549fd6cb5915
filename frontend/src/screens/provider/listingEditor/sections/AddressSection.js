import { MODES, toOptions } from '@chalklane/common/catalogue';
import { isDetailRelevant } from '@chalklane/common/listings/details';
import { ChipsField, NumberField, SwitchField } from '../../../../components/forms';
import { Card } from '../../../../components/ui';
import { AddressField } from '../fields/AddressField';
import { setCurrency } from '../fields/setCurrency';

const describePrivacy = ({ addressPrivate }) =>
  addressPrivate
    ? 'Learners see only your locality, never the house'
    : 'Learners see the full address and can get directions';

export const AddressSection = ({ form, fields, listing, isDraft }) => {
  const applyPresets = (place) => {
    if (isDraft) form.setValue('timeZone', place.timeZone);
    if (isDraft && place.country !== fields.country && !listing?.currencyLocked) {
      setCurrency(form, place.currency);
    }
    form.setValue('country', place.country);
  };

  return (
    <>
      <AddressField form={form} fields={fields} onPlaceChange={applyPresets} />
      <Card>
        <SwitchField
          form={form}
          name="addressPrivate"
          label="Keep my address private"
          hint={describePrivacy(fields)}
        />
      </Card>
      {isDetailRelevant(fields, 'modes') && (
        <ChipsField
          form={form}
          name="modes"
          label="How you teach"
          hint="“At centre” means that learners come to this address."
          options={toOptions(MODES)}
          isMultiple
        />
      )}
      {isDetailRelevant(fields, 'travelKm') && (
        <NumberField
          form={form}
          name="travelKm"
          label="How far you travel, in km"
          hint="Learners farther away won’t find you under home visits."
          isOptional
        />
      )}
    </>
  );
};
