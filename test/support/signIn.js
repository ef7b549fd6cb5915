import { getSignInCode } from '../factories/users.js';
import { getButton, getField } from './screen.js';

/** Signs in as `email` with the code from the real mail. The Sign in screen must be open. */
export const submitEmailCode = async (page, backend, email) => {
  await getField(page, 'E-mail address').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').waitFor();
  await getField(page, '6-digit code').fill(getSignInCode(backend, email));
};
