export const up = (db) =>
  db.raw(`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      actor_id uuid references users on delete cascade,
      kind text not null,
      title text not null,
      body text not null,
      path text not null,
      read_at timestamptz,
      created_at timestamptz(3) not null
    );
    create index on notifications (user_id, created_at desc, id desc);
    create index on notifications (actor_id) where actor_id is not null;
  `);

export const down = (db) => db.raw('drop table notifications');
