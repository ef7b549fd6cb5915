import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractPdfText } from '../../../test/support/pdf.js';
import { buildCsv } from '../../src/platform/documents/csv.js';
import { buildPdf, drawText } from '../../src/platform/documents/pdf.js';

const renderText = (text, width = 500) =>
  buildPdf({}, (pdf) => drawText(pdf, text, { x: 20, y: 20, width }));

test('a CSV cell never starts a formula, also with a line break in it', () => {
  assert.equal(buildCsv([['=1+1\nx', '@a']]), `\uFEFF"'=1+1\nx","'@a"\r\n`);
});

test('a PDF holds the rupee sign as text', async () => {
  assert.equal(await extractPdfText(await renderText('₹2,500')), '₹2,500');
});

test('a PDF embeds a font for each script in its text', async () => {
  const bytes = await renderText('श्रेया ಅಕ್ಷತಾ பிரியா শ্রেয়া శ్రేయ ശ്രേയ શ્રેયા ਸ਼੍ਰੇਆ ଶ୍ରେୟା');
  assert.equal(new Set(bytes.toString('latin1').match(/NotoSans[A-Z][a-z]+/g)).size, 9);
});

test('text that is wider than its box ends with an ellipsis', async () => {
  assert.match(await extractPdfText(await renderText('word '.repeat(50), 100)), /^word.{5,25}…$/);
});

test('text is cut at the same point when its words come from the cache', async () => {
  const text = 'Quarterly examination timetable';
  const firstText = await extractPdfText(await renderText(text, 100));
  assert.equal(await extractPdfText(await renderText(text, 100)), firstText);
});
