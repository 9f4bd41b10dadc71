import { MainBundlePath, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { fileSystem } from './fileSystem.js';

/** `fontName` is a value of FONTS in constants/theme.js. */
function readFontBase64(fontName) {
  return Platform.OS === 'android'
    ? readFileAssets(`fonts/${fontName}.ttf`, 'base64')
    : fileSystem.readBase64(`${MainBundlePath}/${fontName}.ttf`);
}

export const fontLoader = { readFontBase64 };
