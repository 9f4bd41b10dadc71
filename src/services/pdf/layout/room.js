import { LISTING_TYPE_LABELS } from '../../../constants/options.js';
import { joinDetails } from '../../../utils/format.js';
import { createSpacer, stackBlocks } from './blocks.js';
import { createHeroSection } from './hero.js';
import { createMasthead } from './masthead.js';
import { paginateSections } from './pagination.js';
import { createChecklistSections } from './roomChecklists.js';
import { createOverviewSections, describeRoomHero } from './roomOverview.js';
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

/** Returns the pages of one room: an overview that fills the first, then its checklists. */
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
  const hero = createHeroSection(
    typesetter,
    describeRoomHero(typesetter, room),
    {
      heading,
      followingSections: overview,
      pageHeight: bottom - firstTop,
    },
  );
  return paginateSections([hero, ...overview, ...checklists], {
    firstTop,
    top,
    bottom,
  });
}
