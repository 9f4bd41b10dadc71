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
  describeBudgetTiles,
} from './components.js';
import {
  applyColor,
  CARD_GAP,
  COLORS,
  CONTENT,
  TEXT_STYLES,
} from './styles.js';

const SCORE_COLUMN = { x: CONTENT.x, width: 226 };
const SCORE_VALUE_WIDTH = 98;
const BUDGET_AREA = insetColumn(CONTENT, SCORE_COLUMN.width + CARD_GAP);
const SIDE_HEADING_WIDTH = 105;
const PARAGRAPH_COLUMN = insetColumn(CONTENT, SIDE_HEADING_WIDTH);
const PARAGRAPH_GAP = 14;
const SWATCH_HEIGHT = 38;

function createScoreBar(roiScore, barColumn) {
  return overlayBlocks(
    divideColumns(barColumn, MAX_ROI_SCORE, 2).map((column, index) =>
      createBox({
        ...column,
        height: 6,
        radius: 2,
        fillColor: index < roiScore ? COLORS.scoreBar : COLORS.border,
      }),
    ),
  );
}

function describeScoreTile(typesetter, { roiScore, potential }) {
  function createDetail(tileColumn) {
    const column = insetColumn(tileColumn, SCORE_VALUE_WIDTH);
    const pill = createLevelPill(typesetter, {
      text: `${potential} Impact`,
      level: potential,
      x: column.x,
    });
    return stackBlocks([pill, padBlock(createScoreBar(roiScore, column), 11)]);
  }
  return {
    label: 'Staging ROI score',
    value: `${roiScore} / ${MAX_ROI_SCORE}`,
    createDetail,
  };
}

/** Returns the hero of a room: its photo, score and budgets. */
export function describeRoomHero(typesetter, { photo, report }) {
  return {
    photo,
    tiles: [
      describeScoreTile(typesetter, report),
      ...describeBudgetTiles(report, 'budget'),
    ],
    rowColumns: [SCORE_COLUMN, ...divideColumns(BUDGET_AREA, 2, CARD_GAP)],
  };
}

function createBudgetBasisSection(typesetter, budgetBasis) {
  const paragraph = typesetter.createParagraph(
    budgetBasis ?? '',
    TEXT_STYLES.caption,
    CONTENT,
  );
  return { spaceBefore: 5, blocks: [paragraph] };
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

/** Returns the sections for the budget basis, condition, strategy and palette. */
export function createOverviewSections(typesetter, report) {
  return [
    createBudgetBasisSection(typesetter, report.budgetBasis),
    createParagraphSection(typesetter, 'Condition', report.condition),
    createParagraphSection(typesetter, 'Strategy', report.strategy),
    createPaletteSection(typesetter, report.palette),
  ];
}
