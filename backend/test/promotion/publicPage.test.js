import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createDraftListing,
  createPublishedListing,
  KORAMANGALA,
} from '../../../test/factories/listings.js';
import { createProvider } from '../../../test/factories/users.js';
import { extractPdfText } from '../../../test/support/pdf.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const MARKUP_FIELDS = {
  name: `Ravi's "A+" <b>Maths</b> & Co`,
  about: 'First line\n</script><script>alert(1)</script>\n<!-- <%= 7 * 7 %> "quoted"',
  feePlans: [{ title: '<i>Term</i>', amount: 102435, period: 'term' }],
};

const PRIVATE_FIELDS = {
  address: '42 Secret Lane, Koramangala, Bengaluru',
  addressPrivate: true,
  contactPhone: '+919845012345',
};
const PRIVATE_TEXT = new RegExp(`Secret Lane|98450|${KORAMANGALA.lat}`);

const publishListing = async (fields) => {
  const provider = await createProvider(backend, { phone: '+919845099999' });
  return { provider, listing: await createPublishedListing(backend, provider, fields) };
};

const getPage = async (fields) =>
  backend.guest.get((await publishListing(fields)).listing.publicUrl);

const getPosterText = async (fields) => {
  const { provider, listing } = await publishListing(fields);
  const { bytes } = await provider.request('GET', `/listings/${listing.id}/poster.pdf`);
  return (await extractPdfText(bytes)).replace(/\s+/g, ' ');
};

const readStructuredData = (html) =>
  JSON.parse(html.match(/<script type="application\/ld\+json">(.*?)<\/script>/s)[1]);

const readOpenGraph = (html, name) =>
  html.match(new RegExp(`<meta property="og:${name}" content="([^"]*)">`))[1];

test('a chat preview names the listing, its subject, locality and fee', async () => {
  const html = await getPage();
  assert.deepEqual(
    [readOpenGraph(html, 'title'), readOpenGraph(html, 'description')],
    ['Bright Minds Tuition', 'Maths · Tutor in Koramangala, Bengaluru · ₹2,500 / month'],
  );
});

test('a listing without photos has a preview image', async () => {
  const { headers } = await backend.guest.request('GET', readOpenGraph(await getPage(), 'image'));
  assert.equal(headers.get('content-type'), 'image/png');
});

test('the page links to the listing in the app', async () => {
  const { listing } = await publishListing();
  assert.match(
    await backend.guest.get(listing.publicUrl),
    new RegExp(`href="chalklane://listings/${listing.id}"`),
  );
});

test('structured data gives fees in major units', async () => {
  const { priceSpecification } = readStructuredData(await getPage(MARKUP_FIELDS)).makesOffer[0];
  assert.deepEqual(
    [priceSpecification.price, priceSpecification.priceCurrency],
    ['1024.35', 'INR'],
  );
});

test('markup in a listing adds no element to the page', async () => {
  assert.doesNotMatch(await getPage(MARKUP_FIELDS), /<b>Maths<\/b> &|<script>|<i>|<!--/);
});

test('quotes in a name stay inside the Open Graph attribute', async () => {
  assert.equal(
    readOpenGraph(await getPage(MARKUP_FIELDS), 'title'),
    'Ravi&#39;s &quot;A+&quot; &lt;b&gt;Maths&lt;/b&gt; &amp; Co',
  );
});

test('markup, quotes and line breaks stay text in the structured data', async () => {
  const { name, description } = readStructuredData(await getPage(MARKUP_FIELDS));
  assert.deepEqual([name, description], [MARKUP_FIELDS.name, MARKUP_FIELDS.about]);
});

test('markup, quotes and line breaks stay text on the poster', async () => {
  const text = await getPosterText({ ...MARKUP_FIELDS, address: '1st (floor) \\\nKoramangala' });
  assert.ok(text.includes(MARKUP_FIELDS.name), text);
  assert.ok(text.includes('1st (floor) \\ Koramangala'), text);
});

test('the page has no private address, pin or phone, even for its owner', async () => {
  const { provider, listing } = await publishListing(PRIVATE_FIELDS);
  assert.doesNotMatch(await provider.get(listing.publicUrl), PRIVATE_TEXT);
});

test('the poster gives a private address as its locality', async () => {
  const text = await getPosterText(PRIVATE_FIELDS);
  assert.match(text, /WHERE Koramangala, Bengaluru/);
  assert.doesNotMatch(text, PRIVATE_TEXT);
});

test('no text on an ordinary poster is cut short', async () => {
  assert.doesNotMatch(await getPosterText(), /…/);
});

test('a name of 80 characters fits the poster whole', async () => {
  const name = 'Sri Venkateshwara International Academy for Mathematics, Science and Olympiads 2';
  assert.ok((await getPosterText({ name })).includes(name));
});

test('another provider cannot make the poster', async () => {
  const { listing } = await publishListing();
  const other = await createProvider(backend);
  assert.equal((await other.request('GET', `/listings/${listing.id}/poster.pdf`)).status, 404);
});

test('a draft has no poster', async () => {
  const provider = await createProvider(backend);
  const { id } = await createDraftListing(provider);
  assert.equal((await provider.request('GET', `/listings/${id}/poster.pdf`)).status, 409);
});

test('unpublishing removes the page', async () => {
  const { provider, listing } = await publishListing();
  await provider.post(`/listings/${listing.id}/unpublish`);
  const { status, body } = await backend.guest.request('GET', listing.publicUrl);
  assert.deepEqual([status, body.includes(listing.name)], [404, false]);
});

test('a link that was cut short gets a page, not JSON', async () => {
  const { status, body } = await backend.guest.request('GET', '/l/3f2a');
  assert.equal(status, 404);
  assert.match(body, /<h1>This listing isn’t available/);
});

test('the sitemap lists a listing only while it is published', async () => {
  const { provider, listing } = await publishListing();
  const isListed = async () =>
    (await backend.guest.get('/sitemap.xml')).includes(`<loc>${listing.publicUrl}</loc>`);
  assert.equal(await isListed(), true);
  await provider.post(`/listings/${listing.id}/unpublish`);
  assert.equal(await isListed(), false);
});

test('past 5,000 listings, the sitemap’s parts list each one once', async () => {
  await backend.db.raw(
    `insert into listings (name, category, subcategories, lat, lng, fee_from, published)
     select 'Bulk', 'hobby', '{guitar}', 0, 0, 0, true from generate_series(1, 5001)`,
  );
  const listUrls = async (url) => (await backend.guest.get(url)).match(/(?<=<loc>)[^<]+/g) ?? [];
  const pageUrls = [];
  for (const partUrl of await listUrls('/sitemap.xml')) pageUrls.push(...(await listUrls(partUrl)));
  const ids = await backend.db('listings').where({ published: true }).pluck('id');
  assert.deepEqual(pageUrls.sort(), ids.map((id) => `${backend.url}/l/${id}`).sort());
});
