import { randomUUID } from 'node:crypto';
import { getMonth } from '@chalklane/common/dates';
import { buildFileForm, createImage } from '../factories/uploads.js';
import { ACCOUNT_RULES } from './accountRules.js';
import { CLASSROOM_RULES } from './classroomRules.js';
import { MARKETPLACE_RULES } from './marketplaceRules.js';

/** A RouteRule for each "METHOD /url" of the server. */
export const ROUTE_RULES = { ...ACCOUNT_RULES, ...MARKETPLACE_RULES, ...CLASSROOM_RULES };

const SAMPLE_FILES = {
  image: await createImage().jpeg().toBuffer(),
  roster: Buffer.from('Name,Phone,Joined\nTara Das,98450 33333,01/06/2026\n'),
};

/** Resolves the placeholders of a rule's sample. `getRecordId` can substitute other ids. */
export const buildSample = (rule, records, getRecordId = (name) => records[name].id) => {
  const values = { today: records.today, month: getMonth(records.today), newId: randomUUID() };
  const { params = {}, query = {}, body } = rule;
  const json = JSON.stringify({ params, query, body }).replace(
    /\$(\w+)/g,
    (_, name) => values[name] ?? getRecordId(name),
  );
  return { ...JSON.parse(json), file: SAMPLE_FILES[rule.file] };
};

export const sendSample = (client, routeName, { params, query, body, file, headers }) => {
  const [method, url] = routeName.split(' ');
  const path = url.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  return client.request(method, `${path}?${new URLSearchParams(query)}`, {
    body: file ? buildFileForm(file) : body,
    headers,
  });
};
