import { MAX_TOTAL } from '@chalklane/common/schemas/search';
import { formatCount } from '@chalklane/common/text';

/** "23 results", or "1,000+ results" where the server stops counting. */
export const formatResultCount = (total) =>
  total >= MAX_TOTAL
    ? `${MAX_TOTAL.toLocaleString('en-IN')}+ results`
    : formatCount(total, 'result');
