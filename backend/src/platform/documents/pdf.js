import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { LRUCache } from 'lru-cache';

const require = createRequire(import.meta.url);

// pdfkit has no font fallback, so text is drawn in runs, each in the font of its script.
const NOTO_SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Tamil',
  'Telugu',
];
const SCRIPT_CLASSES = NOTO_SCRIPTS.map((script) => `\\p{Script=${script}}`);
const SCRIPT_PATTERNS = SCRIPT_CLASSES.map((scriptClass) => new RegExp(`^${scriptClass}`, 'u'));
const RUN_PATTERN = new RegExp(
  [
    ...SCRIPT_CLASSES.map((scriptClass) => `(?:${scriptClass}\\p{Join_Control}?)+`),
    `[^${SCRIPT_CLASSES.join('')}]+`,
  ].join('|'),
  'gu',
);

const graphemeSegmenter = new Intl.Segmenter();

const getFontPath = (script, isBold) => {
  const weight = isBold ? '600SemiBold' : '400Regular';
  const packageName = script ? `noto-sans-${script.toLowerCase()}` : 'inter';
  const family = script ? `NotoSans${script}` : 'Inter';
  return require.resolve(`@expo-google-fonts/${packageName}/${weight}/${family}_${weight}.ttf`);
};

// Inter's contextual forms take four fifths of its shaping time, and turn a typed "->" into an arrow.
const LATIN_FEATURES = { calt: false, frac: false, numr: false, dnom: false };
const MAX_CACHED_WORDS = 2000;

/** Opens a font whose shaped words are kept across documents; pdfkit keeps them within one. */
const openFont = (script, isBold) => {
  const font = require('fontkit').openSync(getFontPath(script, isBold));
  const glyphRuns = new LRUCache({
    max: MAX_CACHED_WORDS,
    memoMethod: (word) => font.layout(word, script ? {} : { ...LATIN_FEATURES }),
  });
  const layOutWord = (word) => {
    const glyphRun = glyphRuns.memo(word);
    // pdfkit scales the positions in place.
    const positions = glyphRun.positions.map((position) => ({ ...position }));
    return Object.create(glyphRun, { positions: { value: positions } });
  };
  return Object.create(font, { layout: { value: layOutWord } });
};

const fontsByStyle = new Map();

/** Parsing a font costs several times as much as drawing a page, so documents share parsed fonts. */
const loadFont = (script, isBold) => {
  const key = `${script}:${isBold}`;
  if (!fontsByStyle.has(key)) fontsByStyle.set(key, openFont(script, isBold));
  return fontsByStyle.get(key);
};

/** Returns the `width` of `text` on one line, and its `runs`, each `{text, font, width}`. */
const measureLine = (pdf, text, { size, isBold }) => {
  const runs = (text.match(RUN_PATTERN) ?? []).map((runText) => {
    const script = NOTO_SCRIPTS.find((_, index) => SCRIPT_PATTERNS[index].test(runText));
    const font = loadFont(script, isBold);
    return { text: runText, font, width: pdf.font(font, size).widthOfString(runText) };
  });
  return { runs, width: runs.reduce((total, run) => total + run.width, 0) };
};

/** Measures `text`, cut short with an ellipsis if it is wider than `style.width`. */
const fitLine = (pdf, text, style) => {
  const line = measureLine(pdf, text, style);
  if (line.width <= style.width) return line;
  let prefix = '';
  for (const { segment } of graphemeSegmenter.segment(text)) {
    if (measureLine(pdf, `${prefix}${segment}…`, style).width > style.width) break;
    prefix += segment;
  }
  return measureLine(pdf, `${prefix}…`, style);
};

const wrapLines = (pdf, text, style, maxLines) => {
  const [firstWord, ...words] = text.trim().split(/\s+/);
  const lines = [firstWord];
  for (const word of words) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    const startsNewLine =
      lines.length < maxLines && measureLine(pdf, extendedLine, style).width > style.width;
    if (startsNewLine) lines.push(word);
    else lines[lines.length - 1] = extendedLine;
  }
  return lines.map((line) => fitLine(pdf, line, style));
};

const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };
const LINE_HEIGHT = 1.35;

/**
 * Draws `text` in a box whose top-left corner is `x`, `y`. It wraps at `width` and ends with an
 * ellipsis after `maxLines`.
 * @returns {number} the y coordinate below the last line
 */
export const drawText = (pdf, text, options) => {
  const {
    x,
    y,
    width,
    size = 10,
    isBold = false,
    color = 'black',
    align = 'left',
    maxLines = 1,
  } = options;
  const style = { size, isBold, width };
  const lines = wrapLines(pdf, String(text), style, maxLines);
  pdf.fillColor(color);
  lines.forEach((line, lineIndex) => {
    let runX = x + (width - line.width) * ALIGNMENT_FACTORS[align];
    const baselineY = y + size + lineIndex * size * LINE_HEIGHT;
    for (const run of line.runs) {
      pdf
        .font(run.font)
        .text(run.text, runX, baselineY, { lineBreak: false, baseline: 'alphabetic' });
      runX += run.width;
    }
  });
  return y + lines.length * size * LINE_HEIGHT;
};

/** Creates an A4 document with pdfkit's `options`, calls `drawPages` on it and returns its bytes. */
export const buildPdf = async (options, drawPages) => {
  // pdfkit is large and rarely needed, so it is loaded on first use.
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({ size: 'A4', margin: 0, font: null, ...options });
  await drawPages(pdf);
  pdf.end();
  return buffer(pdf);
};
