export const up = (db) =>
  db.raw(`
    create table leads (
      id uuid primary key default gen_random_uuid(),
      listing_id uuid not null references listings on delete cascade,
      learner_id uuid not null references users on delete cascade,
      message text not null,
      preferred_time text,
      student_name text,
      share_phone boolean not null default false,
      status text not null default 'new' check (status in ('new', 'contacted', 'converted', 'lost')),
      note text not null default '',
      follow_up_date date,
      learner_unread_count integer not null default 0 check (learner_unread_count >= 0),
      provider_unread_count integer not null default 0 check (provider_unread_count >= 0),
      first_replied_at timestamptz(3),
      last_message_at timestamptz(3) not null default now(),
      created_at timestamptz(3) not null default now(),
      updated_at timestamptz(3) not null default now()
    );
    create unique index leads_one_open on leads (listing_id, learner_id)
      where status in ('new', 'contacted');
    create index on leads (listing_id, status, last_message_at desc, id desc);
    create index on leads (learner_id, last_message_at desc, id desc);
    create index on leads (listing_id, created_at desc);
    create index on leads (listing_id) where provider_unread_count > 0;
    create index on leads (listing_id, follow_up_date) where follow_up_date is not null;

    create table messages (
      id uuid primary key default gen_random_uuid(),
      lead_id uuid not null references leads on delete cascade,
      sender_id uuid not null references users on delete cascade,
      client_id uuid,
      text text not null check (char_length(text) between 1 and 1000),
      sent_at timestamptz(3) not null,
      read_at timestamptz(3),
      emailed_at timestamptz(3),
      unique (lead_id, sent_at)
    );
    create index on messages (sender_id);

    create table blocks (
      blocker_id uuid not null references users on delete cascade,
      blocked_id uuid not null references users on delete cascade,
      primary key (blocker_id, blocked_id)
    );
    create index on blocks (blocked_id);
  `);

export const down = (db) => db.raw('drop table blocks, messages, leads');
