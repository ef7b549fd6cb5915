import { NotificationSettingsScreen } from '../../screens/account/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/account/NotificationsScreen';
import { EnquiryScreen } from '../../screens/learner/EnquiryScreen';
import { MessagesScreen } from '../../screens/learner/MessagesScreen';
import { LeadsScreen } from '../../screens/provider/leads/LeadsScreen';
import { ThreadScreen } from '../../screens/shared/thread/ThreadScreen';

const ALL_ROLES = ['learner', 'provider', 'admin'];

export const leadScreens = [
  { name: 'Enquiry', component: EnquiryScreen, audiences: ['learner'], path: 'enquiry/:listingId' },
  { name: 'Messages', component: MessagesScreen, audiences: ['learner'], path: 'messages' },
  { name: 'Leads', component: LeadsScreen, audiences: ['provider'], path: 'leads' },
  // An admin who follows a lead's link is shown "Not found", like anyone else who is not a party.
  { name: 'Thread', component: ThreadScreen, audiences: ALL_ROLES, path: 'leads/:leadId' },
  {
    name: 'Notifications',
    component: NotificationsScreen,
    audiences: ALL_ROLES,
    path: 'notifications',
  },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    audiences: ALL_ROLES,
    path: 'notification-settings',
  },
];
