import { DEFAULT_MODEL_ID } from '../../constants/models.js';
import { createMessageStream } from './messageStream.js';
import { parsePartialReply } from './partialReply.js';
import { parseReply } from './reply.js';
import { ReportError } from './reportError.js';
import { buildKeyTestBody, buildReportBody } from './requestBody.js';
import { createTransport } from './transport.js';

const TRANSPORT_ERROR_KINDS = ['connectionLost', 'timeout'];

/** Returns the validated report of an ended message, or throws a ReportError. */
function extractReport(message) {
  if (message.errorKind) {
    throw new ReportError(message.errorKind);
  }
  if (message.stopReason === 'refusal') {
    throw new ReportError('refused');
  }
  if (message.stopReason !== 'end_turn' || message.hasMissingText) {
    throw new ReportError('incompleteReport');
  }
  return parseReply(message.text);
}

/**
 * Creates the client of the Anthropic Messages API. timeoutMs applies to each
 * attempt. `headers` overrides request headers; a null value omits one.
 */
export function createReportClient({
  baseUrl = 'https://api.anthropic.com',
  timeoutMs = 90000,
  headers,
} = {}) {
  const transport = createTransport({ baseUrl, timeoutMs, headers });

  /** Resolves to the message once message_stop or an error event has arrived. */
  async function streamMessage(request, onText) {
    const { message, readBody } = createMessageStream();

    function handlePartialBody(bodyText) {
      const previousText = message.text;
      readBody(bodyText);
      if (!message.hasEnded && message.text !== previousText) {
        onText(message.text);
      }
    }

    let response;
    try {
      response = await transport.postMessage({
        ...request,
        onPartialBody: handlePartialBody,
      });
    } catch (error) {
      // A connection failure after the last event does not void a paid reply.
      if (message.hasEnded && TRANSPORT_ERROR_KINDS.includes(error.errorKind)) {
        return message;
      }
      throw error;
    }

    readBody(response.bodyText);
    if (!message.hasEnded) {
      const isEventStream =
        message.hasStarted || response.contentType.includes('event-stream');
      throw new ReportError(
        isEventStream ? 'connectionLost' : 'incompleteReport',
      );
    }
    return message;
  }

  /**
   * Resolves to the validated report fields plus modelId, or rejects with a
   * ReportError. Only errorKind 'incompleteReport' is retried, once.
   *
   * roomDetails: roomType, listingType, priceBracket, notes, propertyPalette.
   * onProgress receives { isRetry, partialReport, activeField }.
   * onUsage receives { inputTokens, outputTokens } for each ended attempt.
   */
  async function generateReport({
    apiKey,
    modelId: requestedModelId,
    photoBase64,
    signal,
    onProgress,
    onUsage,
    ...roomDetails
  }) {
    const modelId = requestedModelId || DEFAULT_MODEL_ID;
    const body = buildReportBody({ modelId, photoBase64, roomDetails });

    async function runAttempt({ isRetry }) {
      const message = await streamMessage({ apiKey, body, signal }, text =>
        onProgress?.({ isRetry, ...parsePartialReply(text) }),
      );
      onUsage?.(message.usage);
      return { ...extractReport(message), modelId };
    }

    try {
      return await runAttempt({ isRetry: false });
    } catch (error) {
      if (error.errorKind !== 'incompleteReport') {
        throw error;
      }
      onProgress?.({ isRetry: true, partialReport: {}, activeField: null });
      return runAttempt({ isRetry: true });
    }
  }

  /** Resolves if apiKey can call modelId, or rejects with a ReportError. */
  async function testKey({ apiKey, modelId, signal }) {
    const body = buildKeyTestBody(modelId || DEFAULT_MODEL_ID);
    await transport.postMessage({ apiKey, body, signal });
  }

  return { generateReport, testKey };
}
