import { inspect } from 'node:util';
import { startFakeProvider } from '../../../dev/provider/fakeProvider.js';
import { TEST_KEYS, VALID_KEY } from '../../../dev/provider/testKeys.js';
import { DEFAULT_MODEL_ID, MODELS } from '../../../src/constants/models.js';
import { createReportClient } from '../../../src/services/provider/reportClient.js';
import { ReportError } from '../../../src/services/provider/reportError.js';
import {
  captureRejection,
  INSTANT_PACING,
  KITCHEN_REPORT,
  KITCHEN_REQUEST,
  waitUntil,
} from './fixtures.js';

const HTTP_ERROR_KINDS = [
  'invalidKey',
  'rateLimited',
  'serviceBusy',
  'noCredit',
  'spendLimit',
  'workspaceRequired',
  'accessDenied',
  'modelUnavailable',
  'requestRejected',
];

let provider;

beforeEach(async () => {
  provider = await startFakeProvider(INSTANT_PACING);
});

afterEach(() => provider.close());

function createClient(options) {
  return createReportClient({ baseUrl: provider.baseUrl, ...options });
}

function generateReport(overrides, clientOptions) {
  return createClient(clientOptions).generateReport({
    ...KITCHEN_REQUEST,
    ...overrides,
  });
}

function expectNoRequestData(error, apiKey) {
  const serializedError =
    inspect(error, { depth: null, showHidden: true }) + JSON.stringify(error);
  expect(serializedError).not.toContain(apiKey);
  expect(serializedError).not.toContain(
    KITCHEN_REQUEST.photoBase64.slice(0, 40),
  );
}

describe('request', () => {
  test('carries the key, the API version and no compression', async () => {
    await generateReport();
    expect(provider.requests[0].headers).toMatchObject({
      'x-api-key': VALID_KEY,
      'anthropic-version': '2026-10-21',
      'content-type': 'application/json',
      'accept-encoding': 'identity',
    });
  });

  test('omits a header whose override is null', async () => {
    await generateReport({}, { headers: { 'accept-encoding': null } });
    expect(provider.requests[0].headers['accept-encoding']).not.toBe(
      'identity',
    );
  });

  test('streams structured output with the image before the text', async () => {
    await generateReport();
    const { body } = provider.requests[0];
    expect(body).toMatchObject({
      stream: true,
      output_config: { format: { type: 'json_schema' } },
    });
    expect(body.messages[0].content).toMatchObject([
      { type: 'image', source: { data: KITCHEN_REQUEST.photoBase64 } },
      { type: 'text' },
    ]);
  });

  test.each(MODELS)('applies the requestOptions of $id', async model => {
    const report = await generateReport({ modelId: model.id });
    expect(provider.requests[0].body).toMatchObject(model.requestOptions);
    expect(report.modelId).toBe(model.id);
  });

  test('sends an unlisted modelId with no model options', async () => {
    await captureRejection(generateReport({ modelId: 'unlisted-model' }));
    const { body } = provider.requests[0];
    expect(body.model).toBe('unlisted-model');
    expect(body.thinking).toBeUndefined();
    expect(Object.keys(body.output_config)).toEqual(['format']);
  });
});

describe('success', () => {
  test.each([
    ['a plain reply', VALID_KEY],
    ['a fenced reply', TEST_KEYS.fencedReply.key],
    ['shuffled keys', TEST_KEYS.shuffledKeys.key],
  ])('resolves to the report and modelId for %s', async (_, apiKey) => {
    await expect(generateReport({ apiKey })).resolves.toStrictEqual({
      ...KITCHEN_REPORT,
      modelId: DEFAULT_MODEL_ID,
    });
  });

  test('announces the retry with an empty partialReport', async () => {
    const onProgress = jest.fn();
    const apiKey = TEST_KEYS.retryThenSuccess.key;
    const report = await generateReport({ apiKey, onProgress });
    expect(report).toMatchObject(KITCHEN_REPORT);
    expect(onProgress.mock.calls).toEqual([
      [{ isRetry: true, partialReport: {}, activeField: null }],
    ]);
  });

  test('reports the token counts of each attempt', async () => {
    const onUsage = jest.fn();
    await generateReport({ apiKey: TEST_KEYS.retryThenSuccess.key, onUsage });
    expect(onUsage).toHaveBeenCalledTimes(2);
    expect(onUsage.mock.lastCall[0].outputTokens).toBeGreaterThan(1000);
  });
});

describe('failure', () => {
  test.each([
    ...HTTP_ERROR_KINDS.map(errorKind => [errorKind, errorKind, 1]),
    ['notARoom', 'notARoom', 1],
    ['refused', 'refused', 1],
    ['connectionLost', 'connectionLost', 1],
    ['overloadedMidStream', 'serviceBusy', 1],
    ['gatewayError', 'serviceBusy', 1],
    ['incompleteReport', 'incompleteReport', 2],
    ['oversizedReply', 'incompleteReport', 2],
  ])(
    'scenario %s gives %s after %i request(s), without the key or photo',
    async (scenarioName, errorKind, requestCount) => {
      const apiKey = TEST_KEYS[scenarioName].key;
      const error = await captureRejection(generateReport({ apiKey }));
      expect(error).toBeInstanceOf(ReportError);
      expect(error.errorKind).toBe(errorKind);
      expect(provider.requests).toHaveLength(requestCount);
      expectNoRequestData(error, apiKey);
    },
  );

  test.each([
    ['no response', TEST_KEYS.timeout.key],
    ['a stalled stream', TEST_KEYS.cancelled.key],
  ])('times out on %s, without the key or photo', async (_, apiKey) => {
    const error = await captureRejection(
      generateReport({ apiKey }, { timeoutMs: 200 }),
    );
    expect(error.errorKind).toBe('timeout');
    expectNoRequestData(error, apiKey);
  });

  test('cancelling closes the connection, without the key or photo', async () => {
    const controller = new AbortController();
    const apiKey = TEST_KEYS.cancelled.key;
    const rejection = captureRejection(
      generateReport({ apiKey, signal: controller.signal }),
    );
    await waitUntil(() => provider.requests[0]?.body);
    controller.abort();
    const error = await rejection;
    expect(error.errorKind).toBe('cancelled');
    expectNoRequestData(error, apiKey);
    await waitUntil(() => provider.requests[0].finishedAtMs);
    expect(provider.requests[0].wasAborted).toBe(true);
  });

  test('an aborted signal sends no request', async () => {
    const error = await captureRejection(
      generateReport({ signal: AbortSignal.abort() }),
    );
    expect(error.errorKind).toBe('cancelled');
    expect(provider.requests).toHaveLength(0);
  });

  test('cancelling between attempts prevents the retry', async () => {
    const controller = new AbortController();
    const error = await captureRejection(
      generateReport({
        apiKey: TEST_KEYS.incompleteReport.key,
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }),
    );
    expect(error.errorKind).toBe('cancelled');
    expect(provider.requests).toHaveLength(1);
  });
});

describe('testKey', () => {
  test('succeeds on a one-token request to the default model', async () => {
    await createClient().testKey({ apiKey: VALID_KEY });
    expect(provider.requests[0].body).toEqual({
      model: DEFAULT_MODEL_ID,
      max_tokens: 1,
      messages: [{ role: 'user', content: 'Hi' }],
    });
  });

  test.each([...HTTP_ERROR_KINDS, 'connectionLost'])(
    'rejects with %s, without the key',
    async errorKind => {
      const apiKey = TEST_KEYS[errorKind].key;
      const error = await captureRejection(createClient().testKey({ apiKey }));
      expect(error.errorKind).toBe(errorKind);
      expectNoRequestData(error, apiKey);
    },
  );
});
