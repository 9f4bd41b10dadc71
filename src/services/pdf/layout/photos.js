import {
  centerBlock,
  createBox,
  createElementBlock,
  overlayBlocks,
} from './blocks.js';
import { measureSections } from './pagination.js';
import { CARD_RADIUS, COLORS, CONTENT, TEXT_STYLES } from './styles.js';

const MIN_HERO_HEIGHT = 190;
const MAX_HERO_HEIGHT = 344;
const PLACEHOLDER_HEIGHT = 120;

// A photo outside this range would lose most of the room to cropping.
const MIN_CROPPED_ASPECT_RATIO = 1.2;
const MAX_CROPPED_ASPECT_RATIO = 2.4;

function createBackdrop(frame) {
  return createBox({ ...frame, fillColor: COLORS.neutralBackground });
}

/** Fills frame, `{ x, width, height, radius }`, with the photo, or with gray for null. */
export function createCroppedPhoto(photo, frame) {
  return photo
    ? createElementBlock('photo', { ...frame, photo })
    : createBackdrop(frame);
}

function createPlaceholder(typesetter, frame) {
  const label = typesetter.createLine(
    'Photo not available',
    TEXT_STYLES.label,
    {
      ...CONTENT,
      align: 'center',
    },
  );
  return overlayBlocks([
    createBackdrop(frame),
    centerBlock(label, frame.height),
  ]);
}

function createUncroppedPhoto(photo, frame) {
  const scale = Math.min(
    frame.width / photo.width,
    frame.height / photo.height,
  );
  const width = photo.width * scale;
  const height = photo.height * scale;
  const isFullWidth = frame.width - width < 2 * frame.radius;
  return overlayBlocks([
    createBackdrop({ ...frame, height }),
    createCroppedPhoto(photo, {
      x: frame.x + (frame.width - width) / 2,
      width,
      height,
      radius: isFullWidth ? frame.radius : 0,
    }),
  ]);
}

function createHeroPhoto(typesetter, photo, maxHeight) {
  const frame = { ...CONTENT, height: maxHeight, radius: CARD_RADIUS };
  if (!photo) {
    return createPlaceholder(typesetter, {
      ...frame,
      height: PLACEHOLDER_HEIGHT,
    });
  }
  const aspectRatio = photo.width / photo.height;
  return aspectRatio >= MIN_CROPPED_ASPECT_RATIO &&
    aspectRatio <= MAX_CROPPED_ASPECT_RATIO
    ? createCroppedPhoto(photo, frame)
    : createUncroppedPhoto(photo, frame);
}

/**
 * Returns the section with the large photo of a first page. The photo takes the
 * part of pageHeight left by the first of sectionSets that leaves enough.
 */
export function createHeroSection(
  typesetter,
  { photo, pageHeight, sectionSets },
) {
  const freeHeight = sectionSets
    .map(sections => Math.floor(pageHeight - measureSections(sections)) - 1)
    .find(height => height >= MIN_HERO_HEIGHT);
  const maxHeight = Math.min(freeHeight ?? MIN_HERO_HEIGHT, MAX_HERO_HEIGHT);
  return { blocks: [createHeroPhoto(typesetter, photo, maxHeight)] };
}
