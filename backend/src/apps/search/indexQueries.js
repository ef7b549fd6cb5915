import { queryRows } from '../../platform/database.js';

/** Serializes the indexing of each listing. Locking in id order avoids deadlocks. */
export const lockListings = (db, ids) =>
  db.raw('select from listings where id = any(:ids) order by id for no key update', { ids });

export const listPublishedListings = (db, ids) =>
  queryRows(
    db,
    `select listings.*,
       (select upload_id from listing_photos where listing_id = listings.id
        order by position limit 1) as cover_id,
       (select coalesce(json_agg(json_build_object('period', period, 'amount', amount)), '[]')
        from fee_plans where listing_id = listings.id) as fee_plans,
       (select coalesce(json_agg(json_build_object('subject', subject, 'gradeFrom', grade_from,
          'gradeTo', grade_to, 'level', level, 'boards', boards, 'mediums', mediums, 'exams', exams)
          order by position), '[]')
        from offerings where listing_id = listings.id) as offerings
     from listings where id = any(:ids) and published`,
    { ids },
  );

export const listListingIds = (db, afterId, limit) =>
  db('listings')
    .modify((query) => afterId && query.where('id', '>', afterId))
    .orderBy('id')
    .limit(limit)
    .pluck('id');

export const deleteDocuments = (db, ids) =>
  db.raw(
    `with card as (delete from search_cards where listing_id = any(:ids) returning *)
     delete from search_entries entry using card, unnest(card.terms) as card_term
     where (entry.term, entry.cell, entry.listing_id) = (card_term, card.cell, card.listing_id)`,
    { ids },
  );

/** Only the entries of word and name terms hold the name, since only they are searched by it. */
export const insertDocuments = (db, documents) =>
  db.raw(
    `with document as (
       select * from json_to_recordset(:documents) as ("listingId" uuid, terms integer[],
         "cardJson" text, "coverId" uuid, lat float8, lng float8,
         x float8, y float8, z float8, cell integer, zone integer, "feeKey" bigint,
         "ratingKey" bigint, "travelSquaredChord" float8, facets varbit, "offeringFacets" varbit[],
         "planKeys" bigint[], "nameText" text)
     ), card as (
       insert into search_cards (listing_id, cover_id, lat, lng, cell, card_json, terms)
       select "listingId", "coverId", lat, lng, cell, "cardJson", terms from document
     )
     insert into search_entries (listing_id, term, x, y, z, cell, zone, fee_key, rating_key,
       travel_squared_chord, facets, offering_facets, plan_keys, name_text)
     select "listingId", term, x, y, z, cell, zone, "feeKey", "ratingKey", "travelSquaredChord",
       facets, "offeringFacets", "planKeys", case when term < 0 then "nameText" end
     from document, unnest(terms) as term`,
    { documents: JSON.stringify(documents) },
  );

export const findIndexVersion = (db) => db('searchIndexVersions').first();

export const replaceIndexVersion = async (db, fingerprint) => {
  await db('searchIndexVersions').delete();
  await db('searchIndexVersions').insert({ fingerprint });
};
