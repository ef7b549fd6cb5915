import { ListingEditorScreen } from '../../screens/provider/listingEditor/ListingEditorScreen';
import { ListingPreviewScreen } from '../../screens/provider/listingEditor/ListingPreviewScreen';
import { MyListingsScreen } from '../../screens/provider/myListings/MyListingsScreen';

export const listingScreens = [
  { name: 'MyListings', component: MyListingsScreen, path: 'my-listings' },
  { name: 'ListingEditor', component: ListingEditorScreen, path: 'listing-editor/:listingId?' },
  { name: 'ListingPreview', component: ListingPreviewScreen, path: 'listing-preview/:listingId' },
].map((screen) => ({ ...screen, audiences: ['provider'] }));
