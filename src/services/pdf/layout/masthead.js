import { formatDate, joinDetails } from '../../../utils/format.js';
import { overlayBlocks, padBlock, stackBlocks } from './blocks.js';
import {
  applyColor,
  COLORS,
  CONTENT,
  PAGE,
  PLAN_TITLE,
  TEXT_STYLES,
} from './styles.js';

const PADDING_TOP = 40;
const PADDING_BOTTOM = 18;
const CORNER_RADIUS = 24;
// The band runs behind the top of the photo that follows it.
const PHOTO_OVERLAP = 36;
const TITLE_COLUMN = { x: CONTENT.x, width: 340 };
const AUTHOR_COLUMN = {
  x: CONTENT.x + 364,
  width: CONTENT.width - 364,
  align: 'right',
};
const LONG_TITLE_LENGTH = 44;
const LONG_TITLE_STYLE = { ...TEXT_STYLES.title, fontSize: 19, lineHeight: 25 };

/** Returns the blue band that opens the document, to be placed at the page's top edge. */
export function createMasthead({ plan, typesetter }, { title, details }) {
  const createText = (text, style, column) =>
    typesetter.createParagraph(text, applyColor(style, COLORS.onBrand), column);
  const { agentName, agency } = plan;
  const hasAuthor = Boolean(agentName || agency);

  const titleBlock = stackBlocks([
    createText(PLAN_TITLE, TEXT_STYLES.bodyStrong, TITLE_COLUMN),
    createText(
      title,
      title.length > LONG_TITLE_LENGTH ? LONG_TITLE_STYLE : TEXT_STYLES.title,
      TITLE_COLUMN,
    ),
    createText(
      joinDetails(...details, formatDate(plan.createdAt)),
      TEXT_STYLES.body,
      TITLE_COLUMN,
    ),
  ]);
  const authorBlock = stackBlocks([
    hasAuthor && createText('Prepared by', TEXT_STYLES.caption, AUTHOR_COLUMN),
    createText(agentName, TEXT_STYLES.bodyStrong, AUTHOR_COLUMN),
    createText(agency, TEXT_STYLES.body, AUTHOR_COLUMN),
  ]);
  const content = padBlock(
    overlayBlocks([
      titleBlock,
      padBlock(
        authorBlock,
        Math.max(0, titleBlock.height - authorBlock.height),
      ),
    ]),
    PADDING_TOP,
    PADDING_BOTTOM,
  );

  // The upper corners lie above the page, so only the lower ones show.
  const band = {
    type: 'gradient',
    x: 0,
    y: -CORNER_RADIUS,
    width: PAGE.width,
    height: CORNER_RADIUS + content.height + PHOTO_OVERLAP,
    radius: CORNER_RADIUS,
    startColor: COLORS.gradientStart,
    endColor: COLORS.gradientEnd,
  };
  return { height: content.height, elements: [band, ...content.elements] };
}
