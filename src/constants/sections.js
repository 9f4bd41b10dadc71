// The report's sections in display order. fields lists the report fields that
// a section draws; it has content once the first of them has arrived.
export const REPORT_SECTIONS = [
  { key: 'score', title: 'Score', fields: ['roiScore', 'potential'] },
  {
    key: 'condition',
    title: 'Condition',
    icon: 'clipboard-text-outline',
    fields: ['condition'],
  },
  {
    key: 'strategy',
    title: 'Strategy',
    icon: 'lightbulb-on-outline',
    fields: ['strategy', 'preparationTasks'],
  },
  {
    key: 'palette',
    title: 'Color palette',
    icon: 'palette-outline',
    hint: 'Tap to copy',
    fields: ['palette'],
  },
  {
    key: 'furniture',
    title: 'Furniture and props',
    icon: 'sofa-outline',
    fields: ['furniture'],
  },
  {
    key: 'photoTips',
    title: 'Photography tips',
    icon: 'camera-outline',
    fields: ['photoTips'],
  },
  {
    key: 'buyerProfile',
    title: 'Buyer profile',
    icon: 'account-search-outline',
    fields: ['buyerProfile'],
  },
  {
    key: 'budget',
    title: 'Budget',
    icon: 'cash-multiple',
    fields: ['budgetMinUsd', 'budgetRecommendedUsd', 'budgetBasis'],
  },
  {
    key: 'description',
    title: 'Listing description',
    icon: 'text-box-outline',
    fields: ['listingDescription'],
  },
];
