import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls the async `checkCondition` until it is truthy, and throws after `timeoutMs`. */
export const waitUntil = async (checkCondition, timeoutMs = 30_000) => {
  const deadline = Date.now() + timeoutMs;
  while (!(await checkCondition())) {
    if (Date.now() > deadline)
      throw new Error(`Still false after ${timeoutMs} ms: ${checkCondition}`);
    await sleep(POLL_INTERVAL_MS);
  }
};
