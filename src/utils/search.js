import { LISTING_TYPE_LABELS, ROOM_TYPE_LABELS } from '../constants/options.js';
import { memoize } from './memoize.js';
import { getComparisonKey } from './text.js';

function getSearchKey(text) {
  return getComparisonKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f'-]/g, '');
}

/**
 * Returns searchSummaries(query), which keeps the summaries whose property,
 * room and listing type together contain every word of query. The index is
 * built by the first search, so that opening History does not include that work.
 */
export function createSummarySearch(summaries) {
  // Names and labels repeat across reports, so each is normalized once.
  const getKey = memoize(getSearchKey);
  let searchKeys = null;

  return function searchSummaries(query) {
    const words = query.split(/\s+/).map(getSearchKey).filter(Boolean);
    if (words.length === 0) {
      return summaries;
    }
    searchKeys ??= summaries.map(summary =>
      [
        summary.propertyName,
        ROOM_TYPE_LABELS[summary.roomType],
        LISTING_TYPE_LABELS[summary.listingType],
      ]
        .filter(Boolean)
        .map(getKey)
        .join('\n'),
    );
    return summaries.filter((summary, index) =>
      words.every(word => searchKeys[index].includes(word)),
    );
  };
}
