import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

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
const RUN_PATTERN = new RegExp(
  [
    ...NOTO_SCRIPTS.map(
      (script, index) => `(?<${script}>(?:${SCRIPT_CLASSES[index]}\\p{Join_Control}?)+)`,
    ),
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

const fontsByStyle = new Map();

/** Parsing a font costs several times as much as drawing a page, so documents share parsed fonts. */
const loadFont = (script, isBold) => {
  const key = `${script}:${isBold}`;
  if (!fontsByStyle.has(key)) {
    fontsByStyle.set(key, require('fontkit').openSync(getFontPath(script, isBold)));
  }
  return fontsByStyle.get(key);
};

const measureRuns = (pdf, text, { size, isBold }) =>
  [...text.matchAll(RUN_PATTERN)].map((match) => {
    const font = loadFont(
      NOTO_SCRIPTS.find((script) => match.groups[script]),
      isBold,
    );
    return {
      text: match[0],
      font,
      width: pdf.font(font).fontSize(size).widthOfString(match[0]),
    };
  });

const measureWidth = (pdf, text, style) =>
  measureRuns(pdf, text, style).reduce((total, run) => total + run.width, 0);

const truncateLine = (pdf, line, style) => {
  if (measureWidth(pdf, line, style) <= style.width) return line;
  let prefix = '';
  for (const { segment } of graphemeSegmenter.segment(line)) {
    if (measureWidth(pdf, `${prefix}${segment}…`, style) > style.width) break;
    prefix += segment;
  }
  return `${prefix}…`;
};

const wrapLines = (pdf, text, style, maxLines) => {
  const [firstWord, ...words] = text.trim().split(/\s+/);
  const lines = [firstWord];
  for (const word of words) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    const startsNewLine =
      lines.length < maxLines && measureWidth(pdf, extendedLine, style) > style.width;
    if (startsNewLine) lines.push(word);
    else lines[lines.length - 1] = extendedLine;
  }
  return lines.map((line) => truncateLine(pdf, line, style));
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
    let runX = x + (width - measureWidth(pdf, line, style)) * ALIGNMENT_FACTORS[align];
    const baselineY = y + size + lineIndex * size * LINE_HEIGHT;
    for (const run of measureRuns(pdf, line, style)) {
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
  const pdf = new PDFDocument({ size: 'A4', margin: 0, ...options });
  await drawPages(pdf);
  pdf.end();
  return buffer(pdf);
};
