import { getToday } from '@chalklane/backend/platform/clock';
import { createProviderWithBatch, enrolLearner } from './batches.js';
import { createLearner } from './users.js';

/** Creates a due of ₹2,000. `fields` uses the names of `POST /fees`. */
export const createFee = (provider, enrolment, fields) =>
  provider.post('/fees', {
    enrolmentId: enrolment.id,
    amount: 200000,
    dueDate: '2099-01-05',
    ...fields,
  });

/** Pays the whole balance in cash today, unless `fields` says otherwise. */
export const payFee = (provider, fee, fields) =>
  provider.post(`/fees/${fee.id}/paid`, { amount: fee.balance, method: 'cash', ...fields });

/** Creates a provider whose one student is linked to a learner's account. */
export const createFeeParties = async (backend, listingFields) => {
  const { provider, listing, batch } = await createProviderWithBatch(backend, {}, listingFields);
  const learner = await createLearner(backend);
  const enrolment = await enrolLearner(provider, batch, learner);
  const today = getToday(backend.context, listing.timeZone);
  return { provider, listing, batch, learner, enrolment, today };
};

/** Creates both parties and one due. */
export const createPartiesWithFee = async (backend, feeFields) => {
  const parties = await createFeeParties(backend);
  return { ...parties, fee: await createFee(parties.provider, parties.enrolment, feeFields) };
};
