import { MyFeesScreen } from '../../screens/learner/MyFeesScreen';
import { DashboardScreen } from '../../screens/provider/dashboard/DashboardScreen';
import { FeeEditorScreen } from '../../screens/provider/fees/FeeEditorScreen';
import { FeesScreen } from '../../screens/provider/fees/FeesScreen';
import { StudentFeesScreen } from '../../screens/provider/fees/StudentFeesScreen';
import { MonthlyFeeScreen } from '../../screens/provider/monthlyFee/MonthlyFeeScreen';
import { MonthlyFeesScreen } from '../../screens/provider/monthlyFee/MonthlyFeesScreen';
import { FeeScreen } from '../../screens/shared/fee/FeeScreen';

const audiences = ['provider'];

export const feeScreens = [
  { name: 'Dashboard', component: DashboardScreen, audiences, path: '' },
  { name: 'Fees', component: FeesScreen, audiences, path: 'fees' },
  { name: 'Fee', component: FeeScreen, audiences: ['provider', 'learner'], path: 'fees/:feeId' },
  { name: 'FeeEditor', component: FeeEditorScreen, audiences, path: 'new-due' },
  { name: 'MonthlyFees', component: MonthlyFeesScreen, audiences, path: 'monthly-fees' },
  { name: 'MonthlyFee', component: MonthlyFeeScreen, audiences, path: 'monthly-fees/:batchId' },
  { name: 'StudentFees', component: StudentFeesScreen, audiences, path: 'student-fees/:studentId' },
  { name: 'MyFees', component: MyFeesScreen, audiences: ['learner'], path: 'my-fees' },
];
