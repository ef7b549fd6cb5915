export const up = (db) =>
  db.raw(`
    create table uploads (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid references users on delete set null,
      kind text not null check (kind in ('photo', 'document')),
      content_type text not null,
      byte_count integer not null,
      created_at timestamptz not null default now()
    );
    create index on uploads (owner_id);

    alter table users add column photo_id uuid references uploads;
    create index on users (photo_id) where photo_id is not null;
  `);

export const down = (db) => db.raw('alter table users drop column photo_id; drop table uploads');
