// The keys of these tables are stored in reports. Never rename one.

export const ROOM_TYPE_LABELS = {
  'living room': 'Living Room',
  bedroom: 'Bedroom',
  'primary bedroom': 'Primary Bedroom',
  kitchen: 'Kitchen',
  'dining room': 'Dining Room',
  bathroom: 'Bathroom',
  'home office': 'Home Office',
  "children's room": "Children's Room",
  entryway: 'Entryway',
  'outdoor/patio': 'Outdoor/Patio',
};

export const LISTING_TYPE_LABELS = {
  sale: 'For Sale',
  rent: 'For Rent',
  'short-term rental': 'Short-Term Rental',
  'luxury sale': 'Luxury Sale',
  'commercial lease': 'Commercial Lease',
  'new construction': 'New Construction',
};

export const PRICE_BRACKET_LABELS = {
  entry: 'Entry Level (under $300K)',
  mid: 'Mid-Range ($300K–$750K)',
  upper: 'Upper ($750K–$1.5M)',
  luxury: 'Luxury ($1.5M–$3M)',
  ultra: 'Ultra-Luxury ($3M+)',
};

export const PRICE_RANGE_LABELS = {
  entry: 'Under $300K',
  mid: '$300K–$750K',
  upper: '$750K–$1.5M',
  luxury: '$1.5M–$3M',
  ultra: '$3M+',
};

// Values of a report's potential and of an item's priority, in display order.
export const LEVELS = ['High', 'Medium', 'Low'];
