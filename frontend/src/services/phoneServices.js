import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { map } from './map';
import { realtime } from './realtime';
import { tokenStore } from './tokenStore';

/** @type {Services} */
export const phoneServices = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  crashReporter: createCrashReporter(),
  DateTimePicker,
  files,
  map,
  realtime,
  tokenStore,
};
