import { TextField } from './TextField';

/** The form holds the text as typed; `createPhoneSchema` converts it. */
export const PhoneField = (props) => (
  <TextField label="Phone" icon="call-outline" inputMode="tel" autoComplete="off" {...props} />
);
