import { createRandom } from '../../dev/demo/random.js';
import { createAllRecords } from '../factories/allRecords.js';
import { buildSample, ROUTE_RULES, sendSample } from './routeRules.js';

const encodeCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

const UNKNOWN_ID = '3f0c1d0e-7a55-4b6f-8a3c-2f1e9d8c7b6a';

const BAD_VALUES = {
  wrongTypes: [
    undefined,
    null,
    true,
    7,
    'text',
    [],
    [null],
    [[1]],
    ['a', 'a'],
    {},
    { length: 1 },
    { toString: 1 },
  ],
  numbers: [
    -1,
    0,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
    -1e308,
    5e-324,
    1e-200,
    'NaN',
    'Infinity',
    '0x10',
    90,
    -180,
  ],
  texts: [
    '',
    '   ',
    'a\0b',
    '\uD800',
    "'; drop table users; --",
    '%_\\',
    '?',
    ':name',
    '<script>',
    '\r\nBcc: a@b.test',
    '../../x',
    '__proto__',
    'constructor',
    '😀'.repeat(41),
    '\u200B',
    'x'.repeat(3000),
  ],
  dates: [
    '2027-02-30',
    '0000-01-01',
    '9999-12-31',
    '2000-01-01',
    '2099-12-31',
    '2027-13',
    '2099-12',
    '24:00',
    '00:00',
    '23:59',
    '0000-01-01T00:00:00Z',
    '2027-01-01T00:00:00+23:59',
  ],
  ids: [
    UNKNOWN_ID,
    UNKNOWN_ID.toUpperCase(),
    [UNKNOWN_ID, UNKNOWN_ID],
    '00000000-0000-0000-0000-000000000000',
  ],
  cursors: [
    1e308,
    [],
    ['\0', UNKNOWN_ID],
    [1e308, UNKNOWN_ID],
    [2 ** 40, 2 ** 40],
    ['2027-02-30', UNKNOWN_ID],
    ['0000-01-01T00:00:00Z', UNKNOWN_ID],
  ].map(encodeCursor),
  sizes: [
    JSON.parse(`${'['.repeat(500)}${']'.repeat(500)}`),
    Array(1500).fill(1),
    'x'.repeat(300_000),
  ],
};

// Node refuses a longer request line before the application sees it.
const MAX_URL_VALUE_LENGTH = 3000;

const toUrlValue = (value) =>
  (typeof value === 'string' ? value : String(JSON.stringify(value)))
    .toWellFormed()
    .slice(0, MAX_URL_VALUE_LENGTH);

const listValuePaths = (value, path) =>
  typeof value === 'object' && value !== null
    ? [
        path,
        ...Object.entries(value).flatMap(([key, child]) => listValuePaths(child, [...path, key])),
      ]
    : [path];

/** Lists every input of a route: those in its sample, and the optional ones in its OpenAPI operation. */
const listInputPaths = (sample, { parameters = [], requestBody }) => {
  const bodyFields = Object.keys(requestBody?.content['application/json'].schema.properties ?? {});
  return [
    ...parameters.map((parameter) => [
      parameter.in === 'path' ? 'params' : 'query',
      parameter.name,
    ]),
    ...bodyFields.map((name) => ['body', name]),
    ...(sample.body ? listValuePaths(sample.body, ['body']) : []),
  ];
};

const replaceInput = (sample, path, value) => {
  const parent = path.slice(0, -1).reduce((object, key) => (object[key] ??= {}), sample);
  parent[path.at(-1)] = path[0] === 'body' ? value : toUrlValue(value);
  return `${path.join('.')} = ${String(JSON.stringify(value)).slice(0, 60)}`;
};

const FILE_CORRUPTIONS = {
  truncated: (file, offset) => file.subarray(0, offset),
  zeroed: (file, offset) => Buffer.from(file).fill(0, offset, Math.min(offset + 8, file.length)),
  zipSignature: (file) => Buffer.concat([Buffer.from('PK\x03\x04'), file]),
  oversized: (file) => Buffer.concat([file], 11 * 1024 * 1024),
};

/** Corrupts one input of `sample` in place, and returns a description of the change. */
const corruptSample = (sample, inputPaths, random) => {
  if (sample.file && random.getBoolean(0.7)) {
    const [name, corruptFile] = random.pickOne(Object.entries(FILE_CORRUPTIONS));
    sample.file = corruptFile(sample.file, random.getInteger(0, sample.file.length - 1));
    return `file ${name}`;
  }
  return replaceInput(
    sample,
    random.pickOne(inputPaths),
    random.pickOne(Object.values(BAD_VALUES).flat()),
  );
};

/**
 * Sends each route valid requests in which one input is corrupted, `countPerInput` for each input
 * that the route takes.
 * @returns {Promise<{routeName, input, status, durationMs}[]>}
 */
export const sendBadInputs = async (backend, { seed, countPerInput }) => {
  const random = createRandom(seed);
  const { paths } = await backend.guest.get('/openapi.json');
  const results = [];
  let records = await createAllRecords(backend);

  for (const [routeName, rule] of Object.entries(ROUTE_RULES)) {
    const [method, url] = routeName.split(' ');
    const operation = paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    const inputPaths = listInputPaths(buildSample(rule, records), operation);
    const requestCount = inputPaths.length * countPerInput || 1;
    if (inputPaths.length === 0) inputPaths.push(method === 'GET' ? ['query', 'cursor'] : ['body']);

    for (let index = 0; index < requestCount; index += 1) {
      const sample = buildSample(rule, records);
      const input = corruptSample(sample, inputPaths, random);
      const startedAt = performance.now();
      const { status } = await sendSample(records[rule.roles[0]], routeName, sample);
      results.push({ routeName, input, status, durationMs: performance.now() - startedAt });
      if (status === 429) await backend.db('rateLimits').delete();
    }
    // An accepted write may have left the records in a state that later routes refuse early.
    const wasChanged =
      method !== 'GET' && results.slice(-requestCount).some(({ status }) => status < 300);
    if (wasChanged) records = await createAllRecords(backend);
  }
  return results;
};
