export const up = (db) =>
  db.raw(`
    create table updates (
      id uuid primary key default gen_random_uuid(),
      listing_id uuid not null references listings on delete cascade,
      batch_id uuid references batches on delete cascade,
      title text not null check (char_length(title) between 1 and 80),
      body text not null check (char_length(body) between 1 and 1000),
      sent_at timestamptz(3) not null,
      -- The date in the listing's time zone, which the daily limit counts by.
      sent_on date not null,
      -- The students addressed, those of them with a linked account, and the distinct accounts.
      recipient_count integer not null check (recipient_count > 0),
      linked_count integer not null,
      account_count integer not null,
      read_count integer not null default 0 check (read_count <= account_count),
      -- When the notifications were created.
      notified_at timestamptz(3)
    );
    create index on updates (listing_id, sent_at desc, id desc);
    create index on updates (listing_id, sent_on);
    create index on updates (batch_id) where batch_id is not null;

    create table update_recipients (
      update_id uuid not null references updates on delete cascade,
      learner_id uuid not null references users on delete cascade,
      read_at timestamptz(3),
      primary key (update_id, learner_id)
    );
    create index on update_recipients (learner_id);
  `);

export const down = (db) => db.raw('drop table update_recipients, updates');
