export const up = (db) =>
  db.raw(`
    -- The learner's and the student's names in lower case, so that a search of leads joins no table.
    alter table leads add column search_names text;

    create function set_lead_search_names() returns trigger language plpgsql as $$
    begin
      select lower(concat_ws(' ', name, new.student_name)) into new.search_names
      from users where id = new.learner_id;
      return new;
    end $$;
    create trigger set_lead_search_names before insert or update of student_name on leads
      for each row execute function set_lead_search_names();

    -- Assigning student_name fires the trigger above.
    create function update_lead_search_names() returns trigger language plpgsql as $$
    begin
      update leads set student_name = student_name where learner_id = new.id;
      return null;
    end $$;
    create trigger update_lead_search_names after update of name on users
      for each row when (old.name is distinct from new.name)
      execute function update_lead_search_names();
    update leads set student_name = student_name;

    create index students_by_name on students (listing_id, lower(name), id);
  `);

export const down = (db) =>
  db.raw(`
    drop index students_by_name;
    drop function set_lead_search_names, update_lead_search_names cascade;
    alter table leads drop column search_names;
  `);
