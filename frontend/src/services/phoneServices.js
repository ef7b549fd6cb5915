import { crashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { map } from './map';
import { realtime } from './realtime';
import { tokenStore } from './tokenStore';

/** @type {Services} */
export const phoneServices = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  crashReporter,
  DateTimePicker,
  files,
  map,
  realtime,
  tokenStore,
};
