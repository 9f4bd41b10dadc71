import {
  createFakeProvider,
  startFakeProvider,
  startLoopbackServer,
} from '../../dev/provider/fakeProvider.js';
import {
  ADMIN_KEY,
  OAUTH_TOKEN,
  TEST_KEYS,
  VALID_KEY,
} from '../../dev/provider/testKeys.js';
import { MAX_PHOTO_BASE64_LENGTH } from '../../src/constants/limits.js';
import { DEFAULT_MODEL_ID } from '../../src/constants/models.js';
import { createReportClient } from '../../src/services/provider/reportClient.js';
import { buildKeyTestBody } from '../../src/services/provider/requestBody.js';
import {
  INSTANT_PACING,
  KITCHEN_REPORT,
  KITCHEN_REQUEST,
} from '../services/provider/fixtures.js';

const VALID_HEADERS = {
  'x-api-key': VALID_KEY,
  'anthropic-version': '2026-10-21',
  'content-type': 'application/json',
};

let provider;

beforeEach(async () => {
  provider = await startFakeProvider(INSTANT_PACING);
});

afterEach(() => provider.close());

async function postMessage({ headers, body, baseUrl = provider.baseUrl } = {}) {
  const response = await fetch(`${baseUrl}/v1/messages`, {
    method: 'POST',
    headers: { ...VALID_HEADERS, ...headers },
    body: JSON.stringify({ ...buildKeyTestBody(DEFAULT_MODEL_ID), ...body }),
  });
  return { status: response.status, text: await response.text() };
}

function generateReport(overrides) {
  return createReportClient({ baseUrl: provider.baseUrl }).generateReport({
    ...KITCHEN_REQUEST,
    ...overrides,
  });
}

function createSchemaBody(propertySchema) {
  const schema = {
    type: 'object',
    properties: { value: propertySchema },
    additionalProperties: false,
  };
  return { output_config: { format: { type: 'json_schema', schema } } };
}

function createImageBody(data, mediaType = 'image/jpeg') {
  const source = { type: 'base64', media_type: mediaType, data };
  return {
    ...createSchemaBody({ type: 'string' }),
    messages: [{ role: 'user', content: [{ type: 'image', source }] }],
  };
}

describe('request validation', () => {
  test.each([
    ['x-api-key', '', 401],
    ['x-api-key', ADMIN_KEY, 401],
    ['x-api-key', OAUTH_TOKEN, 401],
    ['x-api-key', `${VALID_KEY}-other`, 200],
    ['anthropic-version', '', 400],
    ['content-type', 'text/plain', 400],
  ])('header %s: %j gives %i', async (name, value, status) => {
    const response = await postMessage({ headers: { [name]: value } });
    expect(response.status).toBe(status);
  });

  test.each([
    ['temperature', { temperature: 0 }],
    ['max_tokens', { max_tokens: undefined }],
    ['thinking', { thinking: { type: 'disabled' } }],
    ['effort', { output_config: { effort: 'none' } }],
    ['prefill', { messages: [{ role: 'assistant', content: '{' }] }],
    ['minimum', createSchemaBody({ type: 'integer', minimum: 1 })],
    ['maxItems', createSchemaBody({ type: 'array', maxItems: 5 })],
    ['minItems', createSchemaBody({ type: 'array', minItems: 5 })],
    ['additionalProperties', createSchemaBody({ type: 'object' })],
    ['anyOf', createSchemaBody({ type: 'string', anyOf: [] })],
    ['media_type', createImageBody('/9j/AAAA', 'image/png')],
    ['invalid base64', createImageBody('data:image/jpeg;base64,/9j/')],
    ['media_processing_failed', createImageBody('/9j/AAAA')],
    [
      'exceeds',
      createImageBody('/9j/'.padEnd(MAX_PHOTO_BASE64_LENGTH + 4, 'A')),
    ],
  ])('responds 400 with an error that names %s', async (fragment, body) => {
    expect(await postMessage({ body })).toEqual({
      status: 400,
      text: expect.stringContaining(fragment),
    });
  });

  test('responds 404 to an unknown model', async () => {
    const response = await postMessage({ body: { model: 'retired' } });
    expect(response.status).toBe(404);
  });
});

test('streams a thinking block, then text, in protocol order', async () => {
  const { text } = await postMessage({ body: { stream: true } });
  expect(text.match(/(?<=^event: ).+/gm)).toEqual([
    'message_start',
    'content_block_start',
    'content_block_delta',
    'content_block_stop',
    'content_block_start',
    'ping',
    'content_block_delta',
    'content_block_stop',
    'message_delta',
    'message_stop',
  ]);
});

test('stops at max_tokens', async () => {
  const { text } = await postMessage();
  expect(JSON.parse(text).stop_reason).toBe('max_tokens');
});

test('answers with the property palette of the request', async () => {
  const propertyPalette = [...KITCHEN_REPORT.palette].reverse();
  const report = await generateReport({ propertyPalette });
  expect(report.palette).toEqual(propertyPalette);
});

test('retryThenSuccess takes two attempts on every use', async () => {
  await generateReport({ apiKey: TEST_KEYS.retryThenSuccess.key });
  await generateReport({ apiKey: TEST_KEYS.retryThenSuccess.key });
  expect(provider.requests).toHaveLength(4);
});

test.each([
  [
    'flaggedWording',
    { listingDescription: expect.stringContaining('for young couples') },
  ],
  ['shortestReport', { preparationTasks: [], budgetBasis: '' }],
  [
    'longestReport',
    {
      furniture: Array(15).fill(expect.any(Object)),
      photoTips: Array(8).fill(expect.any(String)),
    },
  ],
])('scenario %s gives its report variant', async (scenarioName, expected) => {
  const report = await generateReport({ apiKey: TEST_KEYS[scenarioName].key });
  expect(report).toMatchObject(expected);
});

test('records only the last 100 requests', async () => {
  for (let maxTokens = 1; maxTokens <= 101; maxTokens++) {
    await postMessage({ body: { max_tokens: maxTokens } });
  }
  expect(provider.requests).toHaveLength(100);
  expect(provider.requests[0]).toMatchObject({
    body: { max_tokens: 2 },
    wasAborted: false,
    finishedAtMs: expect.any(Number),
  });
});

test('works behind a router that strips the mount path', async () => {
  const { handleRequest } = createFakeProvider(INSTANT_PACING);
  const router = await startLoopbackServer((request, response) => {
    Object.assign(request, { originalUrl: request.url, url: '/' });
    handleRequest(request, response);
  });
  const { status } = await postMessage({ baseUrl: router.baseUrl });
  await router.close();
  expect(status).toBe(200);
});
