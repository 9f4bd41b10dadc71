const URLS_BY_PATH = import.meta.glob(
  ['../photos/*.jpg', '../../src/assets/fonts/*.ttf'],
  { eager: true, query: '?url', import: 'default' },
);

function selectUrls(extension) {
  return Object.fromEntries(
    Object.entries(URLS_BY_PATH)
      .filter(([path]) => path.endsWith(extension))
      .map(([path, url]) => [path.split('/').pop(), url]),
  );
}

// Each maps a file name to its URL.
export const SAMPLE_PHOTO_URLS = selectUrls('.jpg');
export const FONT_URLS = selectUrls('.ttf');
