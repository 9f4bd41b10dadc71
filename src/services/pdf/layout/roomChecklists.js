import { formatUsd } from '../../../utils/format.js';
import { groupByPriority } from '../../../utils/furniture.js';
import {
  createBox,
  insetColumn,
  overlayBlocks,
  padBlock,
  stackBlocks,
} from './blocks.js';
import {
  createLevelPill,
  createNumberBadge,
  createRule,
  createSection,
} from './components.js';
import {
  applyColor,
  COLORS,
  CONTENT,
  CONTENT_RIGHT,
  TEXT_STYLES,
} from './styles.js';

const CHECKBOX_SIZE = 12;
const MARKER_WIDTH = 26;
const ROW_PADDING = 6;
const COST_WIDTH = 54;
const TEXT_COLUMN = insetColumn(CONTENT, MARKER_WIDTH);
const ITEM_COLUMN = { x: TEXT_COLUMN.x, width: 220 };
const PURPOSE_COLUMN = insetColumn(
  TEXT_COLUMN,
  ITEM_COLUMN.width + 16,
  COST_WIDTH + 8,
);
const COST_COLUMN = {
  x: CONTENT_RIGHT - COST_WIDTH,
  width: COST_WIDTH,
  align: 'right',
};

function createCheckbox() {
  const box = createBox({
    x: CONTENT.x + 3,
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    radius: 3,
    fillColor: COLORS.surface,
    borderColor: COLORS.textSecondary,
  });
  return padBlock(box, (TEXT_STYLES.body.lineHeight - CHECKBOX_SIZE) / 2);
}

function createListRow(typesetter, marker, text) {
  return padBlock(
    overlayBlocks([
      marker,
      typesetter.createParagraph(text, TEXT_STYLES.body, TEXT_COLUMN),
    ]),
    ROW_PADDING,
  );
}

function hasCost(item) {
  return Number.isFinite(item.estimatedCostUsd);
}

function createFurnitureRow(typesetter, item) {
  const { bodyStrong, caption } = TEXT_STYLES;
  const { createParagraph } = typesetter;
  const specStyle = applyColor(caption, COLORS.textPrimary);
  return overlayBlocks([
    createCheckbox(),
    stackBlocks([
      createParagraph(item.name, bodyStrong, ITEM_COLUMN),
      createParagraph(item.spec, specStyle, ITEM_COLUMN),
    ]),
    padBlock(createParagraph(item.purpose, caption, PURPOSE_COLUMN), 2),
    hasCost(item) &&
      typesetter.createLine(
        formatUsd(item.estimatedCostUsd),
        bodyStrong,
        COST_COLUMN,
      ),
  ]);
}

/** Returns one block an item. The pill is in the first, so it never ends a page. */
function createPriorityGroup(typesetter, { priority, items }) {
  const pill = createLevelPill(typesetter, {
    text: `${priority} priority`,
    level: priority,
    x: CONTENT.x,
  });
  return items.map((item, index) =>
    stackBlocks([
      index === 0 && padBlock(pill, ROW_PADDING + 2),
      padBlock(createFurnitureRow(typesetter, item), 5, ROW_PADDING),
      createRule(),
    ]),
  );
}

/** Returns the non-empty sections for no-cost tasks, furniture and photography tips. */
export function createChecklistSections(typesetter, report) {
  const { preparationTasks, furniture, photoTips } = report;
  return [
    {
      title: 'Do first, at no cost',
      blocks: (preparationTasks ?? []).map(task =>
        createListRow(typesetter, createCheckbox(), task),
      ),
    },
    {
      title: 'Furniture and props',
      columnLabels:
        furniture.some(hasCost) &&
        typesetter.createLine('Est. cost', TEXT_STYLES.label, COST_COLUMN),
      blocks: groupByPriority(furniture).flatMap(group =>
        createPriorityGroup(typesetter, group),
      ),
    },
    {
      title: 'Photography tips',
      blocks: photoTips.map((tip, index) =>
        createListRow(
          typesetter,
          createNumberBadge(typesetter, index + 1),
          tip,
        ),
      ),
    },
  ]
    .filter(({ blocks }) => blocks.length > 0)
    .map(section => createSection(typesetter, section));
}
