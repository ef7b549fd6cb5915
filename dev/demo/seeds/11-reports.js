import { createReport } from '@chalklane/backend/apps/moderation/service';
import { HOUR_MS } from '@chalklane/common/durations';

export const seedRecords = async (context, { parents, listings }) => {
  const reports = [
    {
      targetType: 'listing',
      targetId: listings.at(20).id,
      reason: 'misleading',
      note: 'They asked for an admission fee that isn’t on the listing.',
    },
    {
      targetType: 'listing',
      targetId: listings.at(45).id,
      reason: 'other',
      note: 'We went twice and the centre seems to have closed.',
    },
  ];
  for (const [index, report] of reports.entries()) {
    const clock = { now: () => new Date(context.clock.now() - (20 - index * 15) * HOUR_MS) };
    await createReport({ ...context, clock }, parents[index], report);
  }
};
