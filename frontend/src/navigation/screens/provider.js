import { MoreScreen } from '../../screens/provider/MoreScreen';
import { PendingChangesScreen } from '../../screens/provider/PendingChangesScreen';

const audiences = ['provider'];

export const providerScreens = [
  { name: 'More', component: MoreScreen, audiences, path: 'more' },
  { name: 'PendingChanges', component: PendingChangesScreen, audiences, path: 'pending-changes' },
];
