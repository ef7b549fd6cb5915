/** Converts text to positioned glyphs with HarfBuzz, in the form that pdfkit reads from a font. */
import * as harfbuzz from 'harfbuzzjs';

const buffer = new harfbuzz.Buffer();

/**
 * Lists the code points that each glyph stands for, which a PDF reader uses to search and copy.
 * `clusters` holds each glyph's index in `text`. Of glyphs with one index, the first gets the text.
 */
const listCodePoints = (text, clusters) =>
  clusters.map((cluster, glyphIndex) => {
    if (clusters.indexOf(cluster) !== glyphIndex) return [];
    const end = Math.min(text.length, ...clusters.filter((other) => other > cluster));
    return [...text.slice(cluster, end).normalize()].map((character) => character.codePointAt(0));
  });

class GlyphRun {
  constructor(glyphs, positions) {
    this.glyphs = glyphs;
    this.positions = positions;
  }

  // pdfkit scales `positions` in place before it reads this.
  get advanceWidth() {
    return this.positions.reduce((width, { xAdvance }) => width + xAdvance, 0);
  }
}

/** Returns a function from a word to its GlyphRun. `disabledFeatures` are OpenType feature tags. */
export const createWordShaper = (fontBytes, disabledFeatures) => {
  const font = new harfbuzz.Font(new harfbuzz.Face(new harfbuzz.Blob(fontBytes)));
  const features = disabledFeatures.map((tag) => new harfbuzz.Feature(tag, 0));
  return (word) => {
    // Decomposed, each glyph of a two-part vowel sign has a code point of its own.
    const text = word.normalize('NFD');
    buffer.reset();
    buffer.setClusterLevel(harfbuzz.ClusterLevel.CHARACTERS);
    buffer.setFlags(harfbuzz.BufferFlag.REMOVE_DEFAULT_IGNORABLES);
    buffer.addText(text);
    buffer.guessSegmentProperties();
    harfbuzz.shape(font, buffer, features);

    const glyphInfos = buffer.getGlyphInfos();
    const clusters = glyphInfos.map(({ cluster }) => cluster);
    const codePoints = listCodePoints(text, clusters);
    // After shaping, HarfBuzz's `codepoint` is a glyph id.
    const glyphs = glyphInfos.map(({ codepoint: id }, index) => ({
      id,
      advanceWidth: font.glyphHAdvance(id),
      codePoints: codePoints[index],
    }));
    return new GlyphRun(glyphs, buffer.getGlyphPositions());
  };
};
