import { ESLint } from 'eslint';

const eslint = new ESLint();

async function listRuleIds(filePath, code) {
  const [result] = await eslint.lintText(code, { filePath });
  return result.messages.map(message => message.ruleId);
}

test.each([
  ['src/components/A.js', '../screens/Report/ReportScreen.js'],
  ['src/stores/a.js', '../hooks/useTheme.js'],
  ['src/utils/a.js', '../services/storage/photoStore.js'],
  ['src/screens/Report/A.js', '../../services/device/clipboard.js'],
  ['src/services/storage/a.js', '../device/fileSystem.js'],
  ['src/services/pdf/a.js', 'react-native'],
  ['src/services/provider/a.js', '../../../dev/provider/testKeys.js'],
  ['App.js', './src/services/device/createDeviceServices.js'],
  ['index.js', './dev/main.js'],
])('%s may not import %s', async (filePath, source) => {
  expect(await listRuleIds(filePath, `import '${source}';\n`)).toEqual([
    'no-restricted-imports',
  ]);
});

test.each(['TextDecoder', 'ReadableStream', 'crypto', 'structuredClone'])(
  'src/ may not use %s, which Hermes lacks',
  async globalName => {
    expect(
      await listRuleIds('src/utils/a.js', `export default ${globalName};\n`),
    ).toContain('no-restricted-globals');
  },
);
