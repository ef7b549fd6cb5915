export const up = (db) =>
  db.raw(`
    -- A state, or the part of a state that is in one time zone.
    create table place_regions (
      id smallint primary key,
      code text not null,
      name text not null,
      time_zone text not null,
      currency text not null
    );

    -- One row for each name of a place, stored in key order so that a prefix scan is sequential.
    -- The loader is the only writer, and a foreign key would triple its run time.
    create table place_names (
      key text collate "C" not null,
      is_alias boolean not null,
      region_id smallint not null,
      place_id integer not null,
      lat real not null,
      lng real not null,
      -- log10 of a town's population; other places are ranked on the same scale.
      prominence real not null,
      -- Set on the rows that can be the nearest place to a point.
      cell integer,
      precision text not null check (precision in ('locality', 'postcode', 'town')),
      country text not null,
      name text not null,
      parent_name text,
      postcode text
    );
    create index on place_names (key) with (fillfactor = 100);
    create index place_names_prominent on place_names (key) with (fillfactor = 100)
      where prominence >= 3.75;
    create index on place_names (cell) where cell is not null;
  `);

export const down = (db) => db.raw('drop table place_names, place_regions');
