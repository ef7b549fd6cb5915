export const up = (db) =>
  db.raw(`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      actor_id uuid references users on delete cascade,
      kind text not null check (kind in ('lead', 'message', 'absence', 'schedule', 'enrolment',
        'fee', 'update', 'review', 'verification', 'account')),
      title text not null,
      body text not null,
      path text not null,
      collapse_key text,
      -- Names the push job that has yet to deliver this entry.
      push_id uuid,
      read_at timestamptz,
      created_at timestamptz(3) not null
    );
    create index on notifications (user_id, created_at desc, id desc);
    create index on notifications (user_id, path) where read_at is null;
    create index on notifications (actor_id) where actor_id is not null;
    create index on notifications (push_id) where push_id is not null;
    create unique index on notifications (user_id, collapse_key) where collapse_key is not null;

    create table notification_settings (
      user_id uuid primary key references users on delete cascade,
      muted_push_kinds text[] not null default '{}',
      muted_email_kinds text[] not null default '{}'
    );

    create table socket_tickets (
      token_hash text primary key,
      session_id uuid not null references sessions on delete cascade,
      expires_at timestamptz not null
    );
    create index on socket_tickets (session_id);
  `);

export const down = (db) =>
  db.raw('drop table socket_tickets, notification_settings, notifications');
