import { sumItemCosts } from './cannedReports.js';

const LONGEST_ITEM_COUNT = 15;
const LONGEST_TIP_COUNT = 8;

// Starts in the middle of the report, with the budgets apart and reversed.
const SHUFFLED_FIELDS = [
  'photoTips',
  'budgetRecommendedUsd',
  'furniture',
  'potential',
  'listingDescription',
  'preparationTasks',
  'palette',
  'condition',
  'budgetBasis',
  'roiScore',
  'buyerProfile',
  'budgetMinUsd',
  'strategy',
];

function repeatEntries(entries, length) {
  return Array.from({ length }, (_, index) => entries[index % entries.length]);
}

function reverseKeys(object) {
  return Object.fromEntries(Object.entries(object).reverse());
}

export function addFlaggedWording(report) {
  return {
    ...report,
    listingDescription:
      'Daylight fills this room through wide windows. Perfect for young couples, in a safe neighborhood with top-rated schools. Call 555-010-0199 to book a showing.',
  };
}

export function shortenReport(report) {
  return {
    roiScore: 1,
    condition: 'Good.',
    strategy: 'Keep it.',
    palette: report.palette.map(color => ({ ...color, usage: 'Accents' })),
    furniture: ['Rug', 'Lamp', 'Vase', 'Tray'].map(name => ({
      name,
      spec: 'Small',
      purpose: 'Adds warmth',
      priority: 'Low',
    })),
    photoTips: ['Use daylight.', 'Stay level.', 'Shoot wide.'],
    buyerProfile: 'Wants light.',
    budgetMinUsd: 0,
    budgetRecommendedUsd: 0,
    listingDescription: 'A bright room.',
  };
}

export function lengthenReport(report) {
  const furniture = repeatEntries(report.furniture, LONGEST_ITEM_COUNT).map(
    (item, index) => ({
      ...item,
      name: `${item.name}, made to order with hand-finished detailing, option ${index + 1}`,
      spec: `${item.spec}; confirm the width of every doorway and stair landing before ordering`,
      purpose: `${item.purpose}, and ties this room to the finishes in the rest of the property`,
      estimatedCostUsd: item.estimatedCostUsd * 100,
    }),
  );
  return {
    ...report,
    roiScore: 10,
    potential: 'High',
    condition: `${report.condition} ${report.strategy}`,
    strategy: `${report.strategy}\n\n${report.photoTips.join(' ')}`,
    preparationTasks: report.preparationTasks.map(
      task => `${task}, then check the result on a phone from the doorway`,
    ),
    palette: report.palette.map(color => ({
      ...color,
      name: `Weathered Mediterranean ${color.name}`,
      usage: `${color.usage}, and any trim or textiles seen from the hallway`,
    })),
    furniture,
    photoTips: repeatEntries(report.photoTips, LONGEST_TIP_COUNT).map(
      (tip, index) =>
        `${tip} Review frame ${index + 1} at full size before moving the tripod.`,
    ),
    buyerProfile: `${report.buyerProfile} ${report.condition}`,
    ...sumItemCosts(furniture),
    budgetBasis: `${report.budgetBasis} Insurance, storage and any extension of the rental are quoted separately.`,
    listingDescription: repeatEntries([report.listingDescription], 3).join(' '),
  };
}

export function shuffleReportKeys(report) {
  const withReversedEntries = {
    ...report,
    palette: report.palette.map(reverseKeys),
    furniture: report.furniture.map(reverseKeys),
  };
  return Object.fromEntries(
    SHUFFLED_FIELDS.map(field => [field, withReversedEntries[field]]),
  );
}
