import {
  centerBlock,
  createSpacer,
  insetColumn,
  overlayBlocks,
  padBlock,
  stackBlocks,
} from './blocks.js';
import { createPhoto, createTile, TILE_HEIGHT } from './components.js';
import { measureSections } from './pagination.js';
import { CARD_GAP, CARD_RADIUS, CONTENT, TEXT_STYLES } from './styles.js';

// The hero is the large photo and the tiles that open the summary and each room.

const MIN_HERO_HEIGHT = 250;
const MAX_HERO_HEIGHT = 420;
const PLACEHOLDER_HEIGHT = 120;
const MIN_LANDSCAPE_ASPECT_RATIO = 1.2;
const PORTRAIT_PHOTO_COLUMN = { x: CONTENT.x, width: 280 };
const PORTRAIT_TILE_COLUMN = insetColumn(
  CONTENT,
  PORTRAIT_PHOTO_COLUMN.width + CARD_GAP,
);

function isLandscape(photo) {
  return photo.width / photo.height >= MIN_LANDSCAPE_ASPECT_RATIO;
}

/** Returns the first landscape photo, else the first that is not null. */
export function selectCoverPhoto(photos) {
  const existingPhotos = photos.filter(Boolean);
  return existingPhotos.find(isLandscape) ?? existingPhotos[0];
}

function createPlaceholder(typesetter) {
  const label = typesetter.createLine(
    'Photo not available',
    TEXT_STYLES.label,
    {
      ...CONTENT,
      align: 'center',
    },
  );
  return overlayBlocks([
    createPhoto(null, {
      ...CONTENT,
      height: PLACEHOLDER_HEIGHT,
      radius: CARD_RADIUS,
    }),
    centerBlock(label, PLACEHOLDER_HEIGHT),
  ]);
}

function createLandscapePhoto(photo, maxHeight) {
  const uncroppedHeight = (CONTENT.width * photo.height) / photo.width;
  return createPhoto(photo, {
    ...CONTENT,
    height: Math.min(maxHeight, uncroppedHeight),
    radius: CARD_RADIUS,
  });
}

/** Places the tiles in a row under the photo. */
function createLandscapeHero(typesetter, { photo, tiles, rowColumns }, height) {
  const tileBlocks = tiles.map((tile, index) =>
    createTile(typesetter, tile, { ...rowColumns[index], height: TILE_HEIGHT }),
  );
  return stackBlocks([
    photo
      ? createLandscapePhoto(photo, height - CARD_GAP - TILE_HEIGHT)
      : createPlaceholder(typesetter),
    createSpacer(CARD_GAP),
    overlayBlocks(tileBlocks),
  ]);
}

/** Places the tiles in a column beside the photo. */
function createPortraitHero(typesetter, { photo, tiles }, height) {
  const tileFrame = {
    ...PORTRAIT_TILE_COLUMN,
    height: (height - CARD_GAP * (tiles.length - 1)) / tiles.length,
  };
  const tileBlocks = tiles.map((tile, index) =>
    padBlock(createTile(typesetter, tile, tileFrame), index > 0 ? CARD_GAP : 0),
  );
  return overlayBlocks([
    createPhoto(photo, {
      ...PORTRAIT_PHOTO_COLUMN,
      height,
      radius: CARD_RADIUS,
    }),
    stackBlocks(tileBlocks),
  ]);
}

/**
 * Returns the section of heading and hero, sized to complete a page of
 * pageHeight together with as many of followingSections as fit.
 *
 * @param {object} hero `{ photo, tiles, rowColumns }`. rowColumns has the column
 *   of each tile for when the tiles form a row.
 */
export function createHeroSection(
  typesetter,
  hero,
  { heading, followingSections, pageHeight },
) {
  // Subtracting a point keeps rounding errors from overflowing the page.
  const availableHeight = pageHeight - heading.height - 1;
  const fittingHeights = followingSections
    .map(
      (section, index) =>
        availableHeight -
        measureSections(followingSections.slice(0, index + 1)),
    )
    .filter(freeHeight => freeHeight >= MIN_HERO_HEIGHT);
  const height = Math.min(
    fittingHeights.at(-1) ?? MIN_HERO_HEIGHT,
    MAX_HERO_HEIGHT,
  );
  const isPortrait = hero.photo && !isLandscape(hero.photo);
  const createHero = isPortrait ? createPortraitHero : createLandscapeHero;
  return { heading, blocks: [createHero(typesetter, hero, height)] };
}
