import { memoize } from './memoize.js';
import { getComparisonKey } from './text.js';

/**
 * Derives the properties from summaries, which are newest first. Returns
 * [{ key, name, reports, rooms }], most recently used first. reports holds all
 * of a property's summaries, and rooms only the newest of each roomId.
 */
export function groupByProperty(summaries) {
  const getKey = memoize(getComparisonKey);
  const propertiesByKey = new Map();
  for (const summary of summaries) {
    const key = getKey(summary.propertyName);
    if (key === '') {
      continue;
    }
    if (!propertiesByKey.has(key)) {
      propertiesByKey.set(key, {
        key,
        name: summary.propertyName,
        reports: [],
      });
    }
    propertiesByKey.get(key).reports.push(summary);
  }
  return [...propertiesByKey.values()].map(property => ({
    ...property,
    rooms: selectNewestPerRoom(property.reports),
  }));
}

function selectNewestPerRoom(summaries) {
  const summariesByRoomId = new Map();
  for (const summary of summaries) {
    if (!summariesByRoomId.has(summary.roomId)) {
      summariesByRoomId.set(summary.roomId, summary);
    }
  }
  return [...summariesByRoomId.values()];
}

export function findProperty(properties, propertyName) {
  const key = getComparisonKey(propertyName);
  return properties.find(property => property.key === key);
}

/** Orders rooms by score, and the cheaper room first among equal scores. */
export function rankRooms(rooms) {
  return [...rooms].sort(
    (first, second) =>
      second.roiScore - first.roiScore ||
      first.budgetRecommendedUsd - second.budgetRecommendedUsd,
  );
}

const MAX_SUGGESTION_COUNT = 3;

/** Returns recent property names that contain typedName, or none once it names a property. */
export function suggestPropertyNames(properties, typedName) {
  if (findProperty(properties, typedName)) {
    return [];
  }
  const typedKey = getComparisonKey(typedName);
  return properties
    .filter(property => property.key.includes(typedKey))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(property => property.name);
}
