import { existsSync, readdirSync } from 'node:fs';

const APPS_URL = new URL('./apps/', import.meta.url);

/** Imports `apps/<domain>/<fileName>` from every domain that has that file. */
export const importDomainModules = async (fileName) => {
  const modules = [];
  for (const domain of readdirSync(APPS_URL)) {
    const url = new URL(`${domain}/${fileName}`, APPS_URL);
    if (existsSync(url)) modules.push({ domain, ...(await import(url)) });
  }
  return modules;
};

/** @returns {Promise<Route[]>} the server's route table */
export const loadRoutes = async () =>
  (await importDomainModules('routes.js')).flatMap(({ domain, routes }) =>
    routes.map((route) => ({ tags: [domain], ...route })),
  );

/** @returns {Promise<Job[]>} */
export const loadJobs = async () =>
  (await importDomainModules('jobs.js')).flatMap(({ jobs }) => jobs);
