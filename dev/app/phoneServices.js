import { DateTimePicker } from '@chalklane/frontend/src/services/DateTimePicker';
import { files } from '@chalklane/frontend/src/services/files';
import { map } from '@chalklane/frontend/src/services/map';
import { tokenStore } from '@chalklane/frontend/src/services/tokenStore';

/** The real services, without Crashlytics, which Expo Go lacks. */
export const platformServices = { DateTimePicker, files, map, tokenStore };
