import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLead, createThread } from '../../../test/factories/leads.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const countMatches = async (provider, q) => (await provider.get(`/leads?q=${q}`)).items.length;

test('a renamed learner is found by the new name only', async () => {
  const { provider, learner } = await createThread(backend);
  await learner.patch('/me', { name: 'Priya Menon' });
  assert.equal(await countMatches(provider, 'menon'), 1);
  assert.equal(await countMatches(provider, 'nair'), 0);
});

test('a student who is named in a second enquiry is found', async () => {
  const { provider, listing, learner } = await createThread(backend);
  await createLead(learner, listing, { studentName: 'Tara' });
  assert.equal(await countMatches(provider, 'TARA'), 1);
});
