export const up = (db) =>
  db.raw(`
    create domain clock_time as text check (value ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$');

    create table listings (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid references users on delete set null,
      type text not null default 'tutor' check (type in ('tutor', 'institute', 'center')),
      name text not null default '' check (char_length(name) <= 80),
      about text not null default '' check (char_length(about) <= 2000),
      category text check (category in ('hobby', 'fitness', 'tuition', 'language', 'preschool')),
      subcategories text[] not null default '{}',
      modes text[] not null default '{}' check (modes <@ '{home_visit,at_center,online}'),
      experience_years integer not null default 0 check (experience_years between 0 and 60),
      facilities text[] not null default '{}',
      qualifications text not null default '',
      free_demo boolean not null default false,
      class_formats text[] not null default '{}',
      age_groups text[] not null default '{}',
      tutor_gender text check (tutor_gender in ('female', 'male', 'other')),
      travel_km integer check (travel_km between 1 and 50),
      contact_phone text,
      address text not null default '',
      address_private boolean not null default true,
      locality text,
      place_id text,
      -- The exact point, for the owner alone.
      pin_lat double precision,
      pin_lng double precision,
      -- The public point, which search uses: rounded to a grid when the address is private.
      lat double precision check (lat between -90 and 90),
      lng double precision check (lng between -180 and 180),
      location_approximate boolean not null default false,
      country text not null default 'IN',
      time_zone text not null default 'Asia/Kolkata',
      currency text not null default 'INR',
      -- The fields that the provider has set, which presets leave alone.
      explicit_fields text[] not null default '{}',
      fee_from bigint,
      fee_period text,
      published boolean not null default false,
      first_published_at timestamptz,
      taken_down_at timestamptz,
      verification text not null default 'none'
        check (verification in ('none', 'pending', 'verified', 'rejected')),
      rating_avg double precision,
      rating_count integer not null default 0,
      created_at timestamptz not null default now(),
      updated_at timestamptz not null default now(),
      check (not published or (char_length(name) >= 3 and category is not null
        and cardinality(subcategories) > 0 and lat is not null and lng is not null
        and fee_from is not null and taken_down_at is null))
    );
    create index on listings (owner_id);

    create table timings (
      id uuid primary key default gen_random_uuid(),
      listing_id uuid not null references listings on delete cascade,
      position integer not null default 0,
      day_of_week integer not null check (day_of_week between 0 and 6),
      start clock_time not null,
      "end" clock_time not null,
      label text not null default '',
      check (start < "end")
    );
    create index on timings (listing_id);

    create table fee_plans (
      id uuid primary key default gen_random_uuid(),
      listing_id uuid not null references listings on delete cascade,
      position integer not null default 0,
      title text not null,
      amount bigint not null check (amount >= 0),
      period text not null check (period in ('session', 'month', 'term', 'course'))
    );
    create index on fee_plans (listing_id);

    create table offerings (
      id uuid primary key default gen_random_uuid(),
      listing_id uuid not null references listings on delete cascade,
      position integer not null default 0,
      subject text not null,
      grade_from integer check (grade_from between 1 and 12),
      grade_to integer check (grade_to between grade_from and 12),
      level text,
      boards text[] not null default '{}',
      mediums text[] not null default '{}',
      exams text[] not null default '{}',
      check ((grade_from is null) = (grade_to is null))
    );
    create index on offerings (listing_id);

    -- Position 0 is the cover.
    create table listing_photos (
      listing_id uuid not null references listings on delete cascade,
      position integer not null check (position between 0 and 9),
      upload_id uuid not null references uploads,
      primary key (listing_id, position)
    );
    create index on listing_photos (upload_id);
  `);

export const down = (db) =>
  db.raw(
    'drop table listing_photos, offerings, fee_plans, timings, listings; drop domain clock_time',
  );
