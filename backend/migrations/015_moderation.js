export const up = (db) =>
  db.raw(`
    create table reports (
      id uuid primary key default gen_random_uuid(),
      target_type text not null check (target_type in ('listing', 'review', 'reply', 'message')),
      target_id uuid not null,
      author_id uuid not null references users on delete cascade,
      -- Null for a report that the word filter raised.
      reporter_id uuid references users on delete cascade,
      -- A copy of the reported text. It is all that an admin can read of a thread.
      excerpt text not null,
      reason text not null,
      note text not null default '',
      resolution text
        check (resolution in ('dismiss', 'remove_review', 'remove_reply', 'take_down', 'suspend')),
      resolved_by uuid references users on delete set null,
      resolved_at timestamptz(3),
      created_at timestamptz(3) not null,
      check ((resolution is null) = (resolved_at is null))
    );
    create index on reports (target_id);
    create index on reports (created_at, id) where resolved_at is null;
    create index on reports (resolved_at, id) where resolved_at is not null;
    create index on reports (author_id);
    create index on reports (reporter_id);
    create index on reports (resolved_by);
  `);

export const down = (db) => db.raw('drop table reports');
