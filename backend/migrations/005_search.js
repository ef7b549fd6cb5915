export const up = (db) =>
  db.raw(`
    -- One row per published listing. "terms" and "cell" locate its rows in search_entries.
    create table search_cards (
      listing_id uuid primary key,
      cover_id uuid,
      lat double precision not null,
      lng double precision not null,
      cell integer not null,
      card_json text not null,
      terms integer[] not null
    );

    -- One row per published listing and term, with every value that a search filters or sorts on.
    -- Searches read the indexes alone, which needs a current visibility map: hence frequent vacuums.
    create table search_entries (
      listing_id uuid not null,
      x double precision not null,
      y double precision not null,
      z double precision not null,
      fee_key bigint not null,
      rating_key bigint not null,
      travel_squared_chord double precision not null,
      cell integer not null,
      zone integer not null,
      term integer not null,
      facets bit varying not null,
      offering_facets bit varying[],
      plan_keys bigint[] not null,
      name_text text collate "C"
    ) with (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

    create index search_entries_by_cell on search_entries (term, cell) include (x, y, z, listing_id,
      fee_key, rating_key, travel_squared_chord, facets, plan_keys, offering_facets, name_text);
    create index search_entries_by_fee on search_entries (zone, fee_key, listing_id)
      include (x, y, z, travel_squared_chord, facets, plan_keys, offering_facets)
      where term = 0;
    create index search_entries_by_rating on search_entries (zone, rating_key, listing_id)
      include (x, y, z, fee_key, travel_squared_chord, facets, plan_keys, offering_facets)
      where term = 0;

    create table search_index_versions (fingerprint text primary key);
  `);

export const down = (db) =>
  db.raw('drop table search_index_versions, search_entries, search_cards');
