import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  readJson,
  runCommand,
  runReactNativeScript,
} from './project.js';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// Matches a whole key of at least 20 characters, not the bare prefix.
const API_KEY_PATTERN = /sk-ant-[\w-]{13,}/;

/** `sourcePaths` are the `sources` of the bundle's source map. */
export function findBundleProblems({ code, sourcePaths }) {
  const problems = sourcePaths
    .map(sourcePath => path.relative('.', sourcePath))
    .filter(relativePath => relativePath.startsWith(`dev${path.sep}`))
    .map(relativePath => `The bundle contains ${relativePath}.`);
  if (API_KEY_PATTERN.test(code)) {
    problems.push(`The bundle contains a key that matches ${API_KEY_PATTERN}.`);
  }
  return problems;
}

// Metro accepts syntax that Hermes rejects, so compilation is part of the check.
function compileBytecode(bundlePath) {
  return runCommand(
    path.join(
      'node_modules/hermes-compiler/hermesc',
      HERMESC_PATHS[process.platform],
    ),
    ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
  );
}

export async function checkReleaseBundle(platform) {
  const outputPath = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(outputPath, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  await mkdir(outputPath, { recursive: true });
  await runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also pass unminified code to hermesc.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputPath, 'assets')}`,
  ]);
  await compileBytecode(bundlePath);
  const { sources } = await readJson(sourceMapPath);
  return findBundleProblems({
    code: await readFile(bundlePath, 'utf8'),
    sourcePaths: sources,
  });
}
