import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['android', 'ios'];
// Paths are relative to the project root, the working directory of npm scripts.
export const OUTPUT_DIRECTORY = 'output/native';

export async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

/** Resolves to stdout; rejects with stderr when the exit code is not 0. */
export async function runCommand(executable, commandArguments) {
  const { stdout } = await promisify(execFile)(executable, commandArguments, {
    maxBuffer: Infinity,
  });
  return stdout;
}

export function runReactNativeScript(scriptPath, scriptArguments) {
  return runCommand(process.execPath, [
    path.join('node_modules/react-native', scriptPath),
    ...scriptArguments,
  ]);
}
