import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendBadInputs } from '../../../test/routes/badInputs.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

test('no bad input makes a route answer 5xx', async () => {
  const results = await sendBadInputs(backend, { seed: 1, countPerInput: 3 });
  assert.ok(results.length > 1000);
  assert.deepEqual(
    results.filter(({ status }) => status >= 500),
    [],
  );
});
