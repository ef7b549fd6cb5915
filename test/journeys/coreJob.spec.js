import { expect, test } from '../support/fixtures.js';
import { publishNewListing } from '../support/listingEditor.js';
import { getButton, getField, getText } from '../support/screen.js';
import { signUp } from '../support/signIn.js';

test('a new tutor in Koramangala is found from Indiranagar, and answers the enquiry', async ({
  backend,
  openApp,
}) => {
  const tutorPage = await openApp();
  await signUp(tutorPage, backend, { role: 'provider', name: 'Ravi Kumar' });
  await publishNewListing(tutorPage, {
    name: 'Ravi’s Study Room',
    address: '5th Block, Koramangala, Bengaluru 560095',
    subjectChips: ['Physics', 'Class 12', 'CBSE'],
  });
  await getButton(tutorPage, 'Done').click();

  const parentPage = await openApp();
  await signUp(parentPage, backend, {
    role: 'learner',
    name: 'Leela Menon',
    homeAddress: 'Indiranagar, Bengaluru',
  });
  await getField(parentPage, 'Search').fill('12th cbse physics');
  await getField(parentPage, 'Search').press('Enter');
  await getButton(parentPage, /^Ravi’s Study Room .*[3-6]\.\d km/).click();
  await getButton(parentPage, 'Enquire').click();
  await getField(parentPage, 'Your message').fill('Is there a seat for my son?');
  await getButton(parentPage, 'Send enquiry').click();

  await getButton(tutorPage, /1 New lead/i).click();
  await getButton(tutorPage, /Leela Menon/).click();
  await expect(getText(tutorPage, 'Is there a seat for my son?')).toBeVisible();
  await getField(tutorPage, 'Message').fill('Yes, come on Monday at four.');
  await getButton(tutorPage, 'Send').click();

  await expect(getText(parentPage, 'Yes, come on Monday at four.')).toBeVisible();
});
