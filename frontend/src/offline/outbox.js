/**
 * @typedef {object} OutboxEntry A queued write. Its stored form is format version 1.
 * @property {string} id made on the device, and sent as the Idempotency-Key
 * @property {string} kind selects the reply handler and the overlay that shows the write
 * @property {string} label describes the write in the list of waiting changes
 * @property {{method: string, url: string, data?: object}} request
 * @property {string[]} scopes the records that it changes; entries that share one never reorder
 * @property {object} [details] what the overlay needs beyond `request`
 * @property {number} sequence
 * @property {string} createdAt
 * @property {string | null} failure the server's reason, while the entry needs attention
 */

const MAX_INTERNAL_ERRORS = 3;
const MAX_RETRY_DELAY_MS = 30_000;

const getKeyPrefix = (userId) => `outbox:v1:${userId}:`;

const isRetryable = ({ status }) => !status || [401, 408, 429].includes(status) || status >= 500;

/** The API answers with JSON or an empty body. A proxy or a Wi-Fi login page may send 200 with HTML. */
const isForeignReply = (reply) => typeof reply === 'string' && reply !== '';

/** Returns the first entry that neither failed nor shares a scope with a blocked earlier entry. */
const findSendableEntry = (entries) => {
  const blockedScopes = new Set();
  for (const entry of entries) {
    if (!entry.failure && !entry.scopes.some((scope) => blockedScopes.has(scope))) return entry;
    entry.scopes.forEach((scope) => blockedScopes.add(scope));
  }
  return undefined;
};

/** One account's durable queue of writes. An entry leaves only after the server has accepted it. */
export class Outbox {
  #options;
  #entries = [];
  #listeners = new Set();
  #lastSequence = 0;
  #internalErrorCounts = new Map();
  #retryCount = 0;
  #retryTimer;
  #flushPromise = null;
  #storagePromise = Promise.resolve();
  #isLoaded = false;
  #isRunning = false;

  /**
   * @param {object} options
   * @param {string} options.userId
   * @param {object} options.storage AsyncStorage's interface
   * @param {() => string} options.generateId
   * @param {(entry: OutboxEntry) => Promise<unknown>} options.sendEntry rejects with an ApiError
   * @param {() => Promise<unknown>} options.checkHealth rejects if the server is unhealthy
   * @param {(entry: OutboxEntry, reply: unknown) => Promise<void>} options.onReply runs before the
   *   entry is removed
   * @param {(error: Error) => void} options.onError receives the faults that the queue continues past
   * @param {string} [options.keyPrefix] of the stored entries, for a second queue of the account
   * @param {(error: ApiError) => boolean} [options.isRetryable] false marks the entry as failed
   */
  constructor(options) {
    this.#options = { keyPrefix: getKeyPrefix(options.userId), isRetryable, ...options };
  }

  getEntries = () => this.#entries;

  subscribe = (listener) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  /** Loads the stored entries and starts sending them. */
  async start() {
    this.#isRunning = true;
    await this.#runExclusive(() => this.#loadEntries());
    this.flush();
  }

  /** Stops sending. The stored entries remain for this account's next start. */
  stop() {
    this.#isRunning = false;
    clearTimeout(this.#retryTimer);
  }

  /** Queues `write` (`{kind, label, request, scopes, details}`), and resolves once it is stored. */
  async enqueue(write) {
    await this.#runExclusive(async () => {
      // If loading failed at the start, a new entry would otherwise overtake the stored ones.
      await this.#loadEntries();
      this.#lastSequence += 1;
      const entry = {
        ...write,
        id: this.#options.generateId(),
        sequence: this.#lastSequence,
        createdAt: new Date().toISOString(),
        failure: null,
      };
      await this.#options.storage.setItem(this.#getKey(entry), JSON.stringify(entry));
      this.#setEntries([...this.#entries, entry]);
    });
    this.flush();
  }

  async retryEntry(entry) {
    this.#internalErrorCounts.delete(entry.id);
    await this.#setFailure(entry, null);
    this.flush();
  }

  async discardEntry(entry) {
    await this.#removeEntry(entry);
    this.flush();
  }

  async discardAll() {
    await this.#runExclusive(() => this.#loadEntries());
    await Promise.all(this.#entries.map((entry) => this.#removeEntry(entry)));
  }

  /** Sends entries one at a time, until none is sendable or a retry has been scheduled. */
  flush() {
    // If a request from before a reconnect is still failing, the retry follows it at once.
    this.#retryCount = 0;
    return this.#runFlush();
  }

  async #loadEntries() {
    if (this.#isLoaded) return;
    const { storage, keyPrefix } = this.#options;
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const rows = await Promise.all(keys.map((key) => storage.getItem(key)));
    const entries = rows
      .flatMap((row) => this.#parseRow(row) ?? [])
      .sort((first, second) => first.sequence - second.sequence);
    this.#lastSequence = entries.at(-1)?.sequence ?? 0;
    this.#isLoaded = true;
    this.#setEntries(entries);
  }

  /** Returns null for a damaged row, so that it does not hide the others. */
  #parseRow(row) {
    try {
      return JSON.parse(row);
    } catch {
      // The parser's own message quotes the row, which holds users' text.
      this.#options.onError(new Error('A stored outbox row is not valid JSON'));
      return null;
    }
  }

  #runFlush() {
    clearTimeout(this.#retryTimer);
    this.#flushPromise ??= this.#sendEntries().then(() => {
      this.#flushPromise = null;
      if (this.#isRunning && findSendableEntry(this.#entries)) this.#scheduleRetry();
    });
    return this.#flushPromise;
  }

  async #sendEntries() {
    try {
      await this.#runExclusive(() => this.#loadEntries());
      while (this.#isRunning && findSendableEntry(this.#entries)) {
        await this.#sendEntry(findSendableEntry(this.#entries));
        this.#retryCount = 0;
      }
    } catch {
      // The entry is still queued, so `#runFlush` schedules the next attempt.
      this.#retryCount += 1;
    }
  }

  /** Removes `entry` or marks it as failed. Throws if it has to be sent again. */
  async #sendEntry(entry) {
    let reply;
    try {
      reply = await this.#options.sendEntry(entry);
    } catch (error) {
      if (this.#options.isRetryable(error) && !(await this.#isPersistentError(entry, error))) {
        throw error;
      }
      if (this.#isRunning) await this.#setFailure(entry, error.message);
      return;
    }
    // After `stop`, the cache belongs to another session; the next start repeats the entry.
    if (!this.#isRunning) return;
    if (isForeignReply(reply)) throw new Error('The reply did not come from the API');
    try {
      await this.#options.onReply(entry, reply);
    } catch (error) {
      this.#options.onError(error);
    }
    await this.#removeEntry(entry);
  }

  /** A 500 counts against `entry` only while the server is otherwise healthy. */
  async #isPersistentError(entry, error) {
    if (error.status !== 500) return false;
    await this.#options.checkHealth();
    const errorCount = (this.#internalErrorCounts.get(entry.id) ?? 0) + 1;
    this.#internalErrorCounts.set(entry.id, errorCount);
    return errorCount >= MAX_INTERNAL_ERRORS;
  }

  #scheduleRetry() {
    const delayMs = Math.min(500 * 2 ** this.#retryCount, MAX_RETRY_DELAY_MS);
    this.#retryTimer = setTimeout(() => this.#runFlush(), delayMs);
  }

  #setFailure(entry, failure) {
    return this.#runExclusive(async () => {
      if (!this.#entries.some(({ id }) => id === entry.id)) return;
      const updatedEntry = { ...entry, failure };
      await this.#options.storage.setItem(this.#getKey(entry), JSON.stringify(updatedEntry));
      this.#setEntries(
        this.#entries.map((other) => (other.id === entry.id ? updatedEntry : other)),
      );
    });
  }

  #removeEntry(entry) {
    return this.#runExclusive(async () => {
      await this.#options.storage.removeItem(this.#getKey(entry));
      this.#setEntries(this.#entries.filter(({ id }) => id !== entry.id));
    });
  }

  /** Runs storage operations one after another, so memory and storage keep the same order. */
  #runExclusive(operation) {
    this.#storagePromise = this.#storagePromise.then(operation, operation);
    return this.#storagePromise;
  }

  #getKey(entry) {
    return this.#options.keyPrefix + entry.id;
  }

  #setEntries(entries) {
    this.#entries = entries;
    this.#listeners.forEach((listener) => listener());
  }
}
