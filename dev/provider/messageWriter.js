import { setTimeout as delay } from 'node:timers/promises';
import { ApiError } from './apiError.js';

// An estimate for JSON, which tokenizes more densely than prose.
const CHARACTERS_PER_TOKEN = 3.5;
const TOKENS_PER_DELTA = 4;
// The cost of a 1568 × 1176 photo, the largest that the app sends at 4:3.
const IMAGE_TOKEN_COUNT = 2352;

function countTokens(text) {
  return Math.ceil(text.length / CHARACTERS_PER_TOKEN);
}

export function formatEvent(type, payload) {
  return `event: ${type}\ndata: ${JSON.stringify({ type, ...payload })}\n\n`;
}

export function sendJson(response, status, body) {
  response
    .writeHead(status, { 'content-type': 'application/json' })
    .end(JSON.stringify(body));
}

function estimateInputTokens(body) {
  let imageCount = 0;
  const bodyText = JSON.stringify(body, (key, value) => {
    imageCount += key === 'source' ? 1 : 0;
    return key === 'source' ? undefined : value;
  });
  return countTokens(bodyText) + imageCount * IMAGE_TOKEN_COUNT;
}

/** Applies body.max_tokens to reply and returns the complete message object. */
function createMessage(body, { text, stopReason = 'end_turn' }) {
  const limitedText = text.slice(0, body.max_tokens * CHARACTERS_PER_TOKEN);
  const thinkingBlocks =
    body.thinking?.type === 'disabled'
      ? []
      : [{ type: 'thinking', thinking: '', signature: 'fake' }];
  return {
    id: 'msg_fake',
    type: 'message',
    role: 'assistant',
    model: body.model,
    content: [...thinkingBlocks, { type: 'text', text: limitedText }],
    stop_reason: limitedText === text ? stopReason : 'max_tokens',
    stop_sequence: null,
    usage: {
      input_tokens: estimateInputTokens(body),
      output_tokens: countTokens(limitedText),
    },
  };
}

async function waitUntil(timestampMs) {
  const remainingMs = timestampMs - Date.now();
  if (remainingMs > 0) {
    await delay(remainingMs);
  }
}

function formatThinkingBlock(index, { signature }) {
  return [
    formatEvent('content_block_start', {
      index,
      content_block: { type: 'thinking', thinking: '' },
    }),
    formatEvent('content_block_delta', {
      index,
      delta: { type: 'signature_delta', signature },
    }),
    formatEvent('content_block_stop', { index }),
  ].join('');
}

function formatOpeningEvents(message) {
  const thinkingBlocks = message.content.slice(0, -1);
  return [
    formatEvent('message_start', {
      message: {
        ...message,
        content: [],
        stop_reason: null,
        usage: { ...message.usage, output_tokens: 1 },
      },
    }),
    ...thinkingBlocks.map((block, index) => formatThinkingBlock(index, block)),
    formatEvent('content_block_start', {
      index: thinkingBlocks.length,
      content_block: { type: 'text', text: '' },
    }),
    formatEvent('ping'),
  ].join('');
}

function formatTextDelta(message, text) {
  return formatEvent('content_block_delta', {
    index: message.content.length - 1,
    delta: { type: 'text_delta', text },
  });
}

function formatClosingEvents(message) {
  return [
    formatEvent('content_block_stop', { index: message.content.length - 1 }),
    formatEvent('message_delta', {
      delta: { stop_reason: message.stop_reason, stop_sequence: null },
      usage: { input_tokens: null, output_tokens: message.usage.output_tokens },
    }),
    formatEvent('message_stop'),
  ].join('');
}

/** Each delta is due at an offset from firstTokenAtMs, so delays do not add up. */
async function writeTextDeltas(response, message, pacing) {
  const { text } = message.content.at(-1);
  const deltaLength = TOKENS_PER_DELTA * CHARACTERS_PER_TOKEN;
  for (let offset = 0; offset < text.length; offset += deltaLength) {
    const tokenIndex = offset / CHARACTERS_PER_TOKEN;
    await waitUntil(
      pacing.firstTokenAtMs + (1000 * tokenIndex) / pacing.tokensPerSecond,
    );
    if (response.destroyed) {
      return;
    }
    response.write(
      formatTextDelta(message, text.slice(offset, offset + deltaLength)),
    );
  }
}

/** Responds with reply: as an event stream if body.stream, else as JSON. */
export async function writeMessage(
  response,
  { body, reply, interruption, pacing },
) {
  const message = createMessage(body, reply);
  await waitUntil(pacing.firstTokenAtMs);

  if (body.stream) {
    response.writeHead(200, {
      'content-type': 'text/event-stream; charset=utf-8',
      'cache-control': 'no-cache, no-transform',
    });
    response.write(formatOpeningEvents(message));
    if (reply.padding) {
      response.write(formatTextDelta(message, reply.padding));
    }
    await writeTextDeltas(response, message, pacing);
  }

  if (interruption === 'disconnect') {
    // Flushes the written events and omits the terminating HTTP chunk.
    response.socket?.end();
  } else if (!body.stream) {
    sendJson(response, 200, message);
  } else if (interruption === 'errorEvent') {
    response.end(formatEvent('error', new ApiError(529, 'Overloaded').body));
  } else if (interruption !== 'stall') {
    response.end(formatClosingEvents(message));
  }
}
