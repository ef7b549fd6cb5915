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
      created_at timestamptz(3) not null default now(),
      updated_at timestamptz(3) not null default now()
    );
    create unique index leads_one_open on leads (listing_id, learner_id)
      where status in ('new', 'contacted');

    create table messages (
      id uuid primary key default gen_random_uuid(),
      lead_id uuid not null references leads on delete cascade,
      sender_id uuid not null references users on delete cascade,
      text text not null check (char_length(text) between 1 and 1000),
      sent_at timestamptz(3) not null,
      read_at timestamptz(3)
    );
    create index on messages (lead_id, sent_at);
  `);

export const down = (db) => db.raw('drop table messages, leads');
