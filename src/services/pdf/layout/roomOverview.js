import { MAX_ROI_SCORE } from '../../../constants/limits.js';
import {
  createBox,
  createSpacer,
  divideColumns,
  insetColumn,
  overlayBlocks,
  padBlock,
  stackBlocks,
} from './blocks.js';
import {
  createLevelPill,
  createSection,
  createTile,
  describeBudgetTiles,
  TILE_PADDING,
} from './components.js';
import {
  applyColor,
  CARD_GAP,
  COLORS,
  CONTENT,
  TEXT_STYLES,
} from './styles.js';

const SCORE_COLUMN = { x: CONTENT.x, width: 226 };
const SCORE_DETAIL_COLUMN = insetColumn(SCORE_COLUMN, 112, TILE_PADDING);
const BUDGET_AREA = insetColumn(CONTENT, SCORE_COLUMN.width + CARD_GAP);
const SIDE_HEADING_WIDTH = 105;
const PARAGRAPH_COLUMN = insetColumn(CONTENT, SIDE_HEADING_WIDTH);
const PARAGRAPH_GAP = 14;
const SWATCH_HEIGHT = 38;

function createScoreBar(roiScore) {
  return overlayBlocks(
    divideColumns(SCORE_DETAIL_COLUMN, MAX_ROI_SCORE, 2).map((column, index) =>
      createBox({
        ...column,
        height: 6,
        radius: 2,
        fillColor: index < roiScore ? COLORS.scoreBar : COLORS.border,
      }),
    ),
  );
}

function createScoreTile(typesetter, { roiScore, potential }) {
  const pill = createLevelPill(typesetter, {
    text: `${potential} Impact`,
    level: potential,
    x: SCORE_DETAIL_COLUMN.x,
  });
  return overlayBlocks([
    createTile(
      typesetter,
      { label: 'Staging ROI score', value: `${roiScore} / ${MAX_ROI_SCORE}` },
      SCORE_COLUMN,
    ),
    padBlock(pill, 14),
    padBlock(createScoreBar(roiScore), 41),
  ]);
}

function createFiguresSection(typesetter, report) {
  const budgetColumns = divideColumns(BUDGET_AREA, 2, CARD_GAP);
  const tiles = overlayBlocks([
    createScoreTile(typesetter, report),
    ...describeBudgetTiles(report, 'budget').map((tile, index) =>
      createTile(typesetter, tile, budgetColumns[index]),
    ),
  ]);
  const budgetBasis = typesetter.createParagraph(
    report.budgetBasis ?? '',
    TEXT_STYLES.caption,
    { ...CONTENT, align: 'right' },
  );
  return {
    spaceBefore: CARD_GAP,
    blocks: [stackBlocks([tiles, padBlock(budgetBasis, 5)])],
  };
}

function createParagraphSection(typesetter, title, text) {
  const heading = typesetter.createLine(
    title,
    { ...TEXT_STYLES.heading, lineHeight: TEXT_STYLES.body.lineHeight },
    CONTENT,
  );
  const paragraph = typesetter.createParagraph(
    text,
    TEXT_STYLES.body,
    PARAGRAPH_COLUMN,
  );
  return {
    spaceBefore: PARAGRAPH_GAP,
    blocks: [overlayBlocks([heading, paragraph])],
  };
}

function createSwatch(typesetter, { hex, name, usage }, column) {
  const { caption, footnote, label } = TEXT_STYLES;
  return stackBlocks([
    createBox({
      ...column,
      height: SWATCH_HEIGHT,
      radius: 7,
      fillColor: hex,
      borderColor: COLORS.border,
    }),
    createSpacer(6),
    typesetter.createParagraph(
      name,
      applyColor(label, COLORS.textPrimary),
      column,
    ),
    typesetter.createLine(hex, footnote, column),
    typesetter.createParagraph(usage, caption, column),
  ]);
}

function createPaletteSection(typesetter, palette) {
  const columns = divideColumns(CONTENT, palette.length, CARD_GAP);
  const swatches = palette.map((color, index) =>
    createSwatch(typesetter, color, columns[index]),
  );
  return createSection(typesetter, {
    title: 'Color palette',
    blocks: [padBlock(overlayBlocks(swatches), CARD_GAP)],
  });
}

/** Returns the sections for the score, budgets, condition, strategy and palette. */
export function createOverviewSections(typesetter, report) {
  return [
    createFiguresSection(typesetter, report),
    createParagraphSection(typesetter, 'Condition', report.condition),
    createParagraphSection(typesetter, 'Strategy', report.strategy),
    createPaletteSection(typesetter, report.palette),
  ];
}
