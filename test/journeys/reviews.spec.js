import { createProviderWithBatch } from '../factories/batches.js';
import { createEnrolledLearner, createReview } from '../factories/reviews.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getField, getText } from '../support/screen.js';

const REVIEW_TEXT = 'Fractions finally make sense.';

test('a learner reviews from the listing, and the provider replies', async ({
  backend,
  openApp,
}) => {
  const classroom = await createProviderWithBatch(backend);
  const path = `/listings/${classroom.listing.id}`;
  const learnerPage = await openApp({ as: await createEnrolledLearner(backend, classroom), path });
  await getButton(learnerPage, 'Write a review').click();
  await learnerPage.getByRole('radio', { name: '4 stars' }).click();
  await getField(learnerPage, 'What should others know?').fill(REVIEW_TEXT);
  await getButton(learnerPage, 'Post review').click();
  await expect(learnerPage.getByRole('progressbar', { name: '4 stars: 1 review' })).toBeVisible();

  const providerPage = await openApp({ as: classroom.provider, path: `${path}/reviews` });
  await expect(getText(providerPage, REVIEW_TEXT)).toBeVisible();
  await getButton(providerPage, 'Reply').click();
  await getField(providerPage, 'Your reply').fill('Thank you, Priya!');
  await getButton(providerPage, 'Post reply').click();
  await expect(getText(providerPage, 'Reply from Bright Minds Tuition')).toBeVisible();
});

test('a learner edits their review and then deletes it', async ({ backend, openApp }) => {
  const classroom = await createProviderWithBatch(backend);
  const { learner } = await createReview(backend, classroom);
  const page = await openApp({ as: learner, path: `/listings/${classroom.listing.id}/reviews` });
  await getButton(page, 'Edit your review').click();
  await page.getByRole('radio', { name: '2 stars' }).click();
  await getButton(page, 'Save changes').click();
  await expect(getText(page, /^2\.0$/)).toBeVisible();

  await getButton(page, 'Edit your review').click();
  await getButton(page, 'Delete your review').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'No reviews yet')).toBeVisible();
});
