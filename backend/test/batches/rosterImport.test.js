import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_IMPORT_BYTES } from '@chalklane/common/schemas/rosterImport';
import {
  createBatch,
  createProviderWithBatch,
  enrolStudent,
  listRoster,
  requestImport,
} from '../../../test/factories/batches.js';
import { createProvider } from '../../../test/factories/users.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const SIBLINGS_CSV = 'Name,Phone\nDiya Rao,9845012345\nKabir Rao,9845012345';

const importOutcomes = async (...parameters) =>
  (await requestImport(...parameters)).body.items.map(({ outcome }) => outcome);

const listStudentIds = async (provider, batch) =>
  (await listRoster(provider, batch)).map(({ studentId }) => studentId);

const createImportedSiblings = async () => {
  const records = await createProviderWithBatch(backend);
  await requestImport(records.provider, records.batch, SIBLINGS_CSV);
  return records;
};

test('two names on one phone make two students', async () => {
  const { provider, batch } = await createImportedSiblings();
  assert.equal(new Set(await listStudentIds(provider, batch)).size, 2);
});

test('the same import again adds none', async () => {
  const { provider, batch } = await createImportedSiblings();
  assert.deepEqual(await importOutcomes(provider, batch, SIBLINGS_CSV), ['enrolled', 'enrolled']);
  assert.equal((await listRoster(provider, batch)).length, 2);
});

test('the same import into another batch enrols the same students', async () => {
  const { provider, listing, batch } = await createImportedSiblings();
  const otherBatch = await createBatch(provider, listing);
  await requestImport(provider, otherBatch, SIBLINGS_CSV);
  assert.deepEqual(
    await listStudentIds(provider, otherBatch),
    await listStudentIds(provider, batch),
  );
});

test('an import does not match another provider’s students', async () => {
  await createImportedSiblings();
  const { provider, batch } = await createProviderWithBatch(backend);
  assert.deepEqual(await importOutcomes(provider, batch, SIBLINGS_CSV), ['new', 'new']);
});

test('a name without a phone matches within the batch only', async () => {
  const { provider, listing, batch } = await createImportedSiblings();
  const otherBatch = await createBatch(provider, listing);
  assert.deepEqual(await importOutcomes(provider, batch, 'DIYA  RAO'), ['enrolled']);
  assert.deepEqual(await importOutcomes(provider, otherBatch, 'DIYA  RAO'), ['new']);
});

test('a name matches regardless of its punctuation', async () => {
  const { provider, batch } = await createProviderWithBatch(backend);
  await enrolStudent(provider, batch, { studentName: "Zoë M. D'Souza" });
  assert.deepEqual(await importOutcomes(provider, batch, 'Zoë M D’Souza'), ['enrolled']);
});

test('the same name with another phone is another student', async () => {
  const { provider, batch } = await createImportedSiblings();
  assert.deepEqual(await importOutcomes(provider, batch, 'Diya Rao,9845054321'), ['new']);
});

test('an import does not bring back a student who left', async () => {
  const { provider, batch } = await createProviderWithBatch(backend);
  const { id, studentName } = await enrolStudent(provider, batch);
  await provider.patch(`/enrolments/${id}`, { status: 'left' });
  assert.deepEqual(await importOutcomes(provider, batch, studentName), ['left']);
});

test('a preview gives each row’s outcome and stores nothing', async () => {
  const { provider, batch } = await createProviderWithBatch(backend, { capacity: 1 });
  const content = 'Name,Phone\nDiya,\nDiya,\nZoya,123\nKabir,';
  const outcomes = await importOutcomes(provider, batch, content, { preview: true });
  assert.deepEqual(outcomes, ['new', 'duplicate', 'invalid', 'full']);
  assert.deepEqual((await provider.get('/students')).items, []);
});

test('joinedAt applies to the rows without a date', async () => {
  const { provider, batch } = await createProviderWithBatch(backend);
  await requestImport(provider, batch, 'Diya,15/07/2026\nKabir', { joinedAt: '2026-06-01' });
  const dates = (await listRoster(provider, batch)).map(({ joinedAt }) => joinedAt);
  assert.deepEqual(dates, ['2026-07-15', '2026-06-01']);
});

test('concurrent imports add no student twice and stay within the capacity', async () => {
  const { provider, batch } = await createProviderWithBatch(backend, { capacity: 3 });
  await Promise.all(
    Array.from({ length: 5 }, () => requestImport(provider, batch, 'Anika\nDiya\nKabir\nZoya')),
  );
  const names = (await listRoster(provider, batch)).map(({ studentName }) => studentName);
  assert.deepEqual(names, ['Anika', 'Diya', 'Kabir']);
});

test('a file over 2 MB is refused', async () => {
  const { provider, batch } = await createProviderWithBatch(backend);
  const { status } = await requestImport(provider, batch, 'a'.repeat(MAX_IMPORT_BYTES + 1));
  assert.equal(status, 413);
});

test('an import into another provider’s batch is not found', async () => {
  const { batch } = await createProviderWithBatch(backend);
  const { status } = await requestImport(await createProvider(backend), batch, SIBLINGS_CSV);
  assert.equal(status, 404);
});

test('the bulk rosters continue on the next page after 500 students', async () => {
  const { provider, listing, batch } = await createProviderWithBatch(backend, { capacity: 500 });
  const batches = [batch, await createBatch(provider, listing, { capacity: 500 })];
  const content = Array.from({ length: 500 }, (_, index) => `Student ${index}`).join('\n');
  for (const target of batches) await requestImport(provider, target, content);
  const firstPage = await provider.get('/rosters');
  const lastPage = await provider.get(`/rosters?cursor=${firstPage.nextCursor}`);
  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map(({ batchId }) => batchId),
    batches.map(({ id }) => id).sort(),
  );
});
