export { listListingCards } from './cards.js';
export { ensureSearchIndex, indexListings } from './indexing.js';
export { searchMap } from './map.js';
export { searchListings } from './results.js';
export { suggestListings } from './suggestions.js';
