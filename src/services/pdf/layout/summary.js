import { MAX_ROI_SCORE } from '../../../constants/limits.js';
import { sumBudgets } from '../../../utils/budget.js';
import { formatCount, formatUsd } from '../../../utils/format.js';
import {
  centerBlock,
  createElementBlock,
  divideColumns,
  overlayBlocks,
  stackBlocks,
} from './blocks.js';
import {
  createNumberBadge,
  createPhoto,
  createRule,
  createSection,
  describeBudgetTiles,
  getLevelColor,
} from './components.js';
import { createHeroSection, selectCoverPhoto } from './hero.js';
import { createMasthead } from './masthead.js';
import { paginateSections } from './pagination.js';
import { applyColor, CARD_GAP, CONTENT, TEXT_STYLES } from './styles.js';

const ROW_HEIGHT = 42;
const THUMBNAIL_FRAME = { x: CONTENT.x + 26, width: 44, height: 32, radius: 5 };
const ROOM_COLUMN = { x: CONTENT.x + 80, width: 150 };

function defineColumn(label, offsetX, width) {
  return { label, x: CONTENT.x + offsetX, width, align: 'right' };
}

const COLUMNS = {
  score: defineColumn('ROI score', 254, 50),
  minimum: defineColumn('Minimum', 312, 66),
  recommended: defineColumn('Recommended', 386, 84),
  page: defineColumn('Page', 478, 38),
};

function describeSummaryHero(rooms) {
  const reports = rooms.map(room => room.report);
  const tiles = describeBudgetTiles(sumBudgets(reports), 'total');
  const tasks = reports.flatMap(report => report.preparationTasks ?? []);
  if (tasks.length > 0) {
    tiles.unshift({
      label: 'To do at no cost',
      value: formatCount(tasks.length, 'task'),
    });
  }
  return {
    photo: selectCoverPhoto(rooms.map(room => room.photo)),
    tiles,
    rowColumns: divideColumns(CONTENT, tiles.length, CARD_GAP),
  };
}

function createRoomRow(typesetter, { rank, title, photo, report }, pageNumber) {
  const { body, bodyStrong, caption, footnoteStrong } = TEXT_STYLES;
  const { createLine } = typesetter;
  const cells = [
    createNumberBadge(typesetter, rank),
    createPhoto(photo, THUMBNAIL_FRAME),
    stackBlocks([
      createLine(title, bodyStrong, ROOM_COLUMN),
      createLine(
        `${report.potential} Impact`,
        applyColor(footnoteStrong, getLevelColor(report.potential)),
        ROOM_COLUMN,
      ),
    ]),
    createLine(`${report.roiScore} / ${MAX_ROI_SCORE}`, body, COLUMNS.score),
    createLine(formatUsd(report.budgetMinUsd), body, COLUMNS.minimum),
    createLine(
      formatUsd(report.budgetRecommendedUsd),
      bodyStrong,
      COLUMNS.recommended,
    ),
    createLine(`${pageNumber}`, applyColor(body, caption.color), COLUMNS.page),
    createElementBlock('link', { ...CONTENT, height: ROW_HEIGHT, pageNumber }),
  ];
  return stackBlocks([
    overlayBlocks(cells.map(cell => centerBlock(cell, ROW_HEIGHT))),
    createRule(),
  ]);
}

function createRankingSection(typesetter, rooms, firstRoomPageNumber) {
  return createSection(typesetter, {
    title: 'Stage in this order',
    columnLabels: overlayBlocks(
      Object.values(COLUMNS).map(column =>
        typesetter.createLine(column.label, TEXT_STYLES.label, column),
      ),
    ),
    blocks: rooms.map(room =>
      createRoomRow(
        typesetter,
        room,
        firstRoomPageNumber + room.precedingRoomPageCount,
      ),
    ),
  });
}

function paginateSummary(context, rooms, firstRoomPageNumber) {
  const { plan, typesetter, pageFrame } = context;
  const { top, bottom } = pageFrame;
  const heading = createMasthead(context, {
    title: plan.propertyName || 'Your property',
    details: [formatCount(rooms.length, 'room')],
  });
  const ranking = createRankingSection(typesetter, rooms, firstRoomPageNumber);
  const hero = createHeroSection(typesetter, describeSummaryHero(rooms), {
    heading,
    followingSections: [ranking],
    pageHeight: bottom,
  });
  return paginateSections([hero, ranking], { firstTop: 0, top, bottom });
}

/** Returns the pages that open a property's plan: its totals and ranked rooms. */
export function layoutSummary(context, rooms) {
  // The rooms' page numbers depend on the summary's own page count.
  const summaryPageCount = paginateSummary(context, rooms, 1).length;
  return paginateSummary(context, rooms, summaryPageCount + 1);
}
