import { enrolLearner } from './batches.js';
import { createLearner } from './users.js';

/** Creates a learner who may review. `classroom` is the result of `createProviderWithBatch`. */
export const createEnrolledLearner = async (backend, { provider, batch }, columns) => {
  const learner = await createLearner(backend, columns);
  await enrolLearner(provider, batch, learner);
  return learner;
};

/** Creates a review of the classroom's listing by a new learner, and returns `{learner, review}`. */
export const createReview = async (backend, classroom, fields) => {
  const learner = await createEnrolledLearner(backend, classroom);
  const review = await learner.post(`/listings/${classroom.listing.id}/reviews`, {
    stars: 5,
    text: 'Patient, clear and always on time.',
    ...fields,
  });
  return { learner, review };
};
