import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  PLATFORMS,
  readJson,
  runReactNativeScript,
} from './project.js';

/** Resolves to the package.json of each dependency that ships native code. */
export async function listNativePackages() {
  const { dependencies } = await readJson('package.json');
  return Promise.all(
    Object.keys(dependencies)
      .map(name => path.join('node_modules', name))
      .filter(directory => existsSync(path.join(directory, 'android')))
      .map(directory => readJson(path.join(directory, 'package.json'))),
  );
}

/** `config` is the output of `react-native config`. */
export function findAutolinkingProblems(nativePackages, config) {
  return nativePackages.flatMap(({ name }) =>
    PLATFORMS.filter(
      platform => !config.dependencies[name]?.platforms[platform],
    ).map(platform => `${name} is not autolinked on ${platform}.`),
  );
}

/** `outputNames` name what codegen wrote, without directory or extension. */
export function findCodegenProblems(nativePackages, outputNames) {
  return nativePackages
    .filter(({ codegenConfig }) => codegenConfig)
    .filter(({ codegenConfig }) => !outputNames.includes(codegenConfig.name))
    .map(({ name }) => `Codegen wrote nothing for ${name}.`);
}

export async function checkAutolinking(nativePackages) {
  const config = JSON.parse(await runReactNativeScript('cli.js', ['config']));
  return findAutolinkingProblems(nativePackages, config);
}

export async function checkCodegen(nativePackages, platform) {
  const outputPath = path.join(OUTPUT_DIRECTORY, platform, 'codegen');
  await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputPath}`,
  ]);
  const filePaths = await readdir(outputPath, { recursive: true });
  return findCodegenProblems(
    nativePackages,
    filePaths.map(filePath => path.parse(filePath).name),
  );
}
