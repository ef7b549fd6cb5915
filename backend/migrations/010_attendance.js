export const up = (db) =>
  db.raw(`
    create domain attendance_mark as text check (value in ('present', 'absent', 'late'));

    create table attendance (
      id uuid not null default gen_random_uuid(),
      enrolment_id uuid not null references enrolments on delete cascade,
      -- A copy of the enrolment's batch, which the trigger needs once the enrolment is deleted.
      batch_id uuid not null,
      date date not null,
      mark attendance_mark not null,
      note text not null default '' check (char_length(note) <= 200),
      -- When the mark last changed. Editing the note alone leaves it.
      marked_at timestamptz(3) not null default now(),
      primary key (enrolment_id, date)
    );

    -- One row for each time that a stored mark was overwritten or cleared.
    create table attendance_changes (
      id bigint primary key generated always as identity,
      enrolment_id uuid not null references enrolments on delete cascade,
      date date not null,
      previous_mark attendance_mark not null,
      previous_note text not null,
      mark attendance_mark,
      note text not null,
      changed_at timestamptz(3) not null
    );
    create index on attendance_changes (enrolment_id, date);

    -- The absences that a parent has been told of.
    create table absence_alerts (
      enrolment_id uuid not null references enrolments on delete cascade,
      date date not null,
      primary key (enrolment_id, date)
    );

    create table absence_alert_opt_outs (
      user_id uuid primary key references users on delete cascade
    );

    create table attendance_settings (
      user_id uuid primary key references users on delete cascade,
      threshold_percent integer not null check (threshold_percent between 1 and 100)
    );

    create table calendar_entries (
      id uuid primary key default gen_random_uuid(),
      kind text not null check (kind in ('holiday', 'cancellation', 'extra', 'leave')),
      listing_id uuid not null references listings on delete cascade,
      batch_id uuid references batches on delete cascade,
      student_id uuid references students on delete cascade,
      "from" date not null,
      "to" date not null check ("to" >= "from"),
      start clock_time,
      "end" clock_time check ("end" > start),
      note text not null default '' check (char_length(note) <= 200),
      check ((kind in ('cancellation', 'extra')) = (batch_id is not null)),
      check (batch_id is null or "to" = "from"),
      check ((kind = 'leave') = (student_id is not null)),
      check ((kind = 'extra') = (start is not null and "end" is not null))
    );
    create index on calendar_entries (listing_id, "to");
    create unique index on calendar_entries (batch_id, "from", kind);
    create index on calendar_entries (student_id);

    create table enrolment_attendance_totals (
      enrolment_id uuid primary key references enrolments on delete cascade,
      marked_count integer not null,
      attended_count integer not null,
      -- The absences since the last attended class.
      absence_streak integer not null
    );

    create table daily_attendance_totals (
      batch_id uuid not null references batches on delete cascade,
      date date not null,
      marked_count integer not null,
      attended_count integer not null,
      primary key (batch_id, date)
    );

    -- Adds a statement's rows to both totals, or subtracts them if the argument is -1. The joins
    -- skip an enrolment or a batch whose deletion is cascading.
    create function update_attendance_totals() returns trigger language plpgsql as $$
    declare
      factor integer := tg_argv[0];
    begin
      -- An upsert fires the insert and the update triggers, also those with no rows.
      if not exists (select from changed_marks) then return null; end if;

      insert into enrolment_attendance_totals as t
      select e.id, factor * count(*), factor * count(*) filter (where c.mark <> 'absent'),
        (select count(*) from attendance a where a.enrolment_id = e.id and a.date > coalesce(
          (select date from attendance where enrolment_id = e.id and mark <> 'absent'
           order by date desc limit 1), '-infinity'))
      from changed_marks c join enrolments e on e.id = c.enrolment_id
      group by e.id
      on conflict (enrolment_id) do update set
        marked_count = t.marked_count + excluded.marked_count,
        attended_count = t.attended_count + excluded.attended_count,
        absence_streak = excluded.absence_streak;

      insert into daily_attendance_totals as t
      select b.id, c.date, factor * count(*), factor * count(*) filter (where c.mark <> 'absent')
      from changed_marks c join batches b on b.id = c.batch_id
      group by b.id, c.date
      on conflict (batch_id, date) do update set
        marked_count = t.marked_count + excluded.marked_count,
        attended_count = t.attended_count + excluded.attended_count;
      return null;
    end $$;

    create trigger add_inserted after insert on attendance
      referencing new table as changed_marks execute function update_attendance_totals('1');
    create trigger add_updated after update on attendance
      referencing new table as changed_marks execute function update_attendance_totals('1');
    create trigger subtract_updated after update on attendance
      referencing old table as changed_marks execute function update_attendance_totals('-1');
    create trigger subtract_deleted after delete on attendance
      referencing old table as changed_marks execute function update_attendance_totals('-1');
  `);

export const down = (db) =>
  db.raw(`
    drop table daily_attendance_totals, enrolment_attendance_totals, calendar_entries,
      attendance_settings, absence_alert_opt_outs, absence_alerts, attendance_changes, attendance;
    drop function update_attendance_totals;
    drop domain attendance_mark;
  `);
