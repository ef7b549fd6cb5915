import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildListingFields,
  createPublishedListing,
  KORAMANGALA,
} from '../../../test/factories/listings.js';
import { createAdmin, createLearner, createProvider } from '../../../test/factories/users.js';
import {
  approveRequest,
  requestVerification,
  uploadDocument,
} from '../../../test/factories/verification.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();
const admin = await createAdmin(backend);

const createPendingListing = async (kind, fields) => {
  const provider = await createProvider(backend);
  const listing = await createPublishedListing(backend, provider, fields);
  return {
    provider,
    url: `/listings/${listing.id}`,
    request: await requestVerification(provider, listing, kind),
  };
};

const createVerifiedListing = async (kind, fields) => {
  const records = await createPendingListing(kind, fields);
  await approveRequest(admin, records.request);
  return records;
};

const sendApproval = ({ id, version }) =>
  admin.request('POST', `/verification-requests/${id}/approve`, { body: { version } });

test('the queue lists the oldest request first', async () => {
  const [first, second] = [await createPendingListing(), await createPendingListing()];
  const { items } = await admin.get('/verification-requests');
  assert.deepEqual(
    items.map(({ id }) => id),
    [first.request.id, second.request.id],
  );
});

test('concurrent submissions open one request', async () => {
  const provider = await createProvider(backend);
  const { id } = await createPublishedListing(backend, provider);
  const body = { documents: [await uploadDocument(provider)] };
  const responses = await Promise.all(
    [1, 2, 3].map(() => provider.request('POST', `/listings/${id}/verification`, { body })),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409, 409]);
});

test('another provider’s upload cannot be attached', async () => {
  const { provider, url } = await createPendingListing();
  const body = { documents: [await uploadDocument(await createProvider(backend))] };
  assert.equal(
    (await provider.request('PUT', `${url}/verification/documents`, { body })).status,
    404,
  );
});

test('only the owner and admins can fetch a document', async () => {
  const { provider, request } = await createPendingListing();
  const clients = [
    provider,
    admin,
    backend.guest,
    await createLearner(backend),
    await createProvider(backend),
  ];
  const responses = await Promise.all(
    clients.map((client) => client.request('GET', request.docUrls[0])),
  );
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200, 404, 404, 404],
  );
});

test('an approval notifies the provider', async () => {
  const { provider } = await createVerifiedListing();
  assert.equal((await provider.get('/notifications')).items[0].title, 'Your listing is verified');
});

for (const [label, changes] of Object.entries({
  Name: { name: 'Another Name' },
  Address: { address: '6th Block, Koramangala, Bengaluru', ...KORAMANGALA },
  'Map pin': { lat: 12.94, lng: 77.63 },
})) {
  test(`an edit of "${label}" opens a request that shows the change`, async () => {
    const { provider, url } = await createVerifiedListing();
    await provider.patch(url, changes);
    const { latestRequest } = await provider.get(`${url}/verification`);
    const entry = await admin.get(`/verification-requests/${latestRequest.id}`);
    assert.deepEqual(
      [entry.status, entry.changes.map((change) => change.label)],
      ['pending', [label]],
    );
  });
}

test('saving the same values keeps the badge', async () => {
  const { provider, url } = await createVerifiedListing();
  assert.equal((await provider.patch(url, buildListingFields())).verification, 'verified');
});

test('sending the same documents keeps the badge', async () => {
  const { provider, url, request } = await createVerifiedListing();
  await provider.post(`${url}/verification`, { documents: request.documents });
  assert.equal((await backend.guest.get(url)).verified, true);
});

test('new documents hide the badge', async () => {
  const { provider, url } = await createVerifiedListing();
  await provider.post(`${url}/verification`, { documents: [await uploadDocument(provider)] });
  assert.equal((await backend.guest.request('GET', `${url}/badge`)).status, 404);
});

test('an approval is refused after the listing changed', async () => {
  const { provider, url, request } = await createPendingListing();
  await provider.patch(url, { name: 'Renamed During Review' });
  assert.equal((await sendApproval(request)).body.error.code, 'listing_changed');
});

test('an approval is refused after the documents changed', async () => {
  const { provider, url, request } = await createPendingListing();
  await provider.put(`${url}/verification/documents`, {
    documents: [await uploadDocument(provider)],
  });
  assert.equal((await sendApproval(request)).body.error.code, 'listing_changed');
});

test('a request is decided once', async () => {
  const { request } = await createPendingListing();
  const responses = await Promise.all([sendApproval(request), sendApproval(request)]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('the badge names the qualification that was checked, not a later edit', async () => {
  const { provider, url } = await createVerifiedListing('qualification', {
    qualifications: 'B.Sc.',
  });
  await provider.patch(url, { qualifications: 'Ph.D.' });
  assert.equal((await backend.guest.get(`${url}/badge`)).qualifications, 'B.Sc.');
});
