import { joinDetails } from '../../../utils/format.js';
import {
  insetColumn,
  offsetElements,
  overlayBlocks,
  padBlock,
  stackBlocks,
} from './blocks.js';
import { createRule } from './components.js';
import { CONTENT, PAGE, PLAN_TITLE, TEXT_STYLES } from './styles.js';

const DISCLAIMER =
  'The advice in this plan is AI-generated, and all costs are estimates.';

const EDGE_MARGIN = 30;
const HEADER_GAP = 18;
const FOOTER_GAP = 14;
const RIGHT_COLUMN_WIDTH = 100;
const LEFT_COLUMN = insetColumn(CONTENT, 0, RIGHT_COLUMN_WIDTH + 12);
const RIGHT_COLUMN = {
  ...insetColumn(CONTENT, CONTENT.width - RIGHT_COLUMN_WIDTH),
  align: 'right',
};

/**
 * Returns the running header and footer. Long names make them taller, so top
 * and bottom give the y coordinates between which content may be placed.
 */
export function createPageFrame(typesetter, plan) {
  const { footnote, footnoteStrong } = TEXT_STYLES;
  const planLabel = typesetter.createParagraph(
    joinDetails(PLAN_TITLE, plan.propertyName),
    footnote,
    LEFT_COLUMN,
  );
  const credits = stackBlocks([
    typesetter.createParagraph(
      joinDetails(plan.agentName, plan.agency),
      footnoteStrong,
      LEFT_COLUMN,
    ),
    typesetter.createParagraph(DISCLAIMER, footnote, LEFT_COLUMN),
  ]);

  function createRow(leftBlock, rightText) {
    return overlayBlocks([
      leftBlock,
      typesetter.createLine(rightText, footnoteStrong, RIGHT_COLUMN),
    ]);
  }

  const rule = padBlock(createRule(), 0, 7);
  const footerY = PAGE.height - EDGE_MARGIN - credits.height - rule.height;

  /** Page 1 gets no header, because it has the masthead. */
  function createElements({ title, pageNumber, pageCount }) {
    const header = createRow(planLabel, title);
    const footer = stackBlocks([
      rule,
      createRow(credits, `Page ${pageNumber} of ${pageCount}`),
    ]);
    return [
      ...(pageNumber > 1 ? offsetElements(header.elements, EDGE_MARGIN) : []),
      ...offsetElements(footer.elements, footerY),
    ];
  }

  return {
    top: EDGE_MARGIN + planLabel.height + HEADER_GAP,
    bottom: footerY - FOOTER_GAP,
    createElements,
  };
}
