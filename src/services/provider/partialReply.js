import { Allow, parse } from 'partial-json';
import { PALETTE_COLOR_COUNT } from '../../constants/limits.js';
import { isJsonObject } from '../../utils/json.js';
import { normalizeReport } from './reportNormalization.js';
import { hexSchema, roiScoreSchema } from './reportSchema.js';

const ENTRY_KEYS_BY_FIELD = new Map([
  ['palette', ['hex', 'name', 'usage']],
  ['furniture', ['name', 'spec', 'purpose', 'priority', 'estimatedCostUsd']],
]);

// The first half of a surrogate pair, literal or escaped, whose second half is
// absent or is an unfinished escape sequence.
const UNFINISHED_SURROGATE_PAIR =
  /(?:[\uD800-\uDBFF]|\\ud[89ab][\da-f]{2})(?:\\(?:u[\da-f]{0,3})?)?$/i;

/** allowedTypes is the mask of JSON types that may be returned unfinished. */
function parseReportPrefix(jsonPrefix, allowedTypes) {
  const reply = parse(jsonPrefix, allowedTypes);
  return reply.isRoom !== false && isJsonObject(reply.report)
    ? reply.report
    : {};
}

/** Removes the last entry of activeField if any of its keys has not arrived. */
function dropUnfinishedEntry(report, activeField) {
  const entryKeys = ENTRY_KEYS_BY_FIELD.get(activeField);
  const entries = report[activeField];
  if (!entryKeys || !Array.isArray(entries)) {
    return report;
  }
  const lastEntry = entries[entries.length - 1];
  return entryKeys.every(key => lastEntry?.[key] !== undefined)
    ? report
    : { ...report, [activeField]: entries.slice(0, -1) };
}

function omitEmptyFields(report) {
  return Object.fromEntries(
    Object.entries(report).filter(
      ([, value]) => value !== null && value.length !== 0,
    ),
  );
}

/**
 * Returns { partialReport, activeField } for a prefix of the model's reply.
 * Text may be unfinished. Numbers, potential, colors and furniture items are
 * present only when complete. A field with nothing to display is absent.
 */
export function parsePartialReply(replyPrefix) {
  const startIndex = replyPrefix.indexOf('{');
  if (startIndex === -1) {
    return { partialReport: {}, activeField: null };
  }
  const jsonPrefix = replyPrefix
    .slice(startIndex)
    .replace(UNFINISHED_SURROGATE_PAIR, '');

  const rawDraft = parseReportPrefix(jsonPrefix, Allow.ALL);
  const draft = normalizeReport(rawDraft);
  const lastKey = Object.keys(rawDraft).pop();
  const activeField = Object.keys(draft).includes(lastKey) ? lastKey : null;

  const finished = normalizeReport(
    dropUnfinishedEntry(
      parseReportPrefix(jsonPrefix, Allow.COLLECTION),
      activeField,
    ),
  );
  const partialReport = omitEmptyFields({
    ...draft,
    roiScore: roiScoreSchema.isValidSync(finished.roiScore)
      ? finished.roiScore
      : null,
    potential: finished.potential,
    palette: finished.palette
      .slice(0, PALETTE_COLOR_COUNT)
      .filter(color => hexSchema.isValidSync(color.hex)),
    furniture: finished.furniture,
    budgetMinUsd: finished.budgetMinUsd,
    budgetRecommendedUsd: finished.budgetRecommendedUsd,
  });
  return { partialReport, activeField };
}
