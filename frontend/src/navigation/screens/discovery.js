import { ReviewEditorScreen } from '../../screens/learner/ReviewEditorScreen';
import { ShortlistScreen } from '../../screens/learner/ShortlistScreen';
import { CompareScreen } from '../../screens/public/compare/CompareScreen';
import { HomeScreen } from '../../screens/public/home/HomeScreen';
import { ListingDetailScreen } from '../../screens/public/listing/ListingDetailScreen';
import { MapScreen } from '../../screens/public/map/MapScreen';
import { ResultsScreen } from '../../screens/public/ResultsScreen';
import { ReviewsScreen } from '../../screens/public/ReviewsScreen';

const SEARCHERS = ['guest', 'learner'];
const READERS = [...SEARCHERS, 'provider', 'admin'];

export const discoveryScreens = [
  { name: 'Home', component: HomeScreen, audiences: ['learner'], path: '' },
  { name: 'Browse', component: HomeScreen, audiences: ['guest'], path: 'browse' },
  { name: 'Results', component: ResultsScreen, audiences: SEARCHERS, path: 'results' },
  { name: 'Map', component: MapScreen, audiences: SEARCHERS, path: 'map' },
  { name: 'Compare', component: CompareScreen, audiences: SEARCHERS, path: 'compare' },
  { name: 'Shortlist', component: ShortlistScreen, audiences: ['learner'], path: 'shortlist' },
  {
    name: 'ListingDetail',
    component: ListingDetailScreen,
    audiences: READERS,
    path: 'listings/:listingId',
  },
  {
    name: 'Reviews',
    component: ReviewsScreen,
    audiences: READERS,
    path: 'listings/:listingId/reviews',
  },
  {
    name: 'ReviewEditor',
    component: ReviewEditorScreen,
    audiences: ['learner'],
    path: 'listings/:listingId/my-review',
  },
];
