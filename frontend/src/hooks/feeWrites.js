/** Each hook returns a function that resolves once its change is stored in the outbox. */
import { getDateAtOffset } from '@chalklane/common/dates';
import { applyFeeChange, buildFee } from '@chalklane/common/fees/record';
import { formatMoney } from '@chalklane/common/money';
import { formatCount } from '@chalklane/common/text';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import * as feesApi from '../api/fees';
import { useOutbox } from '../context/OutboxContext';
import { markFeeQueriesStale } from '../offline/feeCache';
import { FEE_KIND, getChangeTime, getFeeScope, MONTHLY_FEE_KIND } from '../offline/queuedFees';

const useEnqueueWrite = () => {
  const outbox = useOutbox();
  const queryClient = useQueryClient();
  return async (write) => {
    await outbox.enqueue(write);
    markFeeQueriesStale(queryClient);
  };
};

const describeChange = ({ studentName, currency, balance, credits }, change) => {
  const credit = credits.find(({ id }) => id === change.creditId);
  const amountText = formatMoney(credit?.amount ?? change.amount ?? balance, currency);
  return {
    pay: `Payment of ${amountText} from ${studentName}`,
    discount: `Discount of ${amountText} for ${studentName}`,
    waive: `Waive ${amountText} for ${studentName}`,
    revert: `Revert ${studentName}’s ${credit?.kind} of ${amountText}`,
    correct: `Correct ${studentName}’s due`,
    remove: `Remove ${studentName}’s due`,
  }[change.type];
};

/** Returns `changeFee(fee, change)`, which rejects with a FeeRuleError if a rule refuses `change`. */
export const useChangeFee = () => {
  const enqueueWrite = useEnqueueWrite();
  return async (fee, fields) => {
    const change = { id: randomUUID(), ...fields };
    const changedFee = applyFeeChange(fee, change, getChangeTime(fee));
    await enqueueWrite({
      kind: FEE_KIND,
      label: describeChange(fee, change),
      request: feesApi.buildChangeRequest(fee.id, change),
      scopes: [getFeeScope(fee.id)],
      details: { fee, change },
    });
    return changedFee;
  };
};

const buildNewFee = ({ listing, batch, enrolment, terms }) =>
  buildFee(
    {
      ...terms,
      id: randomUUID(),
      currency: listing.currency,
      enrolmentId: enrolment.id,
      studentId: enrolment.studentId,
      studentName: enrolment.studentName,
      hasApp: enrolment.learnerId !== null,
      batchId: batch.id,
      batchName: batch.name,
      listingId: listing.id,
      listingName: listing.name,
      utcOffsetMinutes: listing.utcOffsetMinutes,
    },
    getDateAtOffset(listing.utcOffsetMinutes),
  );

/** Returns `createFees({listing, batch, enrolments, terms})`; `terms` follow `feeTermsSchema`. */
export const useCreateFees = () => {
  const enqueueWrite = useEnqueueWrite();
  return ({ listing, batch, enrolments, terms }) => {
    const newFees = enrolments.map((enrolment) =>
      buildNewFee({ listing, batch, enrolment, terms }),
    );
    const payers =
      newFees.length === 1
        ? newFees[0].studentName
        : `${formatCount(newFees.length, 'student')} of ${batch.name}`;
    return enqueueWrite({
      kind: FEE_KIND,
      label: `Due of ${formatMoney(terms.amount, listing.currency)} for ${payers}`,
      request: feesApi.buildCreationRequest({
        ...terms,
        currency: listing.currency,
        dues: newFees.map(({ id, enrolmentId }) => ({ id, enrolmentId })),
      }),
      scopes: newFees.map(({ id }) => getFeeScope(id)),
      details: { newFees },
    });
  };
};

/** Returns `setMonthlyFee(batch, settings)`. Null `settings` stop the monthly fee. */
export const useSetMonthlyFee = () => {
  const enqueueWrite = useEnqueueWrite();
  return (batch, settings) =>
    enqueueWrite({
      kind: MONTHLY_FEE_KIND,
      label: settings
        ? `Monthly fee of ${formatMoney(settings.amount, settings.currency)} for ${batch.name}`
        : `Stop the monthly fee of ${batch.name}`,
      request: feesApi.buildMonthlyFeeRequest(batch.id, settings),
      scopes: [`monthlyFee:${batch.id}`],
      details: { batchId: batch.id, settings },
    });
};
