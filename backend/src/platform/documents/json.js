import { Readable } from 'node:stream';

async function* serializePages(pages) {
  let separator = '';
  yield '[';
  for await (const page of pages) {
    if (page.length === 0) continue;
    yield separator + page.map((item) => JSON.stringify(item)).join(',');
    separator = ',';
  }
  yield ']';
}

async function* serializeObject(object) {
  let separator = '';
  yield '{';
  for (const [name, value] of Object.entries(object)) {
    yield `${separator}${JSON.stringify(name)}:`;
    if (value?.[Symbol.asyncIterator]) yield* serializePages(value);
    else yield JSON.stringify(value);
    separator = ',';
  }
  yield '}';
}

/**
 * Serializes `object` as a JSON stream. A property that is an async iterable of arrays becomes one
 * array, and each of its pages is fetched only when the reader is ready for it.
 */
export const streamJson = (object) => Readable.from(serializeObject(object), { objectMode: false });
