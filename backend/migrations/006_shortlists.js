export const up = (db) =>
  db.raw(`
    create table shortlists (
      user_id uuid not null references users on delete cascade,
      listing_id uuid not null references listings on delete cascade,
      added_at timestamptz(3) not null default now(),
      primary key (user_id, listing_id)
    );
    create index on shortlists (listing_id, added_at);
  `);

export const down = (db) => db.raw('drop table shortlists');
