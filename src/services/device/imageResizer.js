import ImageResizer from '@bam.tech/react-native-image-resizer';

// The library applies the EXIF orientation itself.
const EXTRA_ROTATION_DEGREES = 0;
// null selects the caches directory.
const OUTPUT_DIRECTORY = null;
// The source metadata includes the GPS position.
const KEEP_METADATA = false;

/**
 * Writes an upright JPEG whose longest side is at most `maxSidePx`. `quality`
 * is an integer from 0 to 100.
 *
 * The target box is square because both platforms decode against the size
 * before EXIF rotation, while the picker reports the size after it. The patch
 * in patches/ makes Android subsample a panorama for a square box.
 */
async function resizeToJpeg({ photo, maxSidePx, quality }) {
  const { path } = await ImageResizer.createResizedImage(
    photo.uri,
    maxSidePx,
    maxSidePx,
    'JPEG',
    quality,
    EXTRA_ROTATION_DEGREES,
    OUTPUT_DIRECTORY,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { path };
}

export const imageResizer = { resizeToJpeg };
