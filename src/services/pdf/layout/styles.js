import { FONTS, LIGHT_COLORS } from '../../../constants/theme.js';

// All lengths in the PDF are in points, 72 to the inch.

export const PLAN_TITLE = 'Staging plan';

export const PLAN_FONT_NAMES = [FONTS.regular, FONTS.semiBold, FONTS.bold];

export const COLORS = LIGHT_COLORS;

export const PAGE = { width: 612, height: 792 };

const SIDE_MARGIN = 48;

/** The horizontal extent of the content. */
export const CONTENT = { x: SIDE_MARGIN, width: PAGE.width - 2 * SIDE_MARGIN };
export const CONTENT_RIGHT = CONTENT.x + CONTENT.width;

export const CARD_RADIUS = 10;
export const CARD_GAP = 10;
export const SECTION_GAP = 22;

function defineStyle(fontName, fontSize, lineHeight, color) {
  return { fontName, fontSize, lineHeight, color };
}

export const TEXT_STYLES = {
  title: defineStyle(FONTS.bold, 26, 33, COLORS.textPrimary),
  figure: defineStyle(FONTS.bold, 21, 28, COLORS.textPrimary),
  heading: defineStyle(FONTS.bold, 13, 18, COLORS.textPrimary),
  body: defineStyle(FONTS.regular, 10.5, 16, COLORS.textPrimary),
  bodyStrong: defineStyle(FONTS.semiBold, 10.5, 16, COLORS.textPrimary),
  caption: defineStyle(FONTS.regular, 9, 13, COLORS.textSecondary),
  label: defineStyle(FONTS.semiBold, 9, 13, COLORS.textSecondary),
  footnote: defineStyle(FONTS.regular, 8, 12, COLORS.textSecondary),
  footnoteStrong: defineStyle(FONTS.semiBold, 8, 12, COLORS.textPrimary),
};

export function applyColor(style, color) {
  return { ...style, color };
}
