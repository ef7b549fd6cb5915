import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createAllRecords, PRIVATE_TEXTS } from '../../../test/factories/allRecords.js';
import { createProviderWithBatch } from '../../../test/factories/batches.js';
import { createAdmin, createLearner } from '../../../test/factories/users.js';
import { buildSample, ROUTE_RULES, sendSample } from '../../../test/routes/routeRules.js';
import { loadRoutes } from '../../src/domains.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const NOT_FOUND = { error: { code: 'not_found', message: 'Not found' } };

const createFixture = async () => ({
  records: await createAllRecords(backend),
  outsiders: {
    guest: backend.guest,
    learner: await createLearner(backend),
    provider: (await createProviderWithBatch(backend)).provider,
    admin: await createAdmin(backend),
  },
});

const isOutsiderAllowed = (rule, role) =>
  rule.access === 'public' ||
  (rule.access === 'role' && rule.roles.includes(role)) ||
  (role === 'admin' && rule.alsoAllowsAdmins);

/** A 409 counts as access: the request reached the record, and a business rule answered. */
const assertAccepted = (rule, { status, bytes }, caller) => {
  const isAccepted = rule.status ? status === rule.status : status < 400 || status === 409;
  assert.ok(isAccepted, `${caller} got ${status}: ${bytes}`);
};

const assertDenied = (rule, { status, body }, caller) => {
  if (caller === 'guest') assert.equal(status, rule.guestStatus ?? 401);
  else assert.deepEqual({ caller, status, body }, { caller, status: 404, body: NOT_FOUND });
};

/** A verifier reads a private address in order to check it. */
const assertNothingPrivate = ({ bytes }, role) => {
  const { homeAddress, ...otherTexts } = PRIVATE_TEXTS;
  for (const text of Object.values(role === 'admin' ? otherTexts : PRIVATE_TEXTS)) {
    assert.ok(!bytes.includes(text), `${role} can read "${text}"`);
  }
};

const checkRoute = async (routeName, rule, { records, outsiders }) => {
  const sendAs = (client, getRecordId) =>
    sendSample(client, routeName, buildSample(rule, records, getRecordId));

  for (const [role, client] of Object.entries(outsiders)) {
    const response = await sendAs(client);
    if (isOutsiderAllowed(rule, role)) assertAccepted(rule, response, role);
    else assertDenied(rule, response, role);
    assertNothingPrivate(response, role);
  }
  if (rule.access !== 'owner') return;

  if (rule.query) {
    const unfilteredSample = { ...buildSample(rule, records), query: {} };
    assertNothingPrivate(
      await sendSample(outsiders.provider, routeName, unfilteredSample),
      'provider',
    );
  }
  for (const role of rule.roles) {
    assertDenied(rule, await sendAs(records[role], () => randomUUID()), 'owner with a missing id');
    assertAccepted(rule, await sendAs(records[role]), `owning ${role}`);
  }
};

test('every route of the server has a stated access rule', async () => {
  const routeNames = (await loadRoutes()).map(({ method, url }) => `${method} ${url}`);
  assert.deepEqual(Object.keys(ROUTE_RULES).sort(), routeNames.sort());
});

let sharedFixture;

for (const [routeName, rule] of Object.entries(ROUTE_RULES)) {
  test(`${routeName} has ${rule.access} access`, async () => {
    sharedFixture ??= await createFixture();
    await checkRoute(routeName, rule, rule.isDestructive ? await createFixture() : sharedFixture);
  });
}
