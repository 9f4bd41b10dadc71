import { ROOM_TYPE_LABELS } from '../../src/constants/options.js';
import { readJsonFile } from './files.js';
import { recognizePhoto } from './photoRecognition.js';
import { getContentBlocks } from './requestValidation.js';

const NO_ROOM_PHOTO_NAME = 'not-a-room';

export function sumItemCosts(furniture) {
  const sumCosts = items =>
    items.reduce((sum, item) => sum + item.estimatedCostUsd, 0);
  return {
    budgetMinUsd: sumCosts(furniture.filter(item => item.priority === 'High')),
    budgetRecommendedUsd: sumCosts(furniture),
  };
}

/** Returns a report that suits roomType and describes no particular photo. */
export function buildGenericReport(roomType) {
  const fileName = roomType.replace("'", '').replace(/\W/g, '-');
  const shared = readJsonFile('genericRooms/shared.json');
  const room = readJsonFile(`genericRooms/${fileName}.json`);
  const budgets = sumItemCosts(room.furniture);
  return {
    roiScore: shared.roiScore,
    potential: shared.potential,
    condition: room.condition,
    strategy: room.strategy,
    preparationTasks: shared.preparationTasks,
    palette: shared.palette,
    furniture: room.furniture,
    photoTips: shared.photoTips,
    buyerProfile: room.buyerProfile,
    ...budgets,
    budgetBasis: shared.budgetBasis,
    listingDescription: room.listingDescription,
  };
}

function findRoomType(promptText) {
  const label = promptText.match(/^Room type: (.+)$/m)?.[1];
  const roomTypes = Object.keys(ROOM_TYPE_LABELS);
  return (
    roomTypes.find(roomType => ROOM_TYPE_LABELS[roomType] === label) ??
    roomTypes[0]
  );
}

function findPropertyPalette(promptText) {
  const match = promptText.match(/^<property_palette>\n(.+)$/m);
  return match && JSON.parse(match[1]);
}

/** Returns the report for a request body, or null if its photo shows no room. */
export function selectReport(body) {
  const blocks = getContentBlocks(body.messages.at(-1));
  const promptText = blocks.find(block => block.type === 'text')?.text ?? '';
  const source = blocks.find(block => block.type === 'image')?.source;
  const photoName =
    source?.media_type === 'image/jpeg' && recognizePhoto(source.data);
  if (photoName === NO_ROOM_PHOTO_NAME) {
    return null;
  }
  const report = photoName
    ? readJsonFile(`reports/${photoName}.json`)
    : buildGenericReport(findRoomType(promptText));
  return {
    ...report,
    palette: findPropertyPalette(promptText) ?? report.palette,
  };
}
