import { deleteExpiredIdempotencyKeys } from '../../platform/http/idempotency.js';
import { releaseAbandonedJobs } from '../../platform/jobs.js';
import { deleteExpiredRateLimits } from '../../platform/rateLimits.js';

export const jobs = [
  {
    name: 'deleteExpiredIdempotencyKeys',
    schedule: '10 21 * * *',
    run: deleteExpiredIdempotencyKeys,
  },
  { name: 'deleteExpiredRateLimits', schedule: '20 * * * *', run: deleteExpiredRateLimits },
  { name: 'releaseAbandonedJobs', schedule: '*/5 * * * *', run: releaseAbandonedJobs },
];
