import { rescaleFeePlans } from '@chalklane/common/listings/feePlans';

/** Changes the form's currency, and its amounts with it, since those are in minor units. */
export const setCurrency = (form, currency) => {
  const { feePlans, currency: previousCurrency } = form.getValues();
  form.setValue('feePlans', rescaleFeePlans(feePlans, previousCurrency, currency));
  form.setValue('currency', currency);
};
