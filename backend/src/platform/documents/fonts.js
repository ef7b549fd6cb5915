import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createWordShaper } from './textShaping.js';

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

const getFontPath = (script, isBold) => {
  const weight = isBold ? '600SemiBold' : '400Regular';
  const packageName = script ? `noto-sans-${script.toLowerCase()}` : 'inter';
  const family = script ? `NotoSans${script}` : 'Inter';
  return require.resolve(`@expo-google-fonts/${packageName}/${weight}/${family}_${weight}.ttf`);
};

/** Opens a fontkit font, which pdfkit embeds, and replaces its shaper, which is slow. */
const openFont = (script, isBold) => {
  const bytes = readFileSync(getFontPath(script, isBold));
  // Inter's contextual alternates turn a typed "->" into an arrow.
  const shapeWord = createWordShaper(bytes, script ? [] : ['calt']);
  return Object.create(require('fontkit').create(bytes), { layout: { value: shapeWord } });
};

const fontsByStyle = new Map();

/** Parsing a font costs several times as much as drawing a page, so documents share parsed fonts. */
const loadFont = (script, isBold) => {
  const key = `${script}:${isBold}`;
  if (!fontsByStyle.has(key)) fontsByStyle.set(key, openFont(script, isBold));
  return fontsByStyle.get(key);
};

export const getDefaultFont = (isBold) => loadFont(undefined, isBold);

/** Splits `text` into runs of one font, each `{text, font}`. */
export const splitFontRuns = (text, isBold) =>
  (text.match(RUN_PATTERN) ?? []).map((runText) => {
    const script = NOTO_SCRIPTS.find((_, index) => SCRIPT_PATTERNS[index].test(runText));
    return { text: runText, font: loadFont(script, isBold) };
  });
