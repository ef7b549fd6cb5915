export const up = (db) =>
  db.raw(`
    create table fee_records (
      id uuid primary key default gen_random_uuid(),
      enrolment_id uuid not null references enrolments on delete cascade,
      -- Copied from the enrolment, where they never change, so that each list filter has an index.
      listing_id uuid not null,
      batch_id uuid not null,
      student_id uuid not null,
      -- The student's name in lower case, so that an index holds each list's whole order.
      sort_name text collate "C" not null,
      amount bigint not null check (amount > 0),
      currency text not null,
      due_date date not null,
      note text,
      status text not null check (status in ('due', 'overdue', 'paid', 'waived')),
      paid_amount bigint not null default 0 check (paid_amount >= 0),
      discounted_amount bigint not null default 0 check (discounted_amount >= 0),
      waived_amount bigint not null default 0 check (waived_amount >= 0),
      balance bigint not null check (balance >= 0)
        generated always as (amount - paid_amount - discounted_amount - waived_amount) stored,
      reminded_on date,
      check ((balance = 0) = (status in ('paid', 'waived')))
    );
    create index fee_records_newest_first
      on fee_records (listing_id, status, due_date desc, sort_name, id)
      include (student_id, balance, paid_amount);
    create index fee_records_unpaid on fee_records (listing_id, status, due_date, sort_name, id)
      include (student_id, balance, paid_amount, reminded_on) where status in ('due', 'overdue');
    create index on fee_records (batch_id, status, due_date);
    create index on fee_records (student_id, status);
    create index on fee_records (enrolment_id);
    create index on fee_records (due_date) where status = 'due';

    create function update_fee_sort_names() returns trigger language plpgsql as $$
    begin
      update fee_records set sort_name = lower(new.name) where student_id = new.id;
      return null;
    end $$;
    create trigger update_fee_sort_names after update of name on students
      for each row when (old.name <> new.name) execute function update_fee_sort_names();

    -- A credit lowers a record's balance. A reverted one stays, so its id is never applied again.
    create table fee_credits (
      id uuid primary key default gen_random_uuid(),
      fee_id uuid not null references fee_records on delete cascade,
      listing_id uuid not null,
      position bigint generated always as identity,
      kind text not null check (kind in ('payment', 'discount', 'waiver')),
      amount bigint not null check (amount > 0),
      -- A discount that is given with a payment, and reverted with it.
      discount bigint not null default 0 check (discount = 0 or (discount > 0 and kind = 'payment')),
      method text check (method in ('cash', 'bank', 'upi', 'other')),
      paid_at date,
      receipt_number integer,
      recorded_at timestamptz(3) not null,
      reverted_at timestamptz(3),
      unique (listing_id, receipt_number),
      check (num_nonnulls(method, paid_at, receipt_number) = case kind when 'payment' then 3 else 0 end)
    );
    create index on fee_credits (fee_id);
    create index on fee_credits (listing_id, paid_at) include (amount, fee_id)
      where kind = 'payment' and reverted_at is null;

    create table receipt_counters (
      listing_id uuid primary key references listings on delete cascade,
      last_number integer not null
    );

    create table monthly_fees (
      batch_id uuid primary key references batches on delete cascade,
      amount bigint not null check (amount > 0),
      due_day integer not null check (due_day between 1 and 31),
      started_on date not null,
      -- The first day of the first month that the job has not reached yet.
      next_month date not null
    );

    -- Another monthly amount for one student. Zero raises no due.
    create table monthly_fee_overrides (
      enrolment_id uuid primary key references enrolments on delete cascade,
      batch_id uuid not null references monthly_fees on delete cascade,
      amount bigint not null check (amount >= 0)
    );
    create index on monthly_fee_overrides (batch_id);

    -- Outlasts the due and the monthly fee, so a month is never raised a second time.
    create table billed_months (
      enrolment_id uuid not null references enrolments on delete cascade,
      month date not null,
      -- The due of an enrolment that the student has left pays for this month, as after a transfer.
      is_carried_over boolean not null default false,
      primary key (enrolment_id, month)
    );
  `);

export const down = (db) =>
  db.raw(`
    drop function update_fee_sort_names cascade;
    drop table billed_months, monthly_fee_overrides, monthly_fees, receipt_counters, fee_credits,
      fee_records;
  `);
