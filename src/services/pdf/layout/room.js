import { LISTING_TYPE_LABELS } from '../../../constants/options.js';
import { joinDetails } from '../../../utils/format.js';
import { createSpacer, stackBlocks } from './blocks.js';
import { createMasthead } from './masthead.js';
import { paginateSections } from './pagination.js';
import { createHeroSection } from './photos.js';
import { createChecklistSections } from './roomChecklists.js';
import { createOverviewSections } from './roomOverview.js';
import { applyColor, COLORS, CONTENT, TEXT_STYLES } from './styles.js';

function createRoomHeading({ plan, typesetter }, { rank, title, report }) {
  return stackBlocks([
    typesetter.createLine(
      joinDetails(
        `Room ${rank} of ${plan.rooms.length}`,
        LISTING_TYPE_LABELS[report.listingType],
      ),
      applyColor(TEXT_STYLES.bodyStrong, COLORS.accent),
      CONTENT,
    ),
    typesetter.createLine(title, TEXT_STYLES.title, CONTENT),
    createSpacer(10),
  ]);
}

function createRoomMasthead(context, { title, report }) {
  return createMasthead(context, {
    title,
    details: [
      context.plan.propertyName,
      LISTING_TYPE_LABELS[report.listingType],
    ],
  });
}

/**
 * Returns the pages of one room. A short report takes one page; otherwise the
 * photo is sized so that the overview fills the first and the checklists follow.
 */
export function layoutRoom(context, room) {
  const { plan, typesetter, pageFrame } = context;
  const { top, bottom } = pageFrame;
  const opensDocument = !plan.hasSummaryPage && room.rank === 1;
  const firstTop = opensDocument ? 0 : top;
  const heading = opensDocument
    ? createRoomMasthead(context, room)
    : createRoomHeading(context, room);

  const overview = createOverviewSections(typesetter, room.report);
  const checklists = createChecklistSections(typesetter, room.report);
  const hero = createHeroSection(typesetter, {
    photo: room.photo,
    pageHeight: bottom - firstTop - heading.height,
    sectionSets: [[...overview, ...checklists], overview],
  });
  return paginateSections([{ ...hero, heading }, ...overview, ...checklists], {
    firstTop,
    top,
    bottom,
  });
}
