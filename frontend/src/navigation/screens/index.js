import { TABS } from '../tabs';
import { accountScreens } from './accounts';
import { attendanceScreens } from './attendance';
import { batchScreens } from './batches';
import { discoveryScreens } from './discovery';
import { feeScreens } from './fees';
import { leadScreens } from './leads';
import { listingScreens } from './listings';
import { providerScreens } from './provider';
import { trustScreens } from './trust';

/**
 * @typedef {object} ScreenDefinition
 * @property {string} name
 * @property {React.ComponentType} component
 * @property {string[]} audiences see `getAudience`
 * @property {string} [path] its deep link, such as `leads/:leadId`. Notifications store these paths.
 */
const SCREENS = [
  ...accountScreens,
  ...attendanceScreens,
  ...batchScreens,
  ...discoveryScreens,
  ...feeScreens,
  ...leadScreens,
  ...listingScreens,
  ...providerScreens,
  ...trustScreens,
];

export const listTabScreens = (audience) =>
  (TABS[audience] ?? []).map((tab) => ({
    ...tab,
    ...SCREENS.find(({ name }) => name === tab.name),
  }));

export const listStackScreens = (audience) =>
  SCREENS.filter(
    ({ name, audiences }) =>
      audiences.includes(audience) && !TABS[audience]?.some((tab) => tab.name === name),
  );
