import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseSettings } from '../../src/platform/settings.js';

test('every missing setting is named', () => {
  assert.throws(
    () => parseSettings({}),
    /DATABASE_URL: is not set.*SMTP_URL.*SECRET_KEY.*PRIVACY_URL/s,
  );
});

test('an invalid setting is named with its rule', () => {
  assert.throws(() => parseSettings({ SECRET_KEY: 'short' }), /SECRET_KEY: must have at least 32/);
});
