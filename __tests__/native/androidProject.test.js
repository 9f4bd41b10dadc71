import { existsSync } from 'node:fs';
import { DARK_COLORS, FONTS, LIGHT_COLORS } from '../../src/constants/theme.js';
import {
  getProjectPath,
  readJson,
  readPngHeader,
  readText,
  readXml,
} from './support/projectFiles.js';

const MAIN = 'android/app/src/main';
const packageJson = readJson('package.json');
const buildScript = readText('android/app/build.gradle');
const mainActivity = readText(
  `${MAIN}/java/com/stagebrief/app/MainActivity.kt`,
);
const manifest = readManifest(`${MAIN}/AndroidManifest.xml`);

function readManifest(manifestPath) {
  return readXml(manifestPath, ['uses-permission']).manifest;
}

function listPermissions({ 'uses-permission': permissions = [] }) {
  return permissions.map(permission => ({
    name: permission['android:name'].replace('android.permission.', ''),
    isRemoved: permission['tools:node'] === 'remove',
  }));
}

function readColors(directoryName) {
  const { resources } = readXml(`${MAIN}/res/${directoryName}/colors.xml`);
  return Object.fromEntries(
    resources.color.map(color => [color.name, color['#text']]),
  );
}

describe('privacy', () => {
  test('the app and its libraries request only these permissions', () => {
    const libraryManifests = Object.keys(packageJson.dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(manifestPath => existsSync(getProjectPath(manifestPath)))
      .map(readManifest);
    const permissions = [manifest, ...libraryManifests].flatMap(
      listPermissions,
    );
    const mergedNames = new Set(permissions.map(({ name }) => name));
    permissions
      .filter(({ isRemoved }) => isRemoved)
      .forEach(({ name }) => mergedNames.delete(name));

    expect([...mergedNames].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]);
  });

  test('the implied storage read permission is removed', () => {
    expect(listPermissions(manifest)).toContainEqual({
      name: 'READ_EXTERNAL_STORAGE',
      isRemoved: true,
    });
  });

  test('backup is off', () => {
    expect(manifest.application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes every storage domain',
    section => {
      const rules = readXml(`${MAIN}/res/xml/data_extraction_rules.xml`);
      expect(rules['data-extraction-rules'][section]).toEqual({
        exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
          domain => ({ domain, path: '.' }),
        ),
      });
    },
  );

  test('cleartext traffic follows the build type', () => {
    expect(manifest.application['android:usesCleartextTraffic']).toBe(
      '${usesCleartextTraffic}',
    );
    expect(buildScript).not.toContain('usesCleartextTraffic');
  });
});

describe('build', () => {
  test('only the debug build type uses the debug key', () => {
    const signingConfigByBuildType = [
      ...buildScript.matchAll(
        /(debug|release) \{[^}]*signingConfig signingConfigs\.(\w+)/g,
      ),
    ].map(([, buildType, signingConfig]) => [buildType, signingConfig]);
    expect(signingConfigByBuildType).toEqual([
      ['debug', 'debug'],
      ['release', 'release'],
    ]);
  });

  test.each(['STORE_FILE', 'STORE_PASSWORD', 'KEY_ALIAS', 'KEY_PASSWORD'])(
    'release signing reads STAGEBRIEF_UPLOAD_%s from outside the repository',
    suffix => {
      const propertyName = `STAGEBRIEF_UPLOAD_${suffix}`;
      expect(buildScript).toContain(`("${propertyName}")`);
      expect(readText('android/gradle.properties')).not.toContain(propertyName);
    },
  );

  test('versionName equals the package version', () => {
    expect(buildScript).toContain(`versionName "${packageJson.version}"`);
  });

  test.each(['newArchEnabled', 'hermesEnabled', 'edgeToEdgeEnabled'])(
    '%s is true',
    propertyName => {
      expect(readText('android/gradle.properties').split(/\r?\n/)).toContain(
        `${propertyName}=true`,
      );
    },
  );

  test.each(Object.values(FONTS))('%s is packaged as an asset', fontName => {
    const [, assetsPath] = buildScript.match(/assets\.srcDir "(.+)"/);
    const fontPath = `android/app/${assetsPath}/fonts/${fontName}.ttf`;
    expect(existsSync(getProjectPath(fontPath))).toBe(true);
  });
});

describe('MainActivity', () => {
  test('installs the screens fragment factory before super.onCreate', () => {
    expect(mainActivity).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });

  test('starts the component named in app.json', () => {
    expect(mainActivity).toContain(`String = "${readJson('app.json').name}"`);
  });
});

describe('appearance', () => {
  test('the light colors equal the theme', () => {
    expect(readColors('values')).toEqual({
      background: LIGHT_COLORS.background,
      accent: LIGHT_COLORS.accent,
      gradient_start: LIGHT_COLORS.gradientStart,
      gradient_end: LIGHT_COLORS.gradientEnd,
    });
  });

  test('the dark colors equal the theme', () => {
    expect(readColors('values-night')).toEqual({
      background: DARK_COLORS.background,
      accent: DARK_COLORS.accent,
    });
  });

  test.each(['foreground', 'monochrome'])(
    'the adaptive icon has a transparent 108 dp %s layer',
    layer => {
      const icon = readXml(`${MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`);
      const drawable = icon['adaptive-icon'][layer]['android:drawable'];
      const imageName = drawable.replace('@mipmap/', '');
      expect(readPngHeader(`${MAIN}/res/mipmap-mdpi/${imageName}.png`)).toEqual(
        {
          width: 108,
          height: 108,
          hasAlpha: true,
        },
      );
    },
  );
});
