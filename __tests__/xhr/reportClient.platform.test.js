import { mockNativeNetworking } from './nativeNetworking.js';
import { createReportClient } from '../../src/services/provider/reportClient.js';
import { MAX_RESPONSE_BYTES } from '../../src/services/provider/transport.js';
import {
  captureRejection,
  createReplyText,
  createStopEvents,
  createStreamBody,
  createTextEvent,
  KITCHEN_REPORT,
  KITCHEN_REQUEST,
  OVERLOADED_EVENT,
  START_EVENT,
} from '../services/provider/fixtures.js';

// Never contacted: the native Networking module is a mock.
const BASE_URL = 'https://provider.invalid';
const TIMEOUT_MS = 90000;
// Longer than the interval at which axios throttles progress events.
const THROTTLE_INTERVAL_MS = 400;

const REPLY_TEXT = createReplyText();
const SPLIT_INDEX = REPLY_TEXT.indexOf(' already shows well');
const FIRST_CHUNK =
  START_EVENT + createTextEvent(REPLY_TEXT.slice(0, SPLIT_INDEX));
const SECOND_CHUNK = createTextEvent(REPLY_TEXT.slice(SPLIT_INDEX));

let nativeRequests;
let onProgress;

beforeEach(() => {
  jest.useFakeTimers();
  nativeRequests = mockNativeNetworking();
  onProgress = jest.fn();
});

afterEach(() => jest.useRealTimers());

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

/** `outcome` resolves to the report or to the ReportError. */
async function startRequest(signal) {
  const outcome = createReportClient({ baseUrl: BASE_URL })
    .generateReport({ ...KITCHEN_REQUEST, onProgress, signal })
    .catch(error => error);
  await advanceTime(0);
  return { outcome, request: nativeRequests[0] };
}

async function startStream(signal) {
  const { outcome, request } = await startRequest(signal);
  request.emitResponse();
  request.emitData(FIRST_CHUNK);
  return { outcome, request };
}

test('asks the native module for uncompressed incremental text', async () => {
  const { request } = await startRequest();
  expect(request).toMatchObject({
    url: `${BASE_URL}/v1/messages`,
    headers: { 'accept-encoding': 'identity' },
    incrementalUpdates: true,
  });
});

test('sets the native timeout above the deadline', async () => {
  const { request } = await startRequest();
  expect(request.timeout).toBeGreaterThan(TIMEOUT_MS);
});

describe('progress', () => {
  test('reports the first chunk at once', async () => {
    await startStream();
    expect(onProgress).toHaveBeenLastCalledWith({
      isRetry: false,
      partialReport: {
        roiScore: 4,
        potential: 'Medium',
        condition: 'This kitchen',
      },
      activeField: 'condition',
    });
  });

  test('reports a throttled chunk, whose currentTarget is null', async () => {
    const { request } = await startStream();
    request.emitData(SECOND_CHUNK);
    await advanceTime(THROTTLE_INTERVAL_MS);
    expect(onProgress.mock.lastCall[0].partialReport).toEqual(KITCHEN_REPORT);
  });

  test('ignores the body of an error response', async () => {
    const { outcome, request } = await startRequest();
    request.emitResponse(401);
    request.emitData(FIRST_CHUNK);
    request.emitCompletion();
    expect(await outcome).toMatchObject({ errorKind: 'invalidKey' });
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('restarts from an empty report on the retry', async () => {
    const { request } = await startStream();
    request.emitData(createStopEvents('max_tokens'));
    request.emitCompletion();
    await advanceTime(0);
    nativeRequests[1].emitResponse();
    nativeRequests[1].emitData(createTextEvent('{"report":{"roiScore":8,'));
    expect(onProgress.mock.calls.slice(1).flat()).toEqual([
      { isRetry: true, partialReport: {}, activeField: null },
      {
        isRetry: true,
        partialReport: { roiScore: 8 },
        activeField: 'roiScore',
      },
    ]);
  });
});

describe('completion', () => {
  test('reads the last chunk that axios never reports', async () => {
    const { outcome, request } = await startStream();
    request.emitData(SECOND_CHUNK + createStopEvents());
    request.emitCompletion();
    expect(await outcome).toMatchObject(KITCHEN_REPORT);
    await advanceTime(THROTTLE_INTERVAL_MS);
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  test('leaves no timer running', async () => {
    const { outcome, request } = await startStream();
    request.emitData(SECOND_CHUNK + createStopEvents());
    request.emitCompletion();
    await outcome;
    await advanceTime(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('keeps a complete reply if the connection then fails', async () => {
    const { outcome, request } = await startRequest();
    request.emitResponse();
    request.emitData(createStreamBody(REPLY_TEXT));
    request.emitCompletion('Connection reset');
    expect(await outcome).toMatchObject(KITCHEN_REPORT);
  });
});

describe('failure', () => {
  test('does not read the native error that replaces responseText', async () => {
    const { outcome, request } = await startStream();
    request.emitData(SECOND_CHUNK);
    request.emitCompletion('\n'.repeat(FIRST_CHUNK.length) + SECOND_CHUNK);
    expect(await outcome).toMatchObject({ errorKind: 'connectionLost' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  test('does not resend after a connection lost in the background', async () => {
    const { outcome, request } = await startStream();
    request.emitCompletion('The network connection was lost.');
    expect(await outcome).toMatchObject({ errorKind: 'connectionLost' });
    expect(nativeRequests).toHaveLength(1);
  });

  test('prefers an error event to the failure that follows it', async () => {
    const { outcome, request } = await startStream();
    request.emitData(OVERLOADED_EVENT);
    await advanceTime(THROTTLE_INTERVAL_MS);
    request.emitCompletion('Connection reset');
    expect(await outcome).toMatchObject({ errorKind: 'serviceBusy' });
  });

  test('aborts a reply of more than 1 MB before it ends', async () => {
    const { request } = await startStream();
    request.emitData(createTextEvent('a'.repeat(MAX_RESPONSE_BYTES)));
    await advanceTime(THROTTLE_INTERVAL_MS);
    expect(request.isAborted()).toBe(true);
    expect(nativeRequests).toHaveLength(2);
  });

  test('cancelling aborts the native request and ends progress', async () => {
    const controller = new AbortController();
    const { outcome, request } = await startStream(controller.signal);
    request.emitData(SECOND_CHUNK);
    controller.abort();
    expect(await outcome).toMatchObject({ errorKind: 'cancelled' });
    await advanceTime(THROTTLE_INTERVAL_MS);
    expect(request.isAborted()).toBe(true);
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});

describe('timeout', () => {
  test('aborts an active stream at the deadline', async () => {
    const { outcome, request } = await startStream();
    await advanceTime(TIMEOUT_MS - 1);
    request.emitData(SECOND_CHUNK);
    expect(request.isAborted()).toBe(false);
    await advanceTime(1);
    expect(request.isAborted()).toBe(true);
    expect(await outcome).toMatchObject({ errorKind: 'timeout' });
  });

  test('gives the retry a deadline of its own', async () => {
    const { request } = await startStream();
    await advanceTime(TIMEOUT_MS - 1);
    request.emitData(createStopEvents());
    request.emitCompletion();
    await advanceTime(TIMEOUT_MS - 1);
    expect(nativeRequests[1].isAborted()).toBe(false);
  });

  test('a network error past the deadline, with timers paused, is a timeout', async () => {
    const { outcome, request } = await startStream();
    jest.setSystemTime(Date.now() + TIMEOUT_MS);
    request.emitCompletion('timeout');
    expect(await outcome).toMatchObject({ errorKind: 'timeout' });
  });

  test('a native timeout before the deadline is a timeout', async () => {
    const { outcome, request } = await startRequest();
    request.emitCompletion('The request timed out.', true);
    expect(await outcome).toMatchObject({ errorKind: 'timeout' });
  });

  test('applies to testKey', async () => {
    const rejection = captureRejection(
      createReportClient({ baseUrl: BASE_URL }).testKey({
        apiKey: KITCHEN_REQUEST.apiKey,
      }),
    );
    await advanceTime(TIMEOUT_MS);
    expect(await rejection).toMatchObject({ errorKind: 'timeout' });
  });
});
