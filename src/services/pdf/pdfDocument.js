/* global btoa */

// jsPDF's PNG decoder needs TextDecoder at module scope, which Hermes lacks. It
// stays unloaded while Metro's inlineRequires is on and every image is a JPEG.
import { jsPDF, ShadingPattern } from 'jspdf';

import { PAGE, PLAN_FONT_NAMES } from './layout/styles.js';

const FONT_STYLE = 'normal';
const GLYPH_UNITS_PER_EM = 1000;
const CAP_HEIGHT_EM = 0.745;

function embedFont(doc, fontName, fontBase64) {
  if (!fontBase64) {
    throw new Error(`fonts has no base64 data for "${fontName}".`);
  }
  doc.addFileToVFS(fontName, fontBase64);
  doc.addFont(fontName, fontName, FONT_STYLE);
  return doc.setFont(fontName, FONT_STYLE).getFont().metadata;
}

function traceBox(doc, { x, y, width, height, radius = 0 }, paintStyle = null) {
  if (radius > 0) {
    doc.roundedRect(x, y, width, height, radius, radius, paintStyle);
  } else {
    doc.rect(x, y, width, height, paintStyle);
  }
}

function drawText(doc, { text, x, y, height, style }) {
  const baselineY = y + (height + style.fontSize * CAP_HEIGHT_EM) / 2;
  doc
    .setFont(style.fontName, FONT_STYLE)
    .setFontSize(style.fontSize)
    .setTextColor(style.color)
    .text(text, x, baselineY);
}

function drawBox(doc, box) {
  doc.setFillColor(box.fillColor);
  if (box.borderColor) {
    doc.setDrawColor(box.borderColor).setLineWidth(0.75);
  }
  traceBox(doc, box, box.borderColor ? 'FD' : 'F');
}

function parseHexColor(hexColor) {
  return hexColor.match(/\w\w/g).map(channel => parseInt(channel, 16));
}

function drawGradient(doc, gradient) {
  const { x, y, width, height, startColor, endColor } = gradient;
  const key = [x, y, width, height, startColor, endColor].join();
  const pattern = new ShadingPattern(
    'axial',
    [x, y, x + width, y + height],
    [
      { offset: 0, color: parseHexColor(startColor) },
      { offset: 1, color: parseHexColor(endColor) },
    ],
  );
  doc.advancedAPI(() => {
    doc.addShadingPattern(key, pattern);
    traceBox(doc, gradient);
    doc.fill({ key, matrix: doc.unitMatrix });
  });
}

/** Draws the photo at its own aspect ratio, centered and cropped to the element. */
function drawPhoto(doc, element, alias) {
  const { photo, x, y, width, height } = element;
  const scale = Math.max(width / photo.width, height / photo.height);
  doc.saveGraphicsState();
  traceBox(doc, element);
  doc.clip().discardPath();
  doc.addImage({
    imageData: photo.bytes,
    format: 'JPEG',
    alias,
    x: x + (width - photo.width * scale) / 2,
    y: y + (height - photo.height * scale) / 2,
    width: photo.width * scale,
    height: photo.height * scale,
  });
  doc.restoreGraphicsState();
}

function drawLink(doc, { x, y, width, height, pageNumber }) {
  doc.link(x, y, width, height, { pageNumber });
}

/** Returns an empty jsPDF document that draws the elements of layout/blocks.js. */
export function createPdfDocument({ fonts, title, author }) {
  const doc = new jsPDF({
    unit: 'pt',
    format: [PAGE.width, PAGE.height],
    compress: true,
    putOnlyUsedFonts: true,
    floatPrecision: 2,
  });
  doc.deletePage(1);
  doc.setDocumentProperties({ title, author, creator: 'StageBrief' });
  doc.setLanguage('en-US');

  const metricsByFontName = new Map(
    PLAN_FONT_NAMES.map(name => [name, embedFont(doc, name, fonts[name])]),
  );
  const aliasesByPhoto = new Map();

  // jsPDF embeds one image for each alias, and hashes the data if given none.
  function getPhotoAlias(photo) {
    if (!aliasesByPhoto.has(photo)) {
      aliasesByPhoto.set(photo, `photo${aliasesByPhoto.size}`);
    }
    return aliasesByPhoto.get(photo);
  }

  const drawFunctions = {
    text: element => drawText(doc, element),
    box: element => drawBox(doc, element),
    gradient: element => drawGradient(doc, element),
    photo: element => drawPhoto(doc, element, getPhotoAlias(element.photo)),
    link: element => drawLink(doc, element),
  };

  function drawOnPage(pageNumber, elements) {
    doc.setPage(pageNumber);
    elements.forEach(element => drawFunctions[element.type](element));
  }

  function insertPages(firstPageNumber, pages) {
    pages.forEach((elements, index) => {
      doc.insertPage(firstPageNumber + index);
      drawOnPage(firstPageNumber + index, elements);
    });
  }

  /** Returns the advance width in em, or null when the font has no such glyph. */
  function getGlyphWidth(fontName, character) {
    const metrics = metricsByFontName.get(fontName);
    const glyphId = metrics.characterToGlyph(character.codePointAt(0));
    return glyphId === 0
      ? null
      : metrics.widthOfGlyph(glyphId) / GLYPH_UNITS_PER_EM;
  }

  return {
    drawOnPage,
    insertPages,
    getGlyphWidth,
    encodeBase64: () => btoa(doc.output()),
  };
}
