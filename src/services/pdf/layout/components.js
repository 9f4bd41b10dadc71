import { LEVEL_TONES } from '../../../constants/theme.js';
import { formatUsd } from '../../../utils/format.js';
import {
  centerBlock,
  createBox,
  createElementBlock,
  insetColumn,
  overlayBlocks,
  padBlock,
  stackBlocks,
} from './blocks.js';
import {
  applyColor,
  CARD_RADIUS,
  COLORS,
  CONTENT,
  SECTION_GAP,
  TEXT_STYLES,
} from './styles.js';

const TILE_PADDING = 14;
export const TILE_HEIGHT = 64;
const PILL_HEIGHT = 17;
const PILL_PADDING = 8;
const BADGE_SIZE = 18;

export function createRule(color = COLORS.border) {
  return createBox({ ...CONTENT, height: 0.75, fillColor: color });
}

export function getLevelColor(level) {
  return COLORS[LEVEL_TONES[level]];
}

/** Returns a pill that starts at x, in the colors of a High, Medium or Low level. */
export function createLevelPill(typesetter, { text, level, x }) {
  const style = applyColor(TEXT_STYLES.footnoteStrong, getLevelColor(level));
  const width = typesetter.measureText(text, style) + 2 * PILL_PADDING;
  return overlayBlocks([
    createBox({
      x,
      width,
      height: PILL_HEIGHT,
      radius: PILL_HEIGHT / 2,
      fillColor: COLORS[`${LEVEL_TONES[level]}Background`],
    }),
    centerBlock(
      typesetter.createLine(text, style, { x, width, align: 'center' }),
      PILL_HEIGHT,
    ),
  ]);
}

export function createNumberBadge(typesetter, number) {
  const column = { x: CONTENT.x, width: BADGE_SIZE, align: 'center' };
  const style = applyColor(TEXT_STYLES.label, COLORS.accent);
  return overlayBlocks([
    createBox({
      x: column.x,
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      radius: BADGE_SIZE / 2,
      fillColor: COLORS.accentBackground,
    }),
    centerBlock(typesetter.createLine(`${number}`, style, column), BADGE_SIZE),
  ]);
}

/** Fills frame, `{ x, width, height, radius }`, with the photo, or with gray for null. */
export function createPhoto(photo, frame) {
  return photo
    ? createElementBlock('photo', { ...frame, photo })
    : createBox({ ...frame, fillColor: COLORS.neutralBackground });
}

/**
 * Fills frame, `{ x, width, height }`, with a card that has a label above a large
 * value. The optional createDetail(column) returns a block to draw beside them.
 */
export function createTile(typesetter, tile, frame) {
  const { label, value, isAccented, createDetail } = tile;
  const column = insetColumn(frame, TILE_PADDING, TILE_PADDING);
  const createTileLine = (text, style) =>
    typesetter.createLine(
      text,
      isAccented ? applyColor(style, COLORS.accent) : style,
      column,
    );
  const content = overlayBlocks([
    stackBlocks([
      createTileLine(label, TEXT_STYLES.label),
      createTileLine(value, TEXT_STYLES.figure),
    ]),
    createDetail?.(column),
  ]);
  return overlayBlocks([
    createBox({
      ...frame,
      radius: CARD_RADIUS,
      fillColor: isAccented ? COLORS.accentBackground : COLORS.background,
    }),
    centerBlock(content, frame.height),
  ]);
}

/** Returns the tiles for both amounts of budget. */
export function describeBudgetTiles(budget, noun) {
  return [
    { label: `Minimum ${noun}`, value: formatUsd(budget.budgetMinUsd) },
    {
      label: `Recommended ${noun}`,
      value: formatUsd(budget.budgetRecommendedUsd),
      isAccented: true,
    },
  ];
}

/**
 * Returns a section for pagination.js with a ruled heading.
 * columnLabels is an optional block on the line of the title.
 */
export function createSection(typesetter, { title, columnLabels, blocks }) {
  const createHeading = text =>
    stackBlocks([
      overlayBlocks([
        typesetter.createLine(text, TEXT_STYLES.heading, CONTENT),
        columnLabels && padBlock(columnLabels, 4),
      ]),
      padBlock(createRule(COLORS.accentBorder), 5),
    ]);
  return {
    spaceBefore: SECTION_GAP,
    heading: createHeading(title),
    continuationHeading: createHeading(`${title} (continued)`),
    blocks,
  };
}
