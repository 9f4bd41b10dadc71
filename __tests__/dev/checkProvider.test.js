import { execFile } from 'node:child_process';
import { startFakeProvider } from '../../dev/provider/fakeProvider.js';
import { TEST_KEYS, VALID_KEY } from '../../dev/provider/testKeys.js';
import { MODELS } from '../../src/constants/models.js';
import { INSTANT_PACING } from '../services/provider/fixtures.js';

let provider;

beforeEach(async () => {
  provider = await startFakeProvider(INSTANT_PACING);
});

afterEach(() => provider.close());

function runCheck(apiKey, ...options) {
  return new Promise(resolve => {
    execFile(
      process.execPath,
      [
        'dev/scripts/checkProvider.js',
        '--base-url',
        provider.baseUrl,
        ...options,
      ],
      { env: { STAGEBRIEF_API_KEY: apiKey } },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

test('prints validity, duration and token counts, and not the key', async () => {
  const { exitCode, output } = await runCheck(VALID_KEY);
  expect(exitCode).toBe(0);
  expect(output).toMatch(/durationMs.+inputTokens.+outputTokens/);
  expect(output).toMatch(/kitchen +│ 'valid' +│ true .+ \d{4} .+ \d{4} /);
  expect(output).toMatch(/not-a-room +│ 'notARoom' +│ true/);
  expect(output).not.toContain(VALID_KEY);
});

test('sends every request to the model given by --model', async () => {
  await runCheck(VALID_KEY, '--model', MODELS[1].id);
  expect(provider.requests.map(({ body }) => body.model)).toEqual(
    Array(7).fill(MODELS[1].id),
  );
});

test('exits with 1 on an unexpected outcome', async () => {
  const { exitCode } = await runCheck(TEST_KEYS.incompleteReport.key);
  expect(exitCode).toBe(1);
});

test('sends no photo if the key test fails', async () => {
  const result = await runCheck(TEST_KEYS.noCredit.key);
  expect(result).toEqual({
    exitCode: 1,
    output: expect.stringContaining('noCredit'),
  });
  expect(provider.requests).toHaveLength(1);
});

test('prints the usage if there is no key', async () => {
  expect(await runCheck('')).toEqual({
    exitCode: 2,
    output: expect.stringContaining('STAGEBRIEF_API_KEY'),
  });
});
