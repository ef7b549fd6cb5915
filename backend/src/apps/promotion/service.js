export { getPromotion } from './figures.js';
export { buildPoster } from './poster.js';
export { getPreviewImage, PREVIEW_IMAGE_PATH } from './previewImage.js';
export { buildListingPage, findPublicListing } from './publicPage.js';
export { buildRobotsText, buildSitemap, buildSitemapPart } from './sitemap.js';
export { countView, deleteOldViews, recordListingView } from './views.js';
