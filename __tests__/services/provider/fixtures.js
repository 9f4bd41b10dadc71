import { readJsonFile, readPhotoBase64 } from '../../../dev/provider/files.js';
import { formatEvent } from '../../../dev/provider/messageWriter.js';
import { VALID_KEY } from '../../../dev/provider/testKeys.js';

export const INSTANT_PACING = {
  firstTokenDelayMs: 0,
  tokensPerSecond: Infinity,
};
export const PROPERTY_TEST_OPTIONS = { seed: 20270110, numRuns: 100 };

export const KITCHEN_REPORT = readJsonFile('reports/kitchen.json');

export const KITCHEN_REQUEST = {
  apiKey: VALID_KEY,
  roomType: 'kitchen',
  listingType: 'sale',
  priceBracket: 'mid',
  notes: '',
  photoBase64: readPhotoBase64('kitchen'),
};

/** An override of undefined removes that field from the report. */
export function createReplyText(overrides) {
  const report = { ...KITCHEN_REPORT, ...overrides };
  return JSON.stringify({ isRoom: true, report });
}

export const START_EVENT = formatEvent('message_start', {
  message: { usage: { input_tokens: 4000, output_tokens: 1 } },
});

export const OVERLOADED_EVENT = formatEvent('error', {
  error: { type: 'overloaded_error', message: 'Overloaded' },
});

export function createTextEvent(text, index = 0) {
  return formatEvent('content_block_delta', {
    index,
    delta: { type: 'text_delta', text },
  });
}

export function createStopEvents(stopReason = 'end_turn') {
  const deltaEvent = formatEvent('message_delta', {
    delta: { stop_reason: stopReason },
    usage: { input_tokens: null, output_tokens: 1300 },
  });
  return deltaEvent + formatEvent('message_stop');
}

export function createStreamBody(text, stopReason) {
  return START_EVENT + createTextEvent(text) + createStopEvents(stopReason);
}

export function captureRejection(promise) {
  return promise.then(
    () => {
      throw new Error('Expected the promise to reject');
    },
    error => error,
  );
}

export async function waitUntil(isSatisfied) {
  while (!isSatisfied()) {
    await new Promise(resolve => setTimeout(resolve, 5));
  }
}
