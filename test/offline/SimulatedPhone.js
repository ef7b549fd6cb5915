import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../../frontend/src/api/ApiError.js';
import { Outbox } from '../../frontend/src/offline/outbox.js';
import { createUserClient } from '../factories/users.js';
import { createMemoryStorage } from '../support/memoryStorage.js';

const MAX_FLUSH_COUNT = 50;

const throwApiError = (status, data) => {
  throw ApiError.fromAxiosError({ response: status && { status, data } });
};

/** What can happen to one request. `deliverRequest()` sends it to the real server. */
const FAULTS = {
  none: (_phone, deliverRequest) => deliverRequest(),
  droppedRequest: () => throwApiError(),
  rateLimited: () => throwApiError(429),
  internalError: () => throwApiError(500),
  async droppedReply(_phone, deliverRequest) {
    await deliverRequest();
    throwApiError();
  },
  async gatewayErrorAfterCommit(_phone, deliverRequest) {
    await deliverRequest();
    throwApiError(502);
  },
  // The client times out, and the request reaches the server after later ones.
  delayedRequest(phone, deliverRequest) {
    phone.delayedRequests.push(deliverRequest);
    throwApiError();
  },
  async revokedSession(phone, deliverRequest) {
    await phone.client.request('POST', '/auth/sign-out');
    return deliverRequest();
  },
  async killedInMidRequest(phone, deliverRequest) {
    phone.killApp();
    return deliverRequest();
  },
};

export const FAULT_NAMES = Object.keys(FAULTS);

/** Runs the app's outbox against `backend`. */
export class SimulatedPhone {
  delayedRequests = [];
  #backend;
  #faultNames = [];
  #rows = new Map();
  #app = null;
  #isSignedOut = false;

  constructor(backend, client) {
    this.#backend = backend;
    this.client = client;
  }

  /** Each request from now on takes the next of `faultNames`, until none is left. */
  setFaults(faultNames) {
    this.#faultNames = [...faultNames];
  }

  /** Returns the running app's outbox, after signing in and launching if that is needed. */
  async openApp() {
    if (this.#app) return this.#app.outbox;
    if (this.#isSignedOut)
      this.client = await createUserClient(this.#backend, this.client.user.email);
    this.#isSignedOut = false;
    const { client } = this;
    const storage = createMemoryStorage(this.#rows);
    const outbox = new Outbox({
      userId: client.user.id,
      storage,
      generateId: randomUUID,
      sendEntry: (entry) => this.#sendEntry(client, entry),
      checkHealth: () => this.#backend.guest.get('/health'),
      onReply: async () => {},
      onError: (error) => {
        throw error;
      },
    });
    this.#app = { outbox, storage };
    await outbox.start();
    return outbox;
  }

  /** Ends the app as the system does: whatever it was doing, it writes to storage no more. */
  killApp() {
    if (!this.#app) return;
    Object.assign(this.#app.storage, createMemoryStorage());
    this.#app.outbox.stop();
    this.#app = null;
  }

  /** @returns {Promise<boolean>} whether the app lived to confirm the write on screen */
  async saveWrite(write) {
    const outbox = await this.openApp();
    await outbox.enqueue(write);
    return this.#app?.outbox === outbox;
  }

  async deliverDelayedRequests() {
    await Promise.allSettled(
      this.delayedRequests.splice(0).map((deliverRequest) => deliverRequest()),
    );
  }

  /** Keeps opening the app, and taps Retry on what needs attention, until nothing is stored. */
  async drainOutbox() {
    for (let flushCount = 0; this.#rows.size > 0; flushCount += 1) {
      assert.ok(flushCount < MAX_FLUSH_COUNT, 'The outbox does not drain');
      const outbox = await this.openApp();
      for (const entry of outbox.getEntries()) if (entry.failure) await outbox.retryEntry(entry);
      await outbox.flush();
    }
    await this.deliverDelayedRequests();
    this.killApp();
  }

  async #sendEntry(client, { id, request }) {
    const deliverRequest = () =>
      client.request(request.method, request.url, {
        body: request.data,
        headers: { 'Idempotency-Key': id },
      });
    const { status, body } = await FAULTS[this.#faultNames.shift() ?? 'none'](this, deliverRequest);
    if (status === 401 && client === this.client) {
      this.#isSignedOut = true;
      this.killApp();
    }
    return status < 300 ? body : throwApiError(status, body);
  }
}
