import { rebuildSearchIndex } from './indexing.js';

export const commands = [
  {
    name: 'reindex',
    parameters: [],
    summary: 'Rebuild the search index from the listings',
    run: rebuildSearchIndex,
  },
];
