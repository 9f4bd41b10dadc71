import { ROOM_TYPE_LABELS } from '../../constants/options.js';
import { joinDetails } from '../../utils/format.js';
import { decodePhoto } from './jpegPhoto.js';
import { createPageFrame } from './layout/pageFrame.js';
import { layoutRoom } from './layout/room.js';
import { PLAN_FONT_NAMES, PLAN_TITLE } from './layout/styles.js';
import { layoutSummary } from './layout/summary.js';
import { createTypesetter } from './layout/typesetter.js';
import { createPdfDocument } from './pdfDocument.js';
import { createPlanFileName } from './planFileName.js';

export { PLAN_FONT_NAMES };

/** Returns a title for each room, numbered where a room type occurs more than once. */
function getRoomTitles(rooms) {
  const labels = rooms.map(({ report }) => ROOM_TYPE_LABELS[report.roomType]);
  return labels.map((label, index) => {
    const isSameLabel = otherLabel => otherLabel === label;
    const ordinal = labels.slice(0, index + 1).filter(isSameLabel).length;
    return labels.filter(isSameLabel).length > 1
      ? `${label} ${ordinal}`
      : label;
  });
}

function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Builds the staging plan as a US Letter PDF.
 *
 * @param {object} options
 * @param {object} options.plan `{ propertyName, agentName, agency, createdAt,
 *   hasSummaryPage, rooms }`. `rooms` is a ranked, non-empty array of
 *   `{ report, photoBase64 }`; a null or corrupt JPEG prints as a placeholder.
 * @param {object} options.fonts Base64 TrueType data by each of PLAN_FONT_NAMES.
 * @param {Function} [options.onProgress] Called after each room with
 *   `{ completedRoomCount, roomCount }`.
 * @returns {Promise<object>} `{ base64, fileName, unsupportedCharacters }`.
 *   `unsupportedCharacters` lists the code points that were printed as "□".
 */
export async function buildStagingPlan({ plan, fonts, onProgress }) {
  const pdf = createPdfDocument({
    fonts,
    title: joinDetails(PLAN_TITLE, plan.propertyName),
    author: joinDetails(plan.agentName, plan.agency),
  });
  const typesetter = createTypesetter(pdf.getGlyphWidth);
  const pageFrame = createPageFrame(typesetter, plan);
  const context = { plan, typesetter, pageFrame };
  const roomTitles = getRoomTitles(plan.rooms);

  const rooms = [];
  const pageTitles = [];
  for (const [index, { report, photoBase64 }] of plan.rooms.entries()) {
    const room = {
      report,
      rank: index + 1,
      title: roomTitles[index],
      photo: decodePhoto(photoBase64),
      precedingRoomPageCount: pageTitles.length,
    };
    const pages = layoutRoom(context, room);
    pdf.insertPages(pageTitles.length + 1, pages);
    pageTitles.push(...pages.map(() => room.title));
    rooms.push(room);
    onProgress?.({
      completedRoomCount: rooms.length,
      roomCount: plan.rooms.length,
    });
    await yieldToEventLoop();
  }

  // The summary and the page frames come last because they cite page numbers.
  if (plan.hasSummaryPage) {
    const pages = layoutSummary(context, rooms);
    pdf.insertPages(1, pages);
    pageTitles.unshift(...pages.map(() => 'Summary'));
  }
  pageTitles.forEach((title, index) => {
    const pageNumber = index + 1;
    const pageCount = pageTitles.length;
    pdf.drawOnPage(
      pageNumber,
      pageFrame.createElements({ title, pageNumber, pageCount }),
    );
  });
  await yieldToEventLoop();

  return {
    base64: pdf.encodeBase64(),
    fileName: createPlanFileName({
      propertyName: plan.propertyName,
      roomTitle: plan.hasSummaryPage ? '' : roomTitles[0],
    }),
    unsupportedCharacters: typesetter.listUnsupportedCharacters(),
  };
}
