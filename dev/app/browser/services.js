import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { tokenStore } from './tokenStore';

/** Stand-ins for the services that cannot run in a browser. */
export const platformServices = { DateTimePicker, files, tokenStore };
