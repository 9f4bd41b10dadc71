// Renders every launcher icon and launch logo from dev/icon/icon.svg.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { DARK_COLORS } from '../../src/constants/theme.js';
import { launchChromium } from '../browser/launchChromium.js';

const PROJECT_URL = new URL('../../', import.meta.url);
const IOS_ASSETS = 'ios/StageBrief/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const LAUNCH_LOGO_SIZE_DP = 112;

// Each variant is CSS applied to icon.svg.
const ROUNDED = '';
const SQUARE = '#background { rx: 0 }';
const NO_BACKGROUND = '#background { display: none }';
const DARK = `${NO_BACKGROUND} #house { fill: ${DARK_COLORS.accent} }`;
const LEGACY = 'svg { scale: calc(44 / 48) }';
const LEGACY_ROUND = `${LEGACY} #background { rx: 50% }`;
// Keeps the mark inside the 66 dp safe zone of the 108 dp adaptive layer.
const FOREGROUND = `${NO_BACKGROUND} svg { scale: calc(64 / 108) }`;
const MONOCHROME = `${FOREGROUND} #bulb { display: none }`;

function listIosImages() {
  const iconDirectory = `${IOS_ASSETS}/AppIcon.appiconset`;
  return [
    { path: `${iconDirectory}/AppIcon.png`, sizePx: 1024, css: SQUARE },
    { path: `${iconDirectory}/AppIconDark.png`, sizePx: 1024, css: DARK },
    ...[2, 3].map(scale => ({
      path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      sizePx: LAUNCH_LOGO_SIZE_DP * scale,
      css: ROUNDED,
    })),
  ];
}

function listAndroidImages() {
  return Object.entries(ANDROID_DENSITY_SCALES).flatMap(([density, scale]) =>
    [
      ['mipmap', 'ic_launcher', 48, LEGACY],
      ['mipmap', 'ic_launcher_round', 48, LEGACY_ROUND],
      ['mipmap', 'ic_launcher_foreground', 108, FOREGROUND],
      ['mipmap', 'ic_launcher_monochrome', 108, MONOCHROME],
      ['drawable', 'launch_logo', LAUNCH_LOGO_SIZE_DP, ROUNDED],
    ].map(([resourceType, name, sizeDp, css]) => ({
      path: `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`,
      sizePx: sizeDp * scale,
      css,
    })),
  );
}

async function renderImage(page, iconSvg, { path, sizePx, css }) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${css}</style>${iconSvg}`,
  );
  await page.screenshot({
    path: fileURLToPath(new URL(path, PROJECT_URL)),
    // The App Store rejects a primary icon that has an alpha channel.
    omitBackground: css !== SQUARE,
  });
}

const svg = await readFile(new URL('dev/icon/icon.svg', PROJECT_URL), 'utf8');
const images = [...listIosImages(), ...listAndroidImages()];
const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const image of images) {
    await renderImage(page, svg, image);
  }
} finally {
  await browser.close();
}
console.log(`Rendered ${images.length} images.`);
