import axios from 'axios';
import { classifyHttpError } from './errorClassification.js';
import { ReportError } from './reportError.js';

const API_VERSION = '2026-10-21';
export const MAX_RESPONSE_BYTES = 1000 * 1000;

// The native timeout is idle-only on iOS and surfaces as a network error on
// Android, so a JavaScript timer owns the deadline. The native one is still
// set, above timeoutMs, to replace the 60 s default of iOS.
const NATIVE_TIMEOUT_MARGIN_MS = 5000;

/**
 * Returns the body received so far, or '' if the adapter is not xhr. It reads
 * `response` because, after a failure, React Native puts the native error
 * message in `responseText`. `currentTarget` is null on throttled calls.
 */
function getPartialBody(progress) {
  const request = progress.event?.target;
  return request?.status === 200 ? request.response : '';
}

export function createTransport({ baseUrl, timeoutMs, headers }) {
  const httpClient = axios.create({
    baseURL: baseUrl,
    headers: {
      'anthropic-version': API_VERSION,
      'content-type': 'application/json',
      // Compression buffers the stream and delays the first event.
      'accept-encoding': 'identity',
      ...headers,
    },
    responseType: 'text',
    timeout: timeoutMs + NATIVE_TIMEOUT_MARGIN_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
    withCredentials: false,
    maxRedirects: 0,
  });

  function classifyTransportError(error, startedAtMs) {
    // JavaScript timers pause in the background, so the clock is checked too.
    const isPastDeadline = Date.now() - startedAtMs >= timeoutMs;
    return isPastDeadline || error.code === 'ETIMEDOUT'
      ? 'timeout'
      : 'connectionLost';
  }

  /**
   * Sends one request and resolves to { bodyText, contentType } of an HTTP 200
   * response. Rejects with a ReportError otherwise. onPartialBody receives the
   * cumulative body; it may miss the last chunk or never be called.
   */
  async function postMessage({ apiKey, body, signal, onPartialBody }) {
    if (signal?.aborted) {
      throw new ReportError('cancelled');
    }
    const startedAtMs = Date.now();
    const controller = new AbortController();
    // React Native's AbortSignal has no `reason`.
    let abortErrorKind = null;
    let isSettled = false;

    function abortRequest(errorKind) {
      abortErrorKind ??= errorKind;
      controller.abort();
    }

    function handleDownloadProgress(progress) {
      if (isSettled || abortErrorKind) {
        return;
      }
      const partialBody = getPartialBody(progress);
      // Android does not update `loaded` during a stream.
      if (Math.max(progress.loaded, partialBody.length) > MAX_RESPONSE_BYTES) {
        abortRequest('incompleteReport');
      } else {
        onPartialBody?.(partialBody);
      }
    }

    const cancelRequest = () => abortRequest('cancelled');
    const deadlineTimer = setTimeout(() => abortRequest('timeout'), timeoutMs);
    signal?.addEventListener('abort', cancelRequest);

    let response;
    try {
      response = await httpClient.post('/v1/messages', body, {
        headers: { 'x-api-key': apiKey },
        signal: controller.signal,
        onDownloadProgress: handleDownloadProgress,
      });
    } catch (error) {
      throw new ReportError(
        abortErrorKind ?? classifyTransportError(error, startedAtMs),
      );
    } finally {
      isSettled = true;
      clearTimeout(deadlineTimer);
      signal?.removeEventListener('abort', cancelRequest);
    }

    if (response.status !== 200) {
      throw new ReportError(classifyHttpError(response.status, response.data));
    }
    if (response.data.length > MAX_RESPONSE_BYTES) {
      throw new ReportError('incompleteReport');
    }
    return {
      bodyText: response.data,
      contentType: response.headers['content-type'] ?? '',
    };
  }

  return { postMessage };
}
