import { generateEmail, getSignInCode } from '../factories/users.js';
import { getButton, getField } from './screen.js';

/** Signs in as `email` with the code from the real mail. The Sign in screen must be open. */
export const submitEmailCode = async (page, backend, email) => {
  await getField(page, 'E-mail address').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').waitFor();
  await getField(page, '6-digit code').fill(getSignInCode(backend, email));
};

const ROLE_TILES = { learner: /^I want to learn/, provider: /^I want to teach/ };

/** Chooses the role and fills in the profile. `homeAddress` is typed, and its first suggestion taken. */
export const completeProfile = async (page, { role, name, homeAddress }) => {
  await getButton(page, ROLE_TILES[role]).click();
  await getField(page, 'Your name').fill(name);
  if (homeAddress) {
    await getButton(page, /^Home location:/).click();
    await getField(page, 'Area, town or PIN code').fill(homeAddress);
    await getButton(page.getByRole('dialog'), /, /).first().click();
  }
  await getButton(page, /^Continue/).click();
};

/**
 * Creates an account from the Welcome screen. A learner ends on Home, and a provider in the
 * listing editor.
 * @returns {Promise<{email: string}>}
 */
export const signUp = async (page, backend, { email = generateEmail(), ...profile }) => {
  await getButton(page, 'Continue with e-mail').click();
  await submitEmailCode(page, backend, email);
  await completeProfile(page, profile);
  return { email };
};
