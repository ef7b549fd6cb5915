import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { afterEach, test } from 'node:test';
import { setImmediate as waitForPromises } from 'node:timers/promises';
import { registerChangesSchema } from '@chalklane/common/schemas/attendance';
import { ApiError } from '../../frontend/src/api/ApiError.js';
import { Outbox } from '../../frontend/src/offline/outbox.js';
import { overlayQueuedMarks } from '../../frontend/src/offline/queuedMarks.js';
import { buildBatchMonth, buildEnrolment } from '../factories/batchMonth.js';
import { createMemoryStorage } from '../support/memoryStorage.js';

const outboxes = [];
afterEach(() => outboxes.splice(0).forEach((outbox) => outbox.stop()));

const createOutbox = (options) => {
  const outbox = new Outbox({
    userId: 'user-1',
    storage: createMemoryStorage(),
    generateId: randomUUID,
    sendEntry: async () => ({}),
    checkHealth: async () => {},
    onReply: async () => {},
    onError: () => {},
    ...options,
  });
  outboxes.push(outbox);
  return outbox;
};

const startOutbox = async (options) => {
  const outbox = createOutbox(options);
  await outbox.start();
  await outbox.flush();
  return outbox;
};

/** Queues a write and waits for the attempt to send it. */
const saveWrite = async (outbox, label, scopes = [label]) => {
  await outbox.enqueue({ kind: 'test', label, request: {}, scopes });
  await outbox.flush();
};

const createRejection = (status) => async () => {
  throw new ApiError({ code: 'test', message: `Status ${status}` }, status);
};

const listEntries = (outbox) => outbox.getEntries().map(({ label, failure }) => [label, failure]);

/** Returns storage that holds one unsent entry for each of `labels`. */
const createStorageWith = async (...labels) => {
  const storage = createMemoryStorage();
  const outbox = await startOutbox({ storage, sendEntry: createRejection() });
  for (const label of labels) await saveWrite(outbox, label);
  outbox.stop();
  return storage;
};

/** Starts an outbox whose server refuses the entry "first", and which holds two more behind it. */
const startBlockedOutbox = async () => {
  const server = { refusedLabel: 'first', acceptedLabels: [] };
  const sendEntry = async ({ label }) =>
    label === server.refusedLabel ? createRejection(409)() : server.acceptedLabels.push(label);
  const outbox = await startOutbox({ sendEntry });
  await saveWrite(outbox, 'first', ['a']);
  await saveWrite(outbox, 'dependent', ['a', 'b']);
  await saveWrite(outbox, 'transitive', ['b']);
  return { outbox, server };
};

test('entries stored in format version 1 load in order, are valid requests and overlay', async () => {
  const fixture = JSON.parse(readFileSync(new URL('fixtures/outbox-v1.json', import.meta.url)));
  const rows = new Map(Object.entries(fixture).map(([key, row]) => [key, JSON.stringify(row)]));
  const outbox = await startOutbox({
    storage: createMemoryStorage(rows),
    sendEntry: createRejection(),
  });
  const { batchId, marks } = registerChangesSchema.parse(outbox.getEntries()[0].request.data);
  const enrolments = [buildEnrolment({ enrolmentId: marks[0].enrolmentId })];
  const batchMonth = buildBatchMonth({ batchId, month: '2026-06', enrolments });
  const [enrolment] = overlayQueuedMarks(batchMonth, outbox.getEntries()).enrolments;
  assert.deepEqual(enrolment.marks, { '2026-06-08': 'late' });
});

test('a write that cannot be stored is rejected and not queued', async () => {
  const setItem = () => Promise.reject(new Error('Disk full'));
  const outbox = await startOutbox({ storage: { ...createMemoryStorage(), setItem } });
  await assert.rejects(saveWrite(outbox, 'a'), /Disk full/);
  assert.deepEqual(listEntries(outbox), []);
});

for (const status of [undefined, 401, 429, 503]) {
  test(`an entry keeps waiting after status ${status}, however often it is sent`, async () => {
    const outbox = await startOutbox({ sendEntry: createRejection(status) });
    await saveWrite(outbox, 'a');
    for (let count = 0; count < 5; count += 1) await outbox.flush();
    assert.deepEqual(listEntries(outbox), [['a', null]]);
  });
}

test('a waiting entry is sent again without a prompt', async (context) => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const sendEntry = context.mock.fn(async () => ({}), createRejection(), { times: 1 });
  const outbox = await startOutbox({ sendEntry });
  await saveWrite(outbox, 'a');
  context.mock.timers.tick(1000);
  await waitForPromises();
  assert.deepEqual([sendEntry.mock.callCount(), listEntries(outbox)], [2, []]);
});

test('an HTML page with status 200 does not count as accepted', async () => {
  const outbox = await startOutbox({ sendEntry: async () => '<html>Log in to Wi-Fi</html>' });
  await saveWrite(outbox, 'a');
  assert.deepEqual(listEntries(outbox), [['a', null]]);
});

for (const [serverState, checkHealth, expectedFailure] of [
  ['a healthy', async () => {}, 'Status 500'],
  ['an unhealthy', createRejection(503), null],
]) {
  test(`three 500s from ${serverState} server leave the failure ${expectedFailure}`, async () => {
    const outbox = await startOutbox({ sendEntry: createRejection(500), checkHealth });
    await saveWrite(outbox, 'a');
    await outbox.flush();
    await outbox.flush();
    assert.deepEqual(listEntries(outbox), [['a', expectedFailure]]);
  });
}

test('a refused entry holds back those that depend on it, while an independent one is sent', async () => {
  const { outbox } = await startBlockedOutbox();
  await saveWrite(outbox, 'independent');
  assert.deepEqual(listEntries(outbox), [
    ['first', 'Status 409'],
    ['dependent', null],
    ['transitive', null],
  ]);
});

test('Retry sends the refused entry before those behind it', async () => {
  const { outbox, server } = await startBlockedOutbox();
  server.refusedLabel = null;
  await outbox.retryEntry(outbox.getEntries()[0]);
  await outbox.flush();
  assert.deepEqual(server.acceptedLabels, ['first', 'dependent', 'transitive']);
});

test('Discard releases the entries behind the refused one', async () => {
  const { outbox, server } = await startBlockedOutbox();
  await outbox.discardEntry(outbox.getEntries()[0]);
  await outbox.flush();
  assert.deepEqual(server.acceptedLabels, ['dependent', 'transitive']);
});

test('another account neither sees nor sends stored entries', async () => {
  const storage = await createStorageWith('a');
  const outbox = await startOutbox({ storage, userId: 'user-2' });
  assert.deepEqual([listEntries(outbox), storage.rows.size], [[], 1]);
});

test('a damaged row does not hide the other entries', async () => {
  const storage = await createStorageWith('a');
  await storage.setItem('outbox:v1:user-1:damaged', '{"kind":');
  const outbox = await startOutbox({ storage, sendEntry: createRejection() });
  assert.deepEqual(listEntries(outbox), [['a', null]]);
});

test('after a failed load, a new entry still goes behind the stored ones', async (context) => {
  const storage = await createStorageWith('a', 'b');
  context.mock.method(storage, 'getAllKeys', () => Promise.reject(new Error('Busy')), { times: 1 });
  const outbox = createOutbox({ storage, sendEntry: createRejection() });
  await assert.rejects(outbox.start(), /Busy/);
  await saveWrite(outbox, 'c');
  assert.deepEqual(
    outbox.getEntries().map(({ label }) => label),
    ['a', 'b', 'c'],
  );
});

test('a reply handler that throws does not block the queue', async () => {
  const onReply = () => {
    throw new TypeError('No handler for this kind');
  };
  const outbox = await startOutbox({ onReply });
  await saveWrite(outbox, 'a');
  assert.deepEqual(listEntries(outbox), []);
});

test('a reply that arrives after the session has ended never reaches the cache', async (context) => {
  const onReply = context.mock.fn();
  const outbox = await startOutbox({ onReply, sendEntry: async () => outbox.stop() });
  await saveWrite(outbox, 'a');
  assert.deepEqual([onReply.mock.callCount(), listEntries(outbox)], [0, [['a', null]]]);
});
