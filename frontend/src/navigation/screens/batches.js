import { JoinClassScreen } from '../../screens/learner/JoinClassScreen';
import { UpdatesScreen } from '../../screens/learner/UpdatesScreen';
import { BatchEditorScreen } from '../../screens/provider/batches/BatchEditorScreen';
import { BatchesScreen } from '../../screens/provider/batches/BatchesScreen';
import { BatchScreen } from '../../screens/provider/batches/BatchScreen';
import { ConvertLeadScreen } from '../../screens/provider/batches/ConvertLeadScreen';
import { NotifyScreen } from '../../screens/provider/notify/NotifyScreen';
import { RosterImportScreen } from '../../screens/provider/rosterImport/RosterImportScreen';
import { StudentScreen } from '../../screens/provider/students/StudentScreen';
import { StudentsScreen } from '../../screens/provider/students/StudentsScreen';

const audiences = ['provider'];

export const batchScreens = [
  { name: 'Batches', component: BatchesScreen, audiences, path: 'batches' },
  { name: 'Batch', component: BatchScreen, audiences, path: 'batches/:batchId' },
  { name: 'BatchEditor', component: BatchEditorScreen, audiences, path: 'batch-editor/:batchId?' },
  {
    name: 'RosterImport',
    component: RosterImportScreen,
    audiences,
    path: 'batches/:batchId/import',
  },
  { name: 'ConvertLead', component: ConvertLeadScreen, audiences, path: 'leads/:leadId/convert' },
  { name: 'Students', component: StudentsScreen, audiences, path: 'students' },
  { name: 'Student', component: StudentScreen, audiences, path: 'students/:studentId' },
  { name: 'Notify', component: NotifyScreen, audiences, path: 'notify' },
  {
    name: 'JoinClass',
    component: JoinClassScreen,
    audiences: ['guest', 'learner', 'provider'],
    path: 'join/:code?',
  },
  { name: 'Updates', component: UpdatesScreen, audiences: ['learner'], path: 'updates' },
];
