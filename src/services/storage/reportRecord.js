import { array, number, object, string } from 'yup';

import {
  LEVELS,
  LISTING_TYPE_LABELS,
  ROOM_TYPE_LABELS,
} from '../../constants/options.js';
import { parseJsonObject } from '../../utils/json.js';

const text = string().defined();

// The fields that the Report screen needs beyond those of a list entry.
const recordBodySchema = object({
  condition: text,
  strategy: text,
  preparationTasks: array(text),
  palette: array(object({ hex: text, name: text, usage: text })).defined(),
  furniture: array(
    object({
      name: text,
      spec: text,
      purpose: text,
      priority: text,
      estimatedCostUsd: number().nullable(),
    }),
  ).defined(),
  photoTips: array(text).defined(),
  buyerProfile: text,
  budgetBasis: string(),
  listingDescription: text,
}).strict();

export function createListEntry(record) {
  return {
    createdAt: record.createdAt,
    roomType: record.roomType,
    listingType: record.listingType,
    roiScore: record.roiScore,
    potential: record.potential,
    budgetMinUsd: record.budgetMinUsd,
    budgetRecommendedUsd: record.budgetRecommendedUsd,
    propertyName: record.propertyName ?? '',
    roomId: record.roomId,
  };
}

// Runs on every entry at launch, where a yup schema would be too slow.
export function isValidListEntry(entry) {
  return (
    typeof entry?.createdAt === 'string' &&
    !Number.isNaN(Date.parse(entry.createdAt)) &&
    typeof ROOM_TYPE_LABELS[entry.roomType] === 'string' &&
    typeof LISTING_TYPE_LABELS[entry.listingType] === 'string' &&
    Number.isInteger(entry.roiScore) &&
    LEVELS.includes(entry.potential) &&
    Number.isFinite(entry.budgetMinUsd) &&
    Number.isFinite(entry.budgetRecommendedUsd) &&
    typeof entry.propertyName === 'string' &&
    typeof entry.roomId === 'string'
  );
}

/** Returns the list entry for the record in storedText, or null if it is corrupt. */
export function parseListEntry(storedText) {
  const entry = createListEntry(parseJsonObject(storedText));
  return isValidListEntry(entry) ? entry : null;
}

/** Returns the record in storedText, or null if it is corrupt. */
export function parseRecord(storedText) {
  const record = parseJsonObject(storedText);
  const isValid =
    isValidListEntry(createListEntry(record)) &&
    recordBodySchema.isValidSync(record);
  return isValid ? record : null;
}
