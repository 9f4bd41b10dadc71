import { Platform } from 'react-native';
import { FONTS } from '../../../src/constants/theme.js';
import { fontLoader } from '../../../src/services/device/fontLoader.js';
import { readFile, readFileAssets } from './support/fileLibraryMock.js';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fileLibraryMock.js'),
);

test('reads a font as base64 from where the build packages it', async () => {
  const [readFont, expectedPath] = Platform.select({
    android: [readFileAssets, 'fonts/PlusJakartaSans-Bold.ttf'],
    ios: [readFile, '/bundle/StageBrief.app/PlusJakartaSans-Bold.ttf'],
  });
  readFont.mockResolvedValueOnce('AAEAAA==');

  expect(await fontLoader.readFontBase64(FONTS.bold)).toBe('AAEAAA==');
  expect(readFont).toHaveBeenCalledWith(expectedPath, 'base64');
});
