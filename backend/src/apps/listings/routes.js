import {
  BOARDS,
  CATEGORIES,
  EXAMS,
  FACILITIES,
  LEVELS,
  MEDIUMS,
  MODES,
  SUBCATEGORIES,
} from '@chalklane/common/catalogue';
import { catalogueSchema } from '@chalklane/common/schemas/catalogue';
import { createPageSchema, idParamsSchema } from '@chalklane/common/schemas/fields';
import {
  listingChangesSchema,
  listingSchema,
  newListingSchema,
  ownListingSchema,
  ownListingSummarySchema,
} from '@chalklane/common/schemas/listings';
import { buildSinglePage } from '../../platform/pagination.js';
import * as listings from './service.js';

/** What the routes that answer with the owner's view of a listing have in common. */
const OWNER_ROUTE = {
  roles: ['provider'],
  response: ownListingSchema,
  respond: (context, { user, params }, { recordId }) =>
    listings.getEditableListing(context, user, recordId ?? params.id),
};

export const routes = [
  {
    method: 'GET',
    url: '/catalogue',
    summary: 'The categories, subjects and other keys that listings and search use',
    isPublic: true,
    response: catalogueSchema,
    respond: () => ({
      categories: CATEGORIES,
      subcategories: SUBCATEGORIES,
      boards: BOARDS,
      exams: EXAMS,
      mediums: MEDIUMS,
      levels: LEVELS,
      facilities: FACILITIES,
      modes: MODES,
    }),
  },
  {
    method: 'GET',
    url: '/listings/:id',
    summary: 'A published listing, or an unpublished one for its owner and admins',
    isPublic: true,
    params: idParamsSchema,
    response: listingSchema,
    respond: (context, { user, params }) => listings.getListing(context, user, params.id),
  },
  {
    method: 'GET',
    url: '/my/listings',
    summary: 'All listings of the signed-in provider',
    roles: ['provider'],
    response: createPageSchema(ownListingSummarySchema),
    respond: async (context, { user }) =>
      buildSinglePage(await listings.listOwnerReplies(context, user)),
  },
  {
    ...OWNER_ROUTE,
    method: 'GET',
    url: '/my/listings/:id',
    summary: 'One listing of the signed-in provider, for the editor',
    params: idParamsSchema,
  },
  {
    ...OWNER_ROUTE,
    method: 'POST',
    url: '/listings',
    summary: 'Create a draft listing',
    body: newListingSchema,
    status: 201,
    write: (context, { user, body }) => listings.createListing(context, user, body),
  },
  {
    ...OWNER_ROUTE,
    method: 'PATCH',
    url: '/listings/:id',
    summary: 'Edit a listing; each array that is sent replaces the stored one',
    params: idParamsSchema,
    body: listingChangesSchema,
    write: (context, { user, params, body }) =>
      listings.updateListing(context, user, params.id, body),
  },
  {
    ...OWNER_ROUTE,
    method: 'POST',
    url: '/listings/:id/publish',
    summary: 'Make a complete listing searchable',
    params: idParamsSchema,
    write: (context, { user, params }) => listings.publishListing(context, user, params.id),
  },
  {
    ...OWNER_ROUTE,
    method: 'POST',
    url: '/listings/:id/unpublish',
    summary: 'Hide a listing from learners',
    params: idParamsSchema,
    write: (context, { user, params }) => listings.unpublishListing(context, user, params.id),
  },
  {
    ...OWNER_ROUTE,
    method: 'POST',
    url: '/listings/:id/duplicate',
    summary: 'Copy a listing into a draft for another branch',
    params: idParamsSchema,
    status: 201,
    write: (context, { user, params }) => listings.duplicateListing(context, user, params.id),
  },
  {
    method: 'DELETE',
    url: '/listings/:id',
    summary: 'Delete a draft that has never been published and has no batches',
    roles: ['provider'],
    params: idParamsSchema,
    write: (context, { user, params }) => listings.deleteDraft(context, user, params.id),
  },
];
