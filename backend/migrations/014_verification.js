export const up = (db) =>
  db.raw(`
    create table verification_requests (
      id uuid primary key default gen_random_uuid(),
      sequence bigint generated always as identity,
      listing_id uuid not null references listings on delete cascade,
      status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
      -- Incremented whenever something that the verifier sees changes.
      version integer not null default 1,
      -- The listing's checked fields at the time of the decision.
      snapshot jsonb,
      reason text,
      reviewed_by uuid references users on delete set null,
      reviewed_at timestamptz(3),
      created_at timestamptz(3) not null,
      check ((status = 'pending') = (reviewed_at is null)),
      check ((status = 'rejected') = (reason is not null))
    );
    create unique index verification_requests_one_pending on verification_requests (listing_id)
      where status = 'pending';
    create index on verification_requests (listing_id, sequence);
    create index on verification_requests (created_at, id) where status = 'pending';
    create index on verification_requests (reviewed_at, id) where status <> 'pending';
    create index on verification_requests (reviewed_by);

    create table verification_documents (
      request_id uuid not null references verification_requests on delete cascade,
      position integer not null,
      upload_id uuid not null references uploads,
      kind text not null check (kind in ('identity', 'qualification', 'address', 'registration')),
      file_name text not null,
      primary key (request_id, position)
    );
    create index on verification_documents (upload_id);
  `);

export const down = (db) => db.raw('drop table verification_documents, verification_requests');
