import { DAY_MS } from '@chalklane/common/durations';
import { REPORT_TARGETS } from '@chalklane/common/moderation';
import { acquireLock } from '../../platform/database.js';
import { ConflictError, requireFound, ValidationError } from '../../platform/errors.js';
import { consumeRateLimit } from '../../platform/rateLimits.js';
import * as queries from './queries.js';
import { applyResolution } from './resolutions.js';
import { loadTarget } from './targets.js';

const REPORTS_PER_USER = {
  name: 'reportsPerUser',
  max: 20,
  windowMs: DAY_MS,
  message: 'You can send 20 reports a day. Please try again tomorrow.',
};

/** A user's second report of one target replaces the reason and note of their open one. */
export const createReport = async (context, user, { targetType, targetId, reason, note }) => {
  const { db, clock } = context;
  const { authorId, excerpt } = await loadTarget(context, user, targetType, targetId);
  if (authorId === user.id)
    throw new ConflictError('own_content', 'You can’t report what you wrote yourself');
  // The counter's row lock also serializes one user's concurrent reports.
  await consumeRateLimit(context, REPORTS_PER_USER, user.id);

  const target = { targetType, targetId, reporterId: user.id };
  const openReport = await queries.findMatchingReport(db, { ...target, resolvedAt: null });
  if (!openReport)
    return queries.insertReport(db, {
      ...target,
      authorId,
      excerpt,
      reason,
      note,
      createdAt: clock.now(),
    });
  await queries.updateOpenReports(db, target, { reason, note });
  return openReport.id;
};

export const getReport = async ({ db }, id) => requireFound(await queries.findReport(db, id));

export const listReports = ({ db }, { status, cursor }) =>
  status === 'open' ? queries.listOpenReports(db, cursor) : queries.listResolvedReports(db, cursor);

/** A dismissal closes this report alone. Any other resolution closes every report of its target. */
export const resolveReport = async (context, admin, id, resolution) => {
  const { targetType, targetId } = await getReport(context, id);
  if (!REPORT_TARGETS[targetType].resolutions.includes(resolution)) {
    throw new ValidationError({ resolution: `That action doesn’t apply to a ${targetType}` });
  }
  await acquireLock(context.db, `reportTarget:${targetId}`);
  const report = await getReport(context, id);
  if (report.resolution)
    throw new ConflictError('already_resolved', 'This report has already been resolved');

  await queries.updateOpenReports(
    context.db,
    resolution === 'dismiss' ? { id } : { targetType, targetId },
    {
      resolution,
      resolvedBy: admin.id,
      resolvedAt: context.clock.now(),
    },
  );
  if (resolution !== 'dismiss') await applyResolution(context, resolution, report);
};
