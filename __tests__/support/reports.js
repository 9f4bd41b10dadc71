import reply from '../../dev/provider/reports/living-room-empty.json';

export const REPLY = { ...reply, modelId: 'test-model' };

const FIRST_CREATED_AT_MS = Date.parse('2026-06-15T12:00:00.000Z');

function createId(group, index) {
  return `0000000${group}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** Returns a full-size report. A higher index is newer. */
export function createReport(index, overrides) {
  return {
    ...REPLY,
    id: createId(0, index),
    roomId: createId(1, index),
    createdAt: new Date(FIRST_CREATED_AT_MS + index * 1000).toISOString(),
    roomType: 'living room',
    listingType: 'sale',
    priceBracket: 'mid',
    notes: '',
    propertyName: '',
    ...overrides,
  };
}

/** Returns one report for each element of overridesList, oldest first. */
export function createReports(...overridesList) {
  return overridesList.map((overrides, index) =>
    createReport(index, overrides),
  );
}
