export const up = (db) =>
  db.raw(`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique check (email = lower(btrim(email))),
      auth_subject text not null unique,
      role text check (role in ('learner', 'provider', 'admin')),
      name text not null default '' check (char_length(name) <= 80),
      phone text,
      home_lat double precision check (home_lat between -90 and 90),
      home_lng double precision check (home_lng between -180 and 180),
      home_label text,
      home_country text,
      push_enabled boolean not null default true,
      suspended_at timestamptz,
      created_at timestamptz not null default now(),
      check ((home_lat is null) = (home_lng is null))
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token_hash text not null unique,
      last_used_at timestamptz not null
    );
    create index on sessions (user_id);

    create table sign_in_codes (
      email_hash text primary key,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table social_identities (
      provider text not null check (provider in ('google', 'apple')),
      subject text not null,
      user_id uuid not null references users on delete cascade,
      -- Apple's refresh token, encrypted, kept only to revoke it when the account is deleted.
      encrypted_grant text,
      primary key (provider, subject)
    );
    create index on social_identities (user_id);

    -- The grants of deleted accounts, until their provider has confirmed the revocation.
    create table pending_revocations (
      id uuid primary key default gen_random_uuid(),
      provider text not null,
      encrypted_grant text not null,
      created_at timestamptz not null
    );

    create table idempotency_keys (
      user_id uuid not null references users on delete cascade,
      key text not null,
      request_hash text not null,
      record_id uuid,
      created_at timestamptz not null,
      primary key (user_id, key)
    );
    create index on idempotency_keys (created_at);

    create table rate_limits (
      key text primary key,
      use_count integer not null,
      expires_at timestamptz not null
    );
  `);

export const down = (db) =>
  db.raw(
    'drop table rate_limits, idempotency_keys, pending_revocations, social_identities, sign_in_codes, sessions, users',
  );
