/** The listing editor's steps. Each `complete…Step` expects its step to be open, and taps Next. */
import { getButton, getField, getText } from './screen.js';

export const selectChips = async (page, names) => {
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
};

export const tapNext = (page) => getButton(page, 'Next').click();

/** Opens a section from the overview. */
export const openSection = (page, label) => getButton(page, new RegExp(`^${label} `)).click();

export const completeBasicsStep = async (
  page,
  { name = 'Ravi’s Maths Classes', category = 'Tuition' } = {},
) => {
  await getField(page, 'Listing name').fill(name);
  await page.getByRole('radio', { name: new RegExp(`^${category}`) }).click();
  await tapNext(page);
};

/** `subjectChips` holds the labels of subjects, and for tuition also of classes and boards. */
export const completeSubjectsStep = async (
  page,
  { subjectChips = ['Maths', 'Science', 'Class 8', 'Class 10', 'CBSE', 'ICSE'] } = {},
) => {
  await selectChips(page, subjectChips);
  await tapNext(page);
};

/** Types `address` and confirms its best match. */
export const enterAddress = async (page, address) => {
  await getField(page, 'Address').fill(address);
  await page.getByRole('group', { name: 'Matching places' }).getByRole('button').first().click();
};

export const completeAddressStep = async (
  page,
  { address = '5th Block, Koramangala, Bengaluru 560095' } = {},
) => {
  await enterAddress(page, address);
  await tapNext(page);
};

export const completeTimingsStep = async (page) => {
  await getButton(page, 'Mon–Fri').click();
  await tapNext(page);
};

export const completeFeesStep = async (page, { monthlyFee = '2500' } = {}) => {
  await getField(page, 'Amount').fill(monthlyFee);
  await tapNext(page);
};

/**
 * Goes from the empty editor to "Your listing is live", whose Done button leaves the editor.
 * `listing` takes the options of all the steps.
 */
export const publishNewListing = async (page, listing) => {
  await completeBasicsStep(page, listing);
  await completeSubjectsStep(page, listing);
  await completeAddressStep(page, listing);
  await completeTimingsStep(page);
  await completeFeesStep(page, listing);
  await getText(page, 'Review and publish').waitFor();
  await getButton(page, 'Publish').click();
  await getText(page, 'Your listing is live').waitFor();
};
