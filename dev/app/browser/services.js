import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { MapView } from './map/MapView';
import { tokenStore } from './tokenStore';

/** Stand-ins for the services that cannot run in a browser. */
export const platformServices = {
  DateTimePicker,
  files,
  map: { isAvailable: true, MapView },
  tokenStore,
};
