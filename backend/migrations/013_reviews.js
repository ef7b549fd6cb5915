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
  `);

export const down = (db) => db.raw('drop table reviews');
