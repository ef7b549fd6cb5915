import { buffer } from 'node:stream/consumers';
import { getDefaultFont, splitFontRuns } from './fonts.js';

const graphemeSegmenter = new Intl.Segmenter();

/** Returns the `width` of `text` on one line, and its font `runs`, each with its `width`. */
const measureLine = (pdf, text, { size, isBold }) => {
  const runs = splitFontRuns(text, isBold).map((run) => ({
    ...run,
    width: pdf.font(run.font, size).widthOfString(run.text),
  }));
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
const RUN_OPTIONS = { lineBreak: false, baseline: 'alphabetic' };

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
      pdf.font(run.font).text(run.text, runX, baselineY, RUN_OPTIONS);
      runX += run.width;
    }
  });
  return y + lines.length * size * LINE_HEIGHT;
};

/**
 * Draws a table row of `cells`, each `{text, centerX, color, isBold}`. It is quicker than `drawText`,
 * and is only for short Latin text, which needs no wrapping and no other font.
 */
export const drawCells = (pdf, cells, { y, size }) => {
  cells.forEach(({ text, centerX, color, isBold }, index) => {
    const previousCell = cells[index - 1];
    if (color !== previousCell?.color) pdf.fillColor(color);
    if (isBold !== previousCell?.isBold) pdf.font(getDefaultFont(isBold), size);
    pdf.text(text, centerX - pdf.widthOfString(text) / 2, y + size, RUN_OPTIONS);
  });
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
