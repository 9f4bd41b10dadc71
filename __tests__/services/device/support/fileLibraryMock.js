// In-memory @dr.pogodin/react-native-fs with each platform's paths and failures.
import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';

export const DocumentDirectoryPath = isIos ? '/app/Documents' : '/app/files';
export const CachesDirectoryPath = isIos ? '/app/Library/Caches' : '/app/cache';
export const TemporaryDirectoryPath = isIos ? '/app/tmp/' : '/app/cache';
export const MainBundlePath = isIos ? '/bundle/StageBrief.app' : undefined;

/** Maps each file path to its base64 content. */
export const files = new Map();

function listPathsUnder(path) {
  return [...files.keys()].filter(
    filePath => filePath === path || filePath.startsWith(`${path}/`),
  );
}

function createMissingFileError(path) {
  return Object.assign(new Error(`${path} does not exist.`), {
    code: isIos ? 'ENOENT' : 'RNFS',
  });
}

export const mkdir = jest.fn(async () => {});

export const readFileAssets = jest.fn();

export const exists = jest.fn(async path => listPathsUnder(path).length > 0);

export const readdir = jest.fn(async path => [
  ...new Set(
    listPathsUnder(path).map(
      filePath => filePath.slice(path.length + 1).split('/')[0],
    ),
  ),
]);

export const readFile = jest.fn(async (path, encoding) => {
  if (!files.has(path)) {
    throw createMissingFileError(path);
  }
  return encoding === 'base64' ? files.get(path) : atob(files.get(path));
});

export const writeFile = jest.fn(async (path, content, encoding) => {
  files.set(path, encoding === 'base64' ? content : btoa(content));
});

export const copyFile = jest.fn(async (sourcePath, destinationPath) => {
  files.set(destinationPath, await readFile(sourcePath, 'base64'));
});

export const unlink = jest.fn(async path => {
  const paths = listPathsUnder(path);
  if (paths.length === 0) {
    throw createMissingFileError(path);
  }
  paths.forEach(filePath => files.delete(filePath));
});
