import { batchRoutes } from './batchRoutes.js';
import { enrolmentRoutes } from './enrolmentRoutes.js';
import { importRoutes } from './importRoutes.js';
import { inviteRoutes } from './inviteRoutes.js';
import { studentRoutes } from './studentRoutes.js';

export const routes = [
  ...batchRoutes,
  ...enrolmentRoutes,
  ...studentRoutes,
  ...inviteRoutes,
  ...importRoutes,
];
