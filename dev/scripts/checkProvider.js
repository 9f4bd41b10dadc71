// Sends the sample photos through the real ReportClient. See docs/provider.md.
import { parseArgs } from 'node:util';
import { DEFAULT_MODEL_ID } from '../../src/constants/models.js';
import { createReportClient } from '../../src/services/provider/reportClient.js';
import { ReportError } from '../../src/services/provider/reportError.js';
import { readPhotoBase64 } from '../provider/files.js';

const USAGE =
  'Usage: STAGEBRIEF_API_KEY=<key> npm run check:provider -- [--model <id>] [--base-url <url>] [--print-reports]';

const SAMPLES = [
  { photoName: 'living-room-empty', roomType: 'living room' },
  { photoName: 'living-room-furnished', roomType: 'living room' },
  { photoName: 'kitchen', roomType: 'kitchen' },
  { photoName: 'bedroom', roomType: 'bedroom' },
  { photoName: 'home-office', roomType: 'home office' },
  {
    photoName: 'not-a-room',
    roomType: 'living room',
    expectedOutcome: 'notARoom',
  },
];

/** Returns the command-line options, or null if an argument is not recognized. */
function parseOptions() {
  try {
    return parseArgs({
      options: {
        model: { type: 'string', default: DEFAULT_MODEL_ID },
        'base-url': { type: 'string' },
        'print-reports': { type: 'boolean' },
      },
    }).values;
  } catch {
    return null;
  }
}

/** Resolves to { outcome, value }; outcome is 'valid' or an errorKind. */
async function captureOutcome(promise) {
  try {
    return { outcome: 'valid', value: await promise };
  } catch (error) {
    if (error instanceof ReportError) {
      return { outcome: error.errorKind };
    }
    throw error;
  }
}

async function checkSample(client, credentials, sample) {
  const { photoName, roomType, expectedOutcome = 'valid' } = sample;
  const photoBase64 = readPhotoBase64(photoName);
  const totals = { attempts: 1, inputTokens: 0, outputTokens: 0 };
  const startedAtMs = Date.now();
  const { outcome, value: report } = await captureOutcome(
    client.generateReport({
      ...credentials,
      roomType,
      listingType: 'sale',
      priceBracket: 'mid',
      photoBase64,
      onProgress: ({ isRetry }) => {
        totals.attempts = isRetry ? 2 : 1;
      },
      onUsage: ({ inputTokens, outputTokens }) => {
        totals.inputTokens += inputTokens;
        totals.outputTokens += outputTokens;
      },
    }),
  );
  const durationMs = Date.now() - startedAtMs;
  const isExpected = outcome === expectedOutcome;
  return { report, row: { outcome, isExpected, durationMs, ...totals } };
}

/** Resolves to the exit code: 0 if every outcome is the expected one. */
async function checkProvider() {
  const options = parseOptions();
  const apiKey = process.env.STAGEBRIEF_API_KEY?.trim();
  if (!options || !apiKey) {
    console.error(USAGE);
    return 2;
  }
  const client = createReportClient({ baseUrl: options['base-url'] });
  const credentials = { apiKey, modelId: options.model };

  const keyTest = await captureOutcome(client.testKey(credentials));
  console.log(`Key test on ${options.model}: ${keyTest.outcome}`);
  if (keyTest.outcome !== 'valid') {
    return 1;
  }

  const rows = {};
  for (const sample of SAMPLES) {
    console.log(`Sending ${sample.photoName}.jpg`);
    const { report, row } = await checkSample(client, credentials, sample);
    rows[sample.photoName] = row;
    if (report && options['print-reports']) {
      console.log(JSON.stringify(report, null, 2));
    }
  }
  console.table(rows);
  return Object.values(rows).every(row => row.isExpected) ? 0 : 1;
}

checkProvider().then(exitCode => {
  process.exitCode = exitCode;
});
