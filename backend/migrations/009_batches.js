export const up = (db) =>
  db.raw(`
    create table batches (
      id uuid primary key default gen_random_uuid(),
      listing_id uuid not null references listings on delete cascade,
      name text not null check (char_length(name) between 1 and 80),
      subject text not null default '',
      days integer[] not null check (days <@ '{0,1,2,3,4,5,6}'),
      start clock_time not null,
      "end" clock_time not null,
      capacity integer not null check (capacity between 1 and 500),
      archived boolean not null default false,
      created_at timestamptz(3) not null default now(),
      check (start < "end")
    );
    create index on batches (listing_id);

    create table students (
      id uuid primary key default gen_random_uuid(),
      listing_id uuid not null references listings on delete cascade,
      learner_id uuid references users on delete set null,
      name text not null check (char_length(name) between 1 and 80),
      -- The number that the provider typed. A learner's own number is read through lead_id.
      phone text,
      lead_id uuid references leads on delete set null,
      created_at timestamptz(3) not null default now()
    );
    create index on students (listing_id, phone);
    create index on students (lead_id) where lead_id is not null;
    create index on students (learner_id) where learner_id is not null;

    create table enrolments (
      id uuid primary key default gen_random_uuid(),
      batch_id uuid not null references batches on delete cascade,
      student_id uuid not null references students on delete cascade,
      lead_id uuid references leads on delete set null,
      status text not null default 'active' check (status in ('active', 'left')),
      joined_at date not null,
      -- The student's last day in the batch.
      left_at date check (left_at >= joined_at),
      check ((status = 'left') = (left_at is not null))
    );
    create index on enrolments (batch_id);
    create index on enrolments (student_id);
    create index on enrolments (lead_id) where lead_id is not null;
    create unique index enrolments_one_active on enrolments (batch_id, student_id)
      where status = 'active';

    create table student_invites (
      id uuid primary key,
      student_id uuid not null unique references students on delete cascade,
      code_hash text not null unique,
      expires_at timestamptz(3) not null
    );
  `);

export const down = (db) => db.raw('drop table student_invites, enrolments, students, batches');
