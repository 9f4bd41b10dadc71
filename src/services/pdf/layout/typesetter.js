import { collapseWhitespace } from '../../../utils/text.js';
import { createElementBlock, stackBlocks } from './blocks.js';

const REPLACEMENT_CHARACTER = '□';

// Direction marks, joiners and variation selectors, which have no visible form.
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;

// jsPDF cannot position a mark over its letter, so text is normalized to NFC and
// a mark with no precomposed form counts as unsupported.
const COMBINING_MARK = /\p{M}/u;

// Characters that the font lacks, mapped to glyphs of the same shape.
const EQUIVALENT_CHARACTERS = {
  '\u2011': '-', // Non-breaking hyphen
  '\u02BB': '‘', // Hawaiian okina
  '\u02BC': '’', // Modifier letter apostrophe
};

const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };

/**
 * Returns the functions that turn text into blocks. All printed text passes
 * through them, because jsPDF silently drops a character that has no glyph.
 *
 * @param {Function} getGlyphWidth `(fontName, character)` to em, or to null.
 */
export function createTypesetter(getGlyphWidth) {
  const unsupportedCharacters = new Set();

  function getPrintableCharacter(character, fontName) {
    const candidate = EQUIVALENT_CHARACTERS[character] ?? character;
    const hasGlyph = getGlyphWidth(fontName, candidate) !== null;
    if (hasGlyph && !COMBINING_MARK.test(candidate)) {
      return candidate;
    }
    unsupportedCharacters.add(character);
    return REPLACEMENT_CHARACTER;
  }

  function getPrintableText(text, { fontName }) {
    return collapseWhitespace(text.replace(INVISIBLE_CHARACTERS, ''))
      .normalize('NFC')
      .replace(/[^ -~]/gu, character =>
        getPrintableCharacter(character, fontName),
      );
  }

  function measurePrintableText(text, { fontName, fontSize }) {
    let widthEm = 0;
    for (const character of text) {
      widthEm += getGlyphWidth(fontName, character);
    }
    return widthEm * fontSize;
  }

  /** Breaks at spaces, and between the characters of a word wider than maxWidth. */
  function wrapPrintableText(text, style, maxWidth) {
    const lines = [];
    // No line is open yet, so the first fragment must not fit.
    let lineWidth = Infinity;

    function appendFragment(fragment, separator) {
      const addedWidth = measurePrintableText(separator + fragment, style);
      if (lineWidth + addedWidth <= maxWidth) {
        lines[lines.length - 1] += separator + fragment;
        lineWidth += addedWidth;
      } else {
        lines.push(fragment);
        lineWidth = measurePrintableText(fragment, style);
      }
    }

    for (const word of text.split(' ').filter(Boolean)) {
      const isTooWide = measurePrintableText(word, style) > maxWidth;
      const fragments = isTooWide ? [...word] : [word];
      fragments.forEach((fragment, index) =>
        appendFragment(fragment, index === 0 ? ' ' : ''),
      );
    }
    return lines;
  }

  function alignPrintableLine(text, style, { x, width, align = 'left' }) {
    const textWidth = measurePrintableText(text, style);
    return createElementBlock('text', {
      text,
      style,
      x: x + (width - textWidth) * ALIGNMENT_FACTORS[align],
      width: textWidth,
      height: style.lineHeight,
    });
  }

  function measureText(text, style) {
    return measurePrintableText(getPrintableText(text, style), style);
  }

  /** Wraps text in column, `{ x, width, align }`. Empty text has no height. */
  function createParagraph(text, style, column) {
    const printableText = getPrintableText(text, style);
    return stackBlocks(
      wrapPrintableText(printableText, style, column.width).map(line =>
        alignPrintableLine(line, style, column),
      ),
    );
  }

  /** Sets text on one line, at a smaller font size if it is wider than column. */
  function createLine(text, style, column) {
    const scale = Math.min(1, column.width / measureText(text, style));
    return alignPrintableLine(
      getPrintableText(text, style),
      { ...style, fontSize: style.fontSize * scale },
      column,
    );
  }

  return {
    createLine,
    createParagraph,
    measureText,
    listUnsupportedCharacters: () => [...unsupportedCharacters],
  };
}
