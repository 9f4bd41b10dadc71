import {
  LISTING_TYPE_LABELS,
  PRICE_BRACKET_LABELS,
  ROOM_TYPE_LABELS,
} from '../../constants/options.js';
import { formatUsd } from '../../utils/format.js';
import {
  BRACKET_GUIDANCE,
  LISTING_GUIDANCE,
  ROOM_GUIDANCE,
} from './guidance.js';

const BUDGET_STEP_USD = 10;

function formatScaledRange(rangeUsd, budgetFactor) {
  return rangeUsd
    .map(amountUsd => Math.round((amountUsd * budgetFactor) / BUDGET_STEP_USD))
    .map(stepCount => formatUsd(stepCount * BUDGET_STEP_USD))
    .join('–');
}

/** Escapes angle brackets, so that content cannot close tagName or open a tag. */
function delimitData(tagName, content) {
  const escapedContent = content.replace(/</g, '&lt;').replace(/>/g, '&gt;');
  return `<${tagName}>\n${escapedContent}\n</${tagName}>`;
}

function describePropertyPalette(propertyPalette) {
  const colors = propertyPalette.map(({ hex, name, usage }) => ({
    hex,
    name,
    usage,
  }));
  return [
    'Another room of this property uses the palette below. Keep its five hex codes and names, so that the property has one color scheme, and adapt each usage to this room.',
    delimitData('property_palette', JSON.stringify(colors)),
  ].join('\n');
}

/** Returns the text that follows the photo in the user message. */
export function buildRoomPrompt({
  roomType,
  listingType,
  priceBracket,
  notes,
  propertyPalette,
}) {
  const room = ROOM_GUIDANCE[roomType];
  const listing = LISTING_GUIDANCE[listingType];
  const bracket = BRACKET_GUIDANCE[priceBracket];
  const budgetFactor = room.budgetFactor * listing.budgetFactor;
  const occupiedRange = formatScaledRange(
    bracket.occupiedRangeUsd,
    budgetFactor,
  );
  const vacantRange = formatScaledRange(bracket.vacantRangeUsd, budgetFactor);

  return [
    `Room type: ${ROOM_TYPE_LABELS[roomType]}\n${room.advice}`,
    `Listing type: ${LISTING_TYPE_LABELS[listingType]}\n${listing.advice}`,
    `Audience: the prospective ${listing.audience}`,
    `Price bracket: ${PRICE_BRACKET_LABELS[priceBracket]}\n${bracket.advice}`,
    `Typical budget for this room: ${occupiedRange} to refresh it if furnished, ${vacantRange} to stage it if vacant. Go lower if it needs less or the notes set a limit.`,
    propertyPalette?.length && describePropertyPalette(propertyPalette),
    notes?.trim() && delimitData('agent_notes', notes.trim()),
    'Write the staging report for the photo above.',
  ]
    .filter(Boolean)
    .join('\n\n');
}
