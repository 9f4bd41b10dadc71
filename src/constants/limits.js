export const MIN_API_KEY_LENGTH = 20;
export const MAX_API_KEY_LENGTH = 200;
export const MAX_AGENT_NAME_LENGTH = 60;
export const MAX_AGENCY_LENGTH = 80;
export const MAX_NOTES_LENGTH = 500;
export const MAX_PROPERTY_NAME_LENGTH = 80;

export const MAX_ROI_SCORE = 10;
export const PALETTE_COLOR_COUNT = 5;

// Keeps the report list below the 2 MiB that Android can read as one value.
export const MAX_REPORT_COUNT = 3000;

export const MAX_PHOTO_SIDE_PX = 1568;
export const MIN_PHOTO_SIDE_PX = 200;
export const MAX_PHOTO_ASPECT_RATIO = 10;
export const MAX_PHOTO_BASE64_LENGTH = 5 * 1024 * 1024;
