import {
  LISTING_TYPE_LABELS,
  PRICE_BRACKET_LABELS,
  ROOM_TYPE_LABELS,
} from '../../constants/options.js';

// field names the value in the form store.
export const SELECTORS = [
  {
    field: 'roomType',
    label: 'Room type',
    icon: 'sofa-outline',
    optionLabels: ROOM_TYPE_LABELS,
  },
  {
    field: 'listingType',
    label: 'Listing type',
    icon: 'tag-outline',
    optionLabels: LISTING_TYPE_LABELS,
  },
  {
    field: 'priceBracket',
    label: 'Price bracket',
    icon: 'cash-multiple',
    optionLabels: PRICE_BRACKET_LABELS,
  },
];
