import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import * as queries from './queries.js';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/**
 * Raises a report if the public `text` holds an abusive word. It never refuses the save, since real
 * names trip the filter. Text that an admin has dismissed is not reported again.
 */
export const flagAbusiveText = async ({ db, clock }, { targetType, targetId, authorId, text }) => {
  if (!matcher.hasMatch(text)) return;
  const target = { targetType, targetId, reporterId: null };
  if (await queries.findMatchingReport(db, { ...target, excerpt: text, resolution: 'dismiss' }))
    return;
  const updatedCount = await queries.updateOpenReports(db, target, { excerpt: text });
  if (updatedCount > 0) return;
  await queries.insertReport(db, {
    ...target,
    authorId,
    excerpt: text,
    reason: 'abusive',
    createdAt: clock.now(),
  });
};
