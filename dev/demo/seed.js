import { readdirSync } from 'node:fs';

const SEEDS_URL = new URL('./seeds/', import.meta.url);

/**
 * Runs the files of `seeds/` in name order. Each exports `seedRecords(context, demo)`, reads earlier
 * seeds' records from `demo`, and returns the records that it adds to `demo`.
 */
export const seedDemoData = async (context, reportProgress) => {
  const demo = {};
  for (const fileName of readdirSync(SEEDS_URL).sort()) {
    reportProgress(`Loading demo data: ${fileName}`);
    const { seedRecords } = await import(new URL(fileName, SEEDS_URL));
    Object.assign(demo, await seedRecords(context, demo));
  }
  return demo;
};
