const PLAIN_NODE_DIRECTORIES = [
  '/__tests__/(constants|dev|native|stores|utils)/',
  '/__tests__/services/(pdf|photo|provider|storage)/',
];
// Tests named *.platform.test.js run under both phone platforms.
const PLATFORM_TESTS = '\\.platform\\.test\\.js$';

const ANDROID_TESTS = '\\.android\\.test\\.js$';

const transformIgnorePatterns = [
  'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|jspdf|uuid))',
];

function createPhoneProject(platform, testOptions) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupPhone.js'],
    transformIgnorePatterns,
    ...testOptions,
  };
}

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      displayName: 'node',
      testRegex: PLAIN_NODE_DIRECTORIES.map(
        directory => `${directory}.*\\.test\\.js$`,
      ),
      transformIgnorePatterns,
    },
    createPhoneProject('ios', {
      testRegex: '/__tests__/.*\\.test\\.js$',
      testPathIgnorePatterns: [
        '/node_modules/',
        ANDROID_TESTS,
        ...PLAIN_NODE_DIRECTORIES,
      ],
    }),
    createPhoneProject('android', {
      testRegex: [PLATFORM_TESTS, ANDROID_TESTS],
    }),
  ],
};
