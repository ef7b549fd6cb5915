import { after, afterEach } from 'node:test';
import { startTestBackend } from '../../test/support/backend.js';

/** Starts a backend for the calling test file, and resets its clock after each test. */
export const setUpBackend = async (options) => {
  const backend = await startTestBackend(options);
  afterEach(() => backend.setTime(new Date()));
  after(() => backend.stop());
  return backend;
};
