import { ApiError } from './apiError.js';
import {
  addFlaggedWording,
  lengthenReport,
  shortenReport,
  shuffleReportKeys,
} from './reportVariants.js';
import { TEST_KEYS } from './testKeys.js';

const PARTIAL_REPLY_FRACTION = 0.3;
const OVERSIZED_PADDING_LENGTH = 1200 * 1000;

function serializeReply(report) {
  return JSON.stringify({ isRoom: report !== null, report });
}

function serializeFirstSections(report) {
  const text = serializeReply(report);
  return text.slice(0, Math.floor(text.length * PARTIAL_REPLY_FRACTION));
}

function rejectWith(status, message, errorCode) {
  return { error: new ApiError(status, message, errorCode) };
}

function replyWithVariant(transformReport) {
  return {
    createReply: report => ({
      text: serializeReply(report && transformReport(report)),
    }),
  };
}

function interruptWith(interruption) {
  return {
    interruption,
    createReply: report => ({ text: serializeFirstSections(report) }),
  };
}

const DEFAULT_SCENARIO = {
  createReply: report => ({ text: serializeReply(report) }),
};

/**
 * A scenario has any of:
 * - error: the ApiError to respond with.
 * - respond(response): writes the response instead of the protocol code.
 * - createReply(report, attemptIndex): returns { text, stopReason, padding }.
 * - interruption: 'stall', 'disconnect' or 'errorEvent', after the text.
 */
const SCENARIOS = {
  invalidKey: rejectWith(401, 'invalid x-api-key'),
  rateLimited: rejectWith(429, 'This request exceeds your rate limit.'),
  serviceBusy: rejectWith(529, 'Overloaded'),
  noCredit: rejectWith(400, 'Your credit balance is too low.'),
  spendLimit: rejectWith(
    429,
    'Your organization has reached its monthly cap.',
    'enforced_spend_limit_reached',
  ),
  workspaceRequired: rejectWith(
    400,
    'This key requires the anthropic-workspace-id header.',
  ),
  accessDenied: rejectWith(403, 'This key lacks permission.'),
  modelUnavailable: rejectWith(404, 'model: not found'),
  requestRejected: rejectWith(
    400,
    'Could not process image',
    'media_processing_failed',
  ),
  timeout: { respond: () => {} },
  gatewayError: {
    respond: response =>
      response
        .writeHead(502, { 'content-type': 'text/html' })
        .end('<h1>502 Bad Gateway</h1>'),
  },
  connectionLost: interruptWith('disconnect'),
  cancelled: interruptWith('stall'),
  overloadedMidStream: interruptWith('errorEvent'),
  incompleteReport: {
    createReply: () => ({ text: 'This room would suit a larger rug.' }),
  },
  notARoom: { createReply: () => ({ text: serializeReply(null) }) },
  refused: { createReply: () => ({ text: '', stopReason: 'refusal' }) },
  retryThenSuccess: {
    createReply: (report, attemptIndex) =>
      attemptIndex % 2 === 0
        ? {
            text: serializeFirstSections(report),
            stopReason: 'schema_enforcement_failed',
          }
        : { text: serializeReply(report) },
  },
  oversizedReply: {
    createReply: report => ({
      text: serializeReply(report),
      padding: ' '.repeat(OVERSIZED_PADDING_LENGTH),
    }),
  },
  fencedReply: {
    createReply: report => ({
      text: ['```json', serializeReply(report), '```'].join('\n'),
    }),
  },
  flaggedWording: replyWithVariant(addFlaggedWording),
  shortestReport: replyWithVariant(shortenReport),
  longestReport: replyWithVariant(lengthenReport),
  shuffledKeys: replyWithVariant(shuffleReportKeys),
};

export function findScenario(apiKey) {
  const name = Object.keys(TEST_KEYS).find(
    scenarioName => TEST_KEYS[scenarioName].key === apiKey,
  );
  return name ? SCENARIOS[name] : DEFAULT_SCENARIO;
}
