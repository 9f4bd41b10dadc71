import { MAX_PHOTO_BASE64_LENGTH } from '../../src/constants/limits.js';
import { MODELS } from '../../src/constants/models.js';
import { ApiError, assertValid } from './apiError.js';
import { validateOutputSchema } from './schemaValidation.js';

const API_VERSIONS = ['2026-10-21', '2023-06-01'];
const API_KEY_PATTERN = /^sk-ant-(?!admin|oat)\S{13,193}$/;
const EFFORT_LEVELS = ['low', 'medium', 'high', 'xhigh', 'max'];

// temperature, top_p and top_k are absent: the current API version rejects them.
const SUPPORTED_PARAMETERS = [
  'max_tokens',
  'messages',
  'metadata',
  'model',
  'output_config',
  'stop_sequences',
  'stream',
  'system',
  'thinking',
];

// The base64 encoding of each format's file signature.
const BASE64_SIGNATURES = new Map([
  ['image/jpeg', '/9j/'],
  ['image/png', 'iVBORw0KGg'],
  ['image/gif', 'R0lGOD'],
  ['image/webp', 'UklGR'],
]);

function validateHeaders(headers) {
  if (!API_KEY_PATTERN.test(headers['x-api-key'] ?? '')) {
    throw new ApiError(401, 'invalid x-api-key');
  }
  assertValid(
    API_VERSIONS.includes(headers['anthropic-version']),
    'anthropic-version: header is missing or invalid',
  );
  assertValid(
    headers['content-type']?.startsWith('application/json'),
    'content-type: must be application/json',
  );
}

function validateImageSource(source) {
  assertValid(
    source?.type === 'base64' && typeof source.data === 'string',
    'image.source: base64 data is required',
  );
  assertValid(
    source.data.length <= MAX_PHOTO_BASE64_LENGTH,
    `image.source.data: exceeds ${MAX_PHOTO_BASE64_LENGTH} bytes`,
  );
  assertValid(
    !/[^A-Za-z0-9+/=]/.test(source.data),
    'image.source.data: invalid base64',
  );
  assertValid(
    BASE64_SIGNATURES.has(source.media_type) &&
      source.data.startsWith(BASE64_SIGNATURES.get(source.media_type)),
    'image.source.media_type: unsupported or does not match the data',
  );
}

function validateContentBlock(block) {
  if (block?.type === 'image') {
    validateImageSource(block.source);
  } else {
    assertValid(
      block?.type === 'text' && typeof block.text === 'string' && block.text,
      'messages.content: expected an image block or a non-empty text block',
    );
  }
}

/** Returns the content blocks of message; string content is one text block. */
export function getContentBlocks(message) {
  const content = message?.content;
  return Array.isArray(content) ? content : [{ type: 'text', text: content }];
}

function validateMessages(messages) {
  assertValid(
    Array.isArray(messages) && messages.length > 0,
    'messages: at least one message is required',
  );
  assertValid(
    messages.at(-1)?.role === 'user',
    'messages: assistant prefill is not supported',
  );
  messages.flatMap(getContentBlocks).forEach(validateContentBlock);
}

function validateModelOptions({ model, thinking, output_config: config }) {
  assertValid(typeof model === 'string', 'model: field required');
  if (!MODELS.some(({ id }) => id === model)) {
    throw new ApiError(404, `model: ${model}`);
  }
  assertValid(
    thinking?.type !== 'disabled' || model.includes('haiku'),
    `thinking: cannot be disabled on ${model}`,
  );
  assertValid(
    [undefined, ...EFFORT_LEVELS].includes(config?.effort),
    'output_config.effort: invalid value',
  );
  if (config?.format) {
    assertValid(
      config.format.type === 'json_schema',
      'output_config.format.type: must be json_schema',
    );
    validateOutputSchema(config.format.schema);
  }
}

/** Throws the ApiError with which the Messages API rejects this request. */
export function validateRequest({ headers, body }) {
  validateHeaders(headers);
  assertValid(body && typeof body === 'object', 'body: not a JSON object');
  for (const parameter of Object.keys(body)) {
    assertValid(
      SUPPORTED_PARAMETERS.includes(parameter),
      `${parameter}: parameter is not supported`,
    );
  }
  assertValid(
    Number.isInteger(body.max_tokens) &&
      body.max_tokens >= (body.stream ? 1 : 0),
    'max_tokens: missing or out of range',
  );
  validateModelOptions(body);
  validateMessages(body.messages);
}
