import { maybeCompleteAuthSession } from 'expo-web-browser';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { MapView } from './map/MapView';
import { tokenStore } from './tokenStore';

// In the pop-up of a social sign-in, this hands the provider's answer to the window that opened it.
maybeCompleteAuthSession();

/** Stand-ins for the services that cannot run in a browser. */
export const platformServices = {
  DateTimePicker,
  files,
  map: { isAvailable: true, MapView },
  tokenStore,
};
