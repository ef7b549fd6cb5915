import { queryRows } from '../../platform/database.js';

const CARD_COLUMNS =
  'card.listing_id as id, card_json as "cardJson", cover_id as "coverId", lat, lng';

export const listCardRows = (db, ids) =>
  queryRows(
    db,
    `select ${CARD_COLUMNS}
     from unnest(cast(:ids as uuid[])) with ordinality as requested (listing_id, position)
     join search_cards as card using (listing_id) order by position`,
    { ids },
  );

/** Adds the cards to `pageSql`, which selects `listing_id, sort_key, plan_amount, total`. */
export const selectWithCards = (pageSql) => `
  select ${CARD_COLUMNS}, sort_key as "sortKey", plan_amount as "planAmount", total
  from (${pageSql}) as page,
    lateral (select * from search_cards where listing_id = page.listing_id offset 0) as card
  order by sort_key, page.listing_id`;
