import path from 'node:path';
import {
  findAutolinkingProblems,
  findCodegenProblems,
} from '../../dev/native/nativeModules.js';
import { findBundleProblems } from '../../dev/native/releaseBundle.js';

const NATIVE_PACKAGES = [
  { name: 'picker', codegenConfig: { name: 'PickerSpec' } },
];

describe('findAutolinkingProblems', () => {
  test('accepts a package linked on both platforms', () => {
    const dependencies = { picker: { platforms: { android: {}, ios: {} } } };
    expect(findAutolinkingProblems(NATIVE_PACKAGES, { dependencies })).toEqual(
      [],
    );
  });

  test('reports the platform on which a package is not linked', () => {
    const dependencies = { picker: { platforms: { android: {}, ios: null } } };
    expect(findAutolinkingProblems(NATIVE_PACKAGES, { dependencies })).toEqual([
      'picker is not autolinked on ios.',
    ]);
  });

  test('reports a package that the configuration omits', () => {
    expect(
      findAutolinkingProblems(NATIVE_PACKAGES, { dependencies: {} }),
    ).toHaveLength(2);
  });
});

describe('findCodegenProblems', () => {
  test('accepts a package with output', () => {
    expect(findCodegenProblems(NATIVE_PACKAGES, ['PickerSpec'])).toEqual([]);
  });

  test('reports a package with no output', () => {
    expect(findCodegenProblems(NATIVE_PACKAGES, ['OtherSpec'])).toEqual([
      'Codegen wrote nothing for picker.',
    ]);
  });

  test('ignores a package with no codegenConfig', () => {
    expect(findCodegenProblems([{ name: 'icons' }], [])).toEqual([]);
  });
});

describe('findBundleProblems', () => {
  test('reports a module from dev/', () => {
    const sourcePaths = [path.resolve('dev/main.js')];
    expect(findBundleProblems({ code: '', sourcePaths })).toEqual([
      expect.stringContaining('main.js'),
    ]);
  });

  test('accepts other directories whose names contain dev', () => {
    const sourcePaths = [
      path.resolve('src/services/device/network.js'),
      path.resolve('node_modules/library/dev/index.js'),
    ];
    expect(findBundleProblems({ code: '', sourcePaths })).toEqual([]);
  });

  test('reports a string in the format of an API key', () => {
    const code = `const key = '${'sk-ant-'.padEnd(20, 'x')}';`;
    expect(findBundleProblems({ code, sourcePaths: [] })).toHaveLength(1);
  });

  test('accepts the bare key prefix that validation uses', () => {
    const code = "key.startsWith('sk-ant-')";
    expect(findBundleProblems({ code, sourcePaths: [] })).toEqual([]);
  });
});
