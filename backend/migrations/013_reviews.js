export const up = (db) =>
  db.raw(`
    create table reviews (
      id uuid primary key default gen_random_uuid(),
      listing_id uuid not null references listings on delete cascade,
      learner_id uuid not null references users on delete cascade,
      stars integer not null check (stars between 1 and 5),
      text text not null default '' check (char_length(text) <= 1000),
      reply text check (char_length(reply) between 1 and 1000),
      created_at timestamptz(3) not null default now(),
      edited_at timestamptz(3),
      unique (learner_id, listing_id)
    );
    create index on reviews (listing_id, created_at desc, id desc) include (stars);

    -- A learner whose review of a listing was removed by an admin.
    create table review_bans (
      learner_id uuid not null references users on delete cascade,
      listing_id uuid not null references listings on delete cascade,
      primary key (learner_id, listing_id)
    );
    create index on review_bans (listing_id);
  `);

export const down = (db) => db.raw('drop table review_bans, reviews');
