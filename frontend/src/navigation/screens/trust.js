import { YourDataScreen } from '../../screens/account/YourDataScreen';
import { ReportsScreen } from '../../screens/admin/reports/ReportsScreen';
import { VerificationQueueScreen } from '../../screens/admin/verification/VerificationQueueScreen';
import { VerificationReviewScreen } from '../../screens/admin/verification/VerificationReviewScreen';
import { VerificationScreen } from '../../screens/provider/verification/VerificationScreen';
import { ReportScreen } from '../../screens/shared/ReportScreen';

const ALL_ROLES = ['learner', 'provider', 'admin'];

export const trustScreens = [
  {
    name: 'Verification',
    component: VerificationScreen,
    audiences: ['provider'],
    path: 'verification/:listingId?',
  },
  { name: 'VerificationQueue', component: VerificationQueueScreen, audiences: ['admin'], path: '' },
  {
    name: 'VerificationReview',
    component: VerificationReviewScreen,
    audiences: ['admin'],
    path: 'verification-requests/:requestId',
  },
  { name: 'Reports', component: ReportsScreen, audiences: ['admin'], path: 'reports' },
  {
    name: 'Report',
    component: ReportScreen,
    audiences: ALL_ROLES,
    path: 'report/:targetType/:targetId',
  },
  { name: 'YourData', component: YourDataScreen, audiences: ALL_ROLES, path: 'your-data' },
];
