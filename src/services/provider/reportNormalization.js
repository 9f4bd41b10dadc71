import { LEVELS } from '../../constants/options.js';
import { isJsonObject } from '../../utils/json.js';

const DEFAULT_PRIORITY = 'Medium';

function normalizeText(value) {
  return typeof value === 'string' ? value.trim() : '';
}

function normalizeList(value, normalizeEntry) {
  return Array.isArray(value) ? value.map(normalizeEntry) : [];
}

function normalizeTextList(value) {
  return normalizeList(value, normalizeText).filter(Boolean);
}

function normalizeUsd(value) {
  return Number.isFinite(value) && value >= 0 ? Math.round(value) : null;
}

/** Maps 'HIGH' or 'high impact' to 'High', and an unknown value to null. */
function normalizeLevel(value) {
  const [firstWord] = normalizeText(value).toLowerCase().split(' ');
  return LEVELS.find(level => level.toLowerCase() === firstWord) ?? null;
}

function normalizeColor(color) {
  return {
    hex: normalizeText(color?.hex),
    name: normalizeText(color?.name),
    usage: normalizeText(color?.usage),
  };
}

function normalizeFurnitureItem(item) {
  return {
    name: normalizeText(item?.name),
    spec: normalizeText(item?.spec),
    purpose: normalizeText(item?.purpose),
    priority: normalizeLevel(item?.priority) ?? DEFAULT_PRIORITY,
    estimatedCostUsd: normalizeUsd(item?.estimatedCostUsd),
  };
}

/**
 * Maps any JSON value to an object with exactly the report's fields. A field
 * that is absent or has the wrong type becomes '', [] or null.
 */
export function normalizeReport(value) {
  const report = isJsonObject(value) ? value : {};
  return {
    roiScore: Number.isFinite(report.roiScore) ? report.roiScore : null,
    potential: normalizeLevel(report.potential),
    condition: normalizeText(report.condition),
    strategy: normalizeText(report.strategy),
    preparationTasks: normalizeTextList(report.preparationTasks),
    palette: normalizeList(report.palette, normalizeColor),
    furniture: normalizeList(report.furniture, normalizeFurnitureItem).filter(
      item => item.name !== '',
    ),
    photoTips: normalizeTextList(report.photoTips),
    buyerProfile: normalizeText(report.buyerProfile),
    budgetMinUsd: normalizeUsd(report.budgetMinUsd),
    budgetRecommendedUsd: normalizeUsd(report.budgetRecommendedUsd),
    budgetBasis: normalizeText(report.budgetBasis),
    listingDescription: normalizeText(report.listingDescription),
  };
}
