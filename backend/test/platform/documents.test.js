import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { extractPdfText } from '../../../test/support/pdf.js';
import { buildCsv } from '../../src/platform/documents/csv.js';
import { splitFontRuns } from '../../src/platform/documents/fonts.js';
import { buildPdf, drawText } from '../../src/platform/documents/pdf.js';

const renderText = (text, width = 500) =>
  buildPdf({}, (pdf) => drawText(pdf, text, { x: 20, y: 20, width }));

const listGlyphTexts = (word) => {
  const [{ font }] = splitFontRuns(word, false);
  return font.layout(word).glyphs.map(({ codePoints }) => String.fromCodePoint(...codePoints));
};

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

test('accents and typed symbols can be copied from a PDF as they were typed', async () => {
  const text = 'José Nguyễn -> 1/2 Иван';
  assert.equal(await extractPdfText(await renderText(text)), text);
});

test('a vowel sign that is written before its consonant is drawn first', () => {
  assert.deepEqual(listGlyphTexts('कि'), ['ि', 'क']);
});

test('a conjunct is drawn as one glyph', () => {
  assert.deepEqual(listGlyphTexts('क्ष'), ['क्ष']);
});

test('a two-part vowel sign is drawn on both sides of its consonant', () => {
  assert.deepEqual(listGlyphTexts('க\u0BCB'), ['ே', 'க', 'ா']);
});

test('a zero-width joiner has no glyph', () => {
  assert.deepEqual(listGlyphTexts('\u200D'), []);
});

test('any sequence of Indian letters and signs can be drawn, in both weights', async () => {
  const indianCharacter = fc.integer({ min: 0x900, max: 0xd7f }).map(String.fromCodePoint);
  const unit = fc.oneof(indianCharacter, fc.constantFrom('\u200C', '\u200D', ' ', '😀', 'ع'));
  const texts = fc.sample(fc.string({ unit, maxLength: 30 }), { seed: 1, numRuns: 200 });
  const bytes = await buildPdf({}, (pdf) => {
    [...texts, 'The end'].forEach((text, index) =>
      drawText(pdf, text, { x: 20, y: 20, width: 60, isBold: index % 2 === 0 }),
    );
  });
  assert.match(await extractPdfText(bytes), /The end$/);
});
