import { idParamsSchema } from '@chalklane/common/schemas/fields';
import { promotionSchema } from '@chalklane/common/schemas/promotion';
import { z } from 'zod';
import { sendAttachment } from '../../platform/documents/attachment.js';
import { renderPage } from '../../platform/pages/renderPage.js';
import * as promotion from './service.js';

const XML_TYPE = 'application/xml; charset=utf-8';

/** @returns {Viewer} */
const getViewer = ({ user, ip, headers }) => ({
  userId: user?.id,
  ipAddress: ip,
  userAgent: headers['user-agent'] ?? '',
});

const sendCacheable = (reply, contentType, content) => {
  reply.type(contentType).header('Cache-Control', 'public, max-age=3600');
  return content;
};

const respondWithListingPage = async (context, request, { reply }) => {
  // A cached copy would outlive unpublishing.
  reply.header('Cache-Control', 'no-cache');
  const listing = await promotion.findPublicListing(context, request.params.id);
  if (!listing) {
    return renderPage(reply.code(404), 'apps/promotion/listingMissing', {
      title: 'This listing isn’t available',
      appUrl: context.settings.appLinkPrefix,
    });
  }
  if (request.method === 'GET' && !request.query.preview) {
    await promotion.countView(context, listing, getViewer(request));
  }
  return renderPage(
    reply,
    'apps/promotion/listingPage',
    await promotion.buildListingPage(context, listing),
  );
};

export const routes = [
  {
    method: 'GET',
    url: '/l/:id',
    summary: 'The public web page of a published listing; with `preview`, no view is counted',
    isPublic: true,
    // A link that was cut short gets the "not available" page, so the id is checked by the service.
    params: z.object({ id: z.string().max(100) }),
    query: z.object({ preview: z.string().max(10).optional() }),
    response: z.string(),
    respond: respondWithListingPage,
  },
  {
    method: 'POST',
    url: '/listings/:id/views',
    summary: 'Count a view of a listing, once a day for each viewer',
    isPublic: true,
    params: idParamsSchema,
    status: 204,
    // Not a `write`: it is idempotent by itself, and a stored key would record who looked at what.
    respond: (context, request) =>
      promotion.recordListingView(context, request.params.id, getViewer(request)),
  },
  {
    method: 'GET',
    url: '/listings/:id/promotion',
    summary: 'A listing’s link, and its views, shortlists, enquiries and enrolments over 30 days',
    roles: ['provider'],
    params: idParamsSchema,
    response: promotionSchema,
    respond: (context, { user, params }) => promotion.getPromotion(context, user, params.id),
  },
  {
    method: 'GET',
    url: '/listings/:id/poster.pdf',
    summary: 'A printable A4 poster of a published listing',
    roles: ['provider'],
    params: idParamsSchema,
    respond: async (context, { user, params }, { reply }) =>
      sendAttachment(reply, 'poster.pdf', await promotion.buildPoster(context, user, params.id)),
  },
  {
    method: 'GET',
    url: promotion.PREVIEW_IMAGE_PATH,
    summary: 'The link preview of a listing without photos',
    isPublic: true,
    respond: async (_context, _request, { reply }) =>
      sendCacheable(reply, 'image/png', await promotion.getPreviewImage()),
  },
  {
    method: 'GET',
    url: '/sitemap.xml',
    summary: 'The public pages, or an index of the sitemap’s parts if there are many',
    isPublic: true,
    response: z.string(),
    respond: async (context, _request, { reply }) =>
      sendCacheable(reply, XML_TYPE, await promotion.buildSitemap(context)),
  },
  {
    method: 'GET',
    url: '/sitemap-:idPrefix.xml',
    summary: 'The public pages whose id starts with two given hex digits',
    isPublic: true,
    params: z.object({ idPrefix: z.string().regex(/^[0-9a-f]{2}$/) }),
    response: z.string(),
    respond: async (context, { params }, { reply }) =>
      sendCacheable(reply, XML_TYPE, await promotion.buildSitemapPart(context, params.idPrefix)),
  },
  {
    method: 'GET',
    url: '/robots.txt',
    summary: 'What crawlers may read',
    isPublic: true,
    response: z.string(),
    respond: (context, _request, { reply }) =>
      sendCacheable(reply, 'text/plain; charset=utf-8', promotion.buildRobotsText(context)),
  },
];
