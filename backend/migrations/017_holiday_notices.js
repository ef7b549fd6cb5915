export const up = (db) =>
  db.raw(`
    -- When the linked accounts were told of a holiday.
    alter table calendar_entries add column announced_at timestamptz(3);
    create index on calendar_entries ("to") where kind = 'holiday' and announced_at is null;
  `);

export const down = (db) => db.raw('alter table calendar_entries drop column announced_at');
