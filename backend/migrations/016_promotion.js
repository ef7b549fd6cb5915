export const up = (db) =>
  db.raw(`
    create table listing_views (
      listing_id uuid not null references listings on delete cascade,
      date date not null,
      view_count integer not null,
      primary key (listing_id, date)
    );

    -- A keyed hash of listing, date and viewer, kept just long enough to count a viewer once a day.
    create table counted_views (
      view_hash text primary key,
      counted_at timestamptz not null
    );
  `);

export const down = (db) => db.raw('drop table counted_views, listing_views');
