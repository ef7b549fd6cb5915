import { Eta } from 'eta';
import { PREVIEW_IMAGE_PATH } from './previewImage.js';
import * as queries from './queries.js';

// Past this count, the sitemap is an index of 256 parts, one for each first byte of an id.
const MAX_UNSPLIT_COUNT = 5000;
// The limit of the sitemap protocol.
const MAX_URLS_PER_PART = 50_000;

const ID_PREFIXES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

const TEMPLATE = `<?xml version="1.0" encoding="UTF-8"?>
<<%= it.rootTag %> xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">
<% for (const { url, updatedAt } of it.entries) { %>
<<%= it.entryTag %>><loc><%= url %></loc><% if (updatedAt) { %><lastmod><%= updatedAt %></lastmod><% } %></<%= it.entryTag %>>
<% } %>
</<%= it.rootTag %>>`;

const eta = new Eta();

const listEntries = async ({ db, settings }, idPrefix, limit) => {
  const listings = await queries.listPublishedListings(db, {
    firstId: idPrefix.padEnd(32, '0'),
    lastId: idPrefix.padEnd(32, 'f'),
    limit,
  });
  return listings.map(({ id, updatedAt }) => ({ url: `${settings.publicUrl}/l/${id}`, updatedAt }));
};

const renderUrlSet = (entries) =>
  eta.renderString(TEMPLATE, { rootTag: 'urlset', entryTag: 'url', entries });

export const buildSitemapPart = async (context, idPrefix) =>
  renderUrlSet(await listEntries(context, idPrefix, MAX_URLS_PER_PART));

export const buildSitemap = async (context) => {
  const entries = await listEntries(context, '', MAX_UNSPLIT_COUNT + 1);
  if (entries.length <= MAX_UNSPLIT_COUNT) return renderUrlSet(entries);
  return eta.renderString(TEMPLATE, {
    rootTag: 'sitemapindex',
    entryTag: 'sitemap',
    entries: ID_PREFIXES.map((prefix) => ({
      url: `${context.settings.publicUrl}/sitemap-${prefix}.xml`,
    })),
  });
};

/** Lets crawlers read the public pages and their photos, and none of the API. */
export const buildRobotsText = ({ settings }) =>
  [
    'User-agent: *',
    ...['/l/', '/uploads/', '/sitemap', PREVIEW_IMAGE_PATH].map((path) => `Allow: ${path}`),
    'Disallow: /',
    `Sitemap: ${settings.publicUrl}/sitemap.xml\n`,
  ].join('\n');
