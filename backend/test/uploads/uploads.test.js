import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@chalklane/common/durations';
import { MAX_UPLOAD_BYTES } from '@chalklane/common/schemas/uploads';
import sharp from 'sharp';
import { createDraftListing } from '../../../test/factories/listings.js';
import { buildFileForm, createImage, createUpload } from '../../../test/factories/uploads.js';
import { createAdmin, createProvider } from '../../../test/factories/users.js';
import { setUpBackend } from '../setUpBackend.js';

const PDF_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');
const JPEG_BYTES = await createImage({ width: 3200, height: 1600 }).jpeg().toBuffer();

const backend = await setUpBackend();
const provider = await createProvider(backend);

const postUpload = (body, headers) =>
  provider.request('POST', '/uploads?kind=photo', { body, headers });

const getStatus = async (client, url) => (await client.request('GET', url)).status;

const readMetadata = async (url) =>
  sharp((await backend.guest.request('GET', url)).bytes).metadata();

const attachPhoto = ({ url }) => provider.request('POST', '/listings', { body: { photos: [url] } });

test('a photo is served at 1,600 pixels, with a thumbnail', async () => {
  const { url } = await createUpload(provider, { bytes: JPEG_BYTES });
  assert.equal((await readMetadata(url)).width, 1600);
  assert.equal((await readMetadata(`${url}/thumbnail`)).width, 480);
});

test('a photo loses its GPS position', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 56/1 6/1' } };
  const bytes = await createImage().withExif(exif).jpeg().toBuffer();
  assert.ok((await sharp(bytes).metadata()).exif);
  const { url } = await createUpload(provider, { bytes });
  assert.equal((await readMetadata(url)).exif, undefined);
});

test('a photo is turned upright before its orientation tag is dropped', async () => {
  const bytes = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { width, height } = await readMetadata((await createUpload(provider, { bytes })).url);
  assert.deepEqual([width, height], [48, 64]);
});

for (const [description, bytes] of [
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a PDF', PDF_BYTES],
  ['an empty file', ''],
  ['a truncated JPEG', JPEG_BYTES.subarray(0, JPEG_BYTES.length / 2)],
]) {
  test(`${description} named photo.jpg is refused as a photo`, async () => {
    const { status, body } = await postUpload(buildFileForm(bytes));
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, ['file']]);
  });
}

test('a request that is not multipart is refused', async () => {
  assert.equal((await postUpload({})).status, 400);
});

test('a file over 10 MB is refused', async () => {
  assert.equal((await postUpload(buildFileForm(Buffer.alloc(MAX_UPLOAD_BYTES + 1)))).status, 413);
});

test('a small file that declares too many pixels is refused', async () => {
  const bytes = await createImage().jpeg().toBuffer();
  const frameHeaderIndex = bytes.indexOf('ffc0', 0, 'hex');
  bytes.writeUInt16BE(30_000, frameHeaderIndex + 5);
  bytes.writeUInt16BE(30_000, frameHeaderIndex + 7);
  assert.equal((await postUpload(buildFileForm(bytes))).status, 413);
});

test('a repeated Idempotency-Key returns the first upload', async () => {
  const sendPhoto = () => postUpload(buildFileForm(JPEG_BYTES), { 'Idempotency-Key': 'photo-1' });
  const { body } = await sendPhoto();
  assert.equal((await sendPhoto()).body.url, `${backend.url}/uploads/${body.id}`);
});

test('a document is served to its owner and admins only', async () => {
  const { url } = await createUpload(provider, { kind: 'document', bytes: PDF_BYTES });
  const clients = [
    provider,
    await createAdmin(backend),
    await createProvider(backend),
    backend.guest,
  ];
  assert.deepEqual(
    await Promise.all(clients.map((client) => getStatus(client, url))),
    [200, 200, 404, 404],
  );
});

test('a photographed document has no public thumbnail', async () => {
  const { url } = await createUpload(provider, { kind: 'document' });
  assert.equal(await getStatus(backend.guest, `${url}/thumbnail`), 404);
});

test('a listing cannot attach another user’s photo', async () => {
  assert.equal((await attachPhoto(await createUpload(await createProvider(backend)))).status, 404);
});

test('a listing cannot attach a document', async () => {
  assert.equal((await attachPhoto(await createUpload(provider, { kind: 'document' }))).status, 404);
});

test('the sweep keeps a recent unused upload', async () => {
  const { url } = await createUpload(provider);
  await backend.runJob('deleteUnusedUploads');
  assert.equal(await getStatus(backend.guest, url), 200);
});

test('the sweep deletes an old upload and its file unless a record refers to it', async () => {
  const [used, unused] = [await createUpload(provider), await createUpload(provider)];
  await createDraftListing(provider, { photos: [used.id] });
  await backend.advanceTime(15 * DAY_MS);
  await backend.runJob('deleteUnusedUploads');
  assert.deepEqual(
    [await getStatus(backend.guest, used.url), await getStatus(backend.guest, unused.url)],
    [200, 404],
  );
  await assert.rejects(backend.context.files.readFile(unused.id), { code: 'ENOENT' });
});

test('the sweep deletes an ownerless upload at once', async () => {
  const owner = await createProvider(backend);
  const { url } = await createUpload(owner);
  await backend.db('users').where({ id: owner.user.id }).delete();
  await backend.runJob('deleteUnusedUploads');
  assert.equal(await getStatus(backend.guest, url), 404);
});
