import plist from 'plist';
import { DARK_COLORS, FONTS, LIGHT_COLORS } from '../../src/constants/theme.js';
import {
  readJson,
  readPngHeader,
  readText,
  readXml,
} from './support/projectFiles.js';

const APP = 'ios/StageBrief';
const FONT_FILE_NAMES = Object.values(FONTS).map(name => `${name}.ttf`);
const infoPlist = plist.parse(readText(`${APP}/Info.plist`));
const privacyManifest = plist.parse(readText(`${APP}/PrivacyInfo.xcprivacy`));
const appDelegate = readText(`${APP}/AppDelegate.swift`);
const xcodeProject = readText(`${APP}.xcodeproj/project.pbxproj`);

describe('privacy', () => {
  test('the URL cache has no capacity before React Native starts', () => {
    expect(appDelegate).toMatch(
      /URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0.*RCTReactNativeFactory\(/s,
    );
  });

  test('Info.plist allows no cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('only Debug builds allow local cleartext traffic', () => {
    expect(xcodeProject).toMatch(
      /\$CONFIGURATION\\" = \\"Debug\\" \]; then.*NSAllowsLocalNetworking true/,
    );
  });

  test('the photo library has the only usage description', () => {
    const usageDescriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(usageDescriptions).toEqual([
      ['NSPhotoLibraryUsageDescription', expect.stringContaining('Anthropic')],
    ]);
  });

  test('async-storage is excluded from backup', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test.each([
    ['FileTimestamp', 'C617.1'],
    ['UserDefaults', 'CA92.1'],
    ['SystemBootTime', '35F9.1'],
    ['DiskSpace', 'E174.1'],
  ])('the manifest gives the %s reason %s', (category, reason) => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([reason]),
    });
  });

  test('the manifest declares the photo and notes sent to the provider', () => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toMatchObject(
      ['PhotosorVideos', 'OtherUserContent'].map(dataType => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeTracking: false,
      })),
    );
  });

  test('the manifest declares no tracking', () => {
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });
});

describe('build', () => {
  test.each([...FONT_FILE_NAMES, 'PrivacyInfo.xcprivacy'])(
    '%s is in the Resources build phase',
    fileName => {
      expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
    },
  );

  test('UIAppFonts lists the text fonts and the icon font', () => {
    expect(new Set(infoPlist.UIAppFonts)).toEqual(
      new Set([...FONT_FILE_NAMES, 'MaterialDesignIcons.ttf']),
    );
  });

  test('MARKETING_VERSION equals the package version in both configurations', () => {
    const expected = `MARKETING_VERSION = ${readJson('package.json').version};`;
    expect(xcodeProject.match(/MARKETING_VERSION.*;/g)).toEqual([
      expected,
      expected,
    ]);
  });

  test('AppDelegate starts the component named in app.json', () => {
    expect(appDelegate).toContain(
      `withModuleName: "${readJson('app.json').name}"`,
    );
  });
});

describe('appearance', () => {
  test('the status bar content is light and controlled by JavaScript', () => {
    expect(infoPlist).toMatchObject({
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
      UIViewControllerBasedStatusBarAppearance: false,
    });
  });

  test('the launch screen shows only the logo on the Background color', () => {
    const { document } = readXml(`${APP}/LaunchScreen.storyboard`);
    const { view } = document.scenes.scene.objects.viewController;
    expect(view.color.name).toBe('Background');
    expect(view.subviews).toEqual({
      imageView: expect.objectContaining({ image: 'LaunchLogo' }),
    });
  });

  test('the Background color equals the theme in both appearances', () => {
    const { colors } = readJson(
      `${APP}/Images.xcassets/Background.colorset/Contents.json`,
    );
    const hexByAppearance = colors.map(({ appearances, color }) => {
      const { red, green, blue } = color.components;
      return [
        appearances?.[0].value ?? 'light',
        `#${red}${green}${blue}`.replaceAll('0x', ''),
      ];
    });
    expect(hexByAppearance).toEqual([
      ['light', LIGHT_COLORS.background],
      ['dark', DARK_COLORS.background],
    ]);
  });

  test('the App Store icon is 1024 px with no alpha channel', () => {
    const iconSet = `${APP}/Images.xcassets/AppIcon.appiconset`;
    const [{ filename }] = readJson(`${iconSet}/Contents.json`).images;
    expect(readPngHeader(`${iconSet}/${filename}`)).toEqual({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});
