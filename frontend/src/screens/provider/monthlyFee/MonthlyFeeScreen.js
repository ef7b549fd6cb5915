import { formatMonth, getDateAtOffset, getMonth, shiftMonth } from '@chalklane/common/dates';
import { monthlyFeeSettingsSchema } from '@chalklane/common/schemas/fees';
import { useWatch } from 'react-hook-form';
import {
  AmountField,
  ChipsField,
  FormScreen,
  NumberField,
  useSchemaForm,
} from '../../../components/forms';
import { QueryScreen } from '../../../components/layout';
import { Button, Notice } from '../../../components/ui';
import { useConfirm } from '../../../context/DialogContext';
import { useListingScope } from '../../../context/ListingScopeContext';
import { useToast } from '../../../context/ToastContext';
import { useBatch, useRoster } from '../../../hooks/batches';
import { useMonthlyFees } from '../../../hooks/fees';
import { useSetMonthlyFee } from '../../../hooks/feeWrites';
import { OverridesField } from './OverridesField';

const TITLE = 'Monthly fee';
const DEFAULT_DUE_DAY = 10;

const STOP_DIALOG = {
  title: 'Stop the monthly fee?',
  message: 'No more dues are raised for this batch. Those already raised stay.',
  confirmLabel: 'Stop',
  isDestructive: true,
};

/** The amount starts as the listing's monthly fee, if it advertises exactly one. */
const getDefaultSettings = ({ feePlans }) => {
  const monthlyPlans = feePlans.filter(({ period, amount }) => period === 'month' && amount > 0);
  const amount = monthlyPlans.length === 1 ? monthlyPlans[0].amount : null;
  return { amount, dueDay: DEFAULT_DUE_DAY, overrides: [] };
};

const describeSchedule = ({ firstMonth, currentMonth, isRunning }) => {
  if (firstMonth > currentMonth) {
    return `Each student is billed at the start of every month, from ${formatMonth(firstMonth)}.`;
  }
  return isRunning
    ? 'Each student is billed at the start of every month. A change here doesn’t alter the dues already raised.'
    : `Each student is billed for ${formatMonth(currentMonth)} now, and then at the start of every month. Earlier months are not billed.`;
};

const FirstMonthField = ({ form, currentMonth }) => (
  <ChipsField
    form={form}
    name="firstMonth"
    label="First month"
    hint="Already collected this month’s fees? Start with the next."
    options={[currentMonth, shiftMonth(currentMonth, 1)].map((month) => ({
      value: month,
      label: formatMonth(month),
    }))}
  />
);

const MonthlyFeeForm = ({ batch, listing, roster, monthlyFee, navigation }) => {
  const currentMonth = getMonth(getDateAtOffset(listing.utcOffsetMinutes));
  const form = useSchemaForm(monthlyFeeSettingsSchema, {
    ...(monthlyFee ?? getDefaultSettings(listing)),
    firstMonth: monthlyFee?.firstMonth > currentMonth ? monthlyFee.firstMonth : currentMonth,
  });
  const firstMonth = useWatch({ control: form.control, name: 'firstMonth' });
  const setMonthlyFee = useSetMonthlyFee();
  const confirmAction = useConfirm();
  const { showToast, showError } = useToast();

  const saveMonthlyFee = async (settings) => {
    if (batch.archived) throw new Error('Restore this batch before you set its monthly fee');
    await setMonthlyFee(batch, { ...settings, currency: listing.currency });
    showToast(monthlyFee ? 'Monthly fee saved' : 'Monthly fee started');
    navigation.goBack();
  };

  const stopMonthlyFee = async () => {
    if (!(await confirmAction(STOP_DIALOG))) return;
    await setMonthlyFee(batch, null).then(() => showToast('Monthly fee stopped'), showError);
  };

  return (
    <FormScreen
      title={TITLE}
      subtitle={batch.name}
      form={form}
      submitLabel={monthlyFee ? 'Save' : 'Start monthly fee'}
      onSubmit={saveMonthlyFee}
    >
      <Notice
        icon="repeat-outline"
        message={describeSchedule({ firstMonth, currentMonth, isRunning: Boolean(monthlyFee) })}
      />
      <AmountField form={form} name="amount" label="Fee per month" currency={listing.currency} />
      {!monthlyFee && <FirstMonthField form={form} currentMonth={currentMonth} />}
      <NumberField
        form={form}
        name="dueDay"
        label="Due on day"
        hint="1 to 31. In a shorter month, it is due on the last day."
        maxLength={2}
      />
      <OverridesField form={form} roster={roster} currency={listing.currency} />
      {monthlyFee && (
        <Button variant="dangerText" title="Stop the monthly fee" onPress={stopMonthlyFee} />
      )}
    </FormScreen>
  );
};

export const MonthlyFeeScreen = ({ navigation, route }) => {
  const { batchId } = route.params;
  const { listingsQuery, listings } = useListingScope();
  const rosterQuery = useRoster(batchId);
  const batchQuery = useBatch(batchId);
  const monthlyFeesQuery = useMonthlyFees();
  const batch = batchQuery.data;
  const listing = listings.find(({ id }) => id === batch?.listingId);
  const monthlyFee = monthlyFeesQuery.data?.items.find((item) => item.batchId === batchId);
  const pendingQuery = [
    rosterQuery,
    monthlyFeesQuery,
    batchQuery,
    { ...listingsQuery, data: listing },
  ].find(({ data }) => !data);

  return (
    <QueryScreen title={TITLE} query={pendingQuery ?? rosterQuery}>
      {({ items: roster }) => (
        <MonthlyFeeForm
          batch={batch}
          listing={listing}
          roster={roster}
          monthlyFee={monthlyFee}
          navigation={navigation}
        />
      )}
    </QueryScreen>
  );
};
