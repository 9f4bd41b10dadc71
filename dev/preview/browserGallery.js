import { fetchBlob } from './blobs.js';
import { SAMPLE_PHOTO_URLS } from './assetUrls.js';
import { showSystemSheet } from './systemSheet.js';

const CACHE_PATH = '/cache';

function renderGallery(close) {
  return (
    <>
      <div className="gallery">
        {Object.entries(SAMPLE_PHOTO_URLS).map(([fileName, url]) => (
          <button
            key={fileName}
            aria-label={fileName}
            style={{ backgroundImage: `url(${url})` }}
            onClick={() => close(fetchBlob(url))}
          />
        ))}
      </div>
      <label className="button">
        Pick a file from disk
        <input
          type="file"
          accept="image/*"
          onChange={event => close(event.target.files[0])}
        />
      </label>
    </>
  );
}

/** Returns the stand-ins for the native photo picker and image resizer. */
export function createBrowserGallery({ fileSystem, switches }) {
  async function pickPhoto() {
    if (switches.isGalleryDenied) {
      return { status: 'denied' };
    }
    const blob = await showSystemSheet('Gallery', renderGallery);
    if (!blob) {
      return { status: 'cancelled' };
    }
    // Like the native picker, this reports size 0 for a file it cannot decode.
    const bitmap = await createImageBitmap(blob).catch(() => null);
    const { width = 0, height = 0 } = bitmap ?? {};
    return {
      status: 'picked',
      photo: { bitmap, width, height, fileSize: blob.size },
    };
  }

  async function resizeToJpeg({ photo, maxSidePx, quality }) {
    const scale = Math.min(1, maxSidePx / Math.max(photo.width, photo.height));
    const canvas = new OffscreenCanvas(
      Math.round(photo.width * scale),
      Math.round(photo.height * scale),
    );
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(photo.bitmap, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: quality / 100,
    });
    const path = `${CACHE_PATH}/resized.jpg`;
    await fileSystem.writeFiles([[path, jpeg]]);
    return { path };
  }

  return {
    photoPicker: {
      pickPhoto,
      deleteTemporaryFiles: () => fileSystem.deleteFile(CACHE_PATH),
    },
    imageResizer: { resizeToJpeg },
  };
}
