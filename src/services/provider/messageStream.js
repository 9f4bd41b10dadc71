import { createParser } from 'eventsource-parser';
import { classifyStreamError } from './errorClassification.js';
import { tryParseJson } from '../../utils/json.js';

/**
 * Accumulates a Messages API event stream into `message`. `message.text` is the
 * last text block. Thinking blocks, pings and unknown events are ignored.
 */
export function createMessageStream() {
  const message = {
    text: '',
    stopReason: null,
    usage: { inputTokens: 0, outputTokens: 0 },
    errorKind: null,
    hasStarted: false,
    // True after message_stop or an error event.
    hasEnded: false,
    // True if a delta was unparsable, which leaves a gap in text.
    hasMissingText: false,
  };
  let textBlockIndex = null;
  let consumedLength = 0;

  function appendText(blockIndex, text) {
    if (typeof text !== 'string' || text === '') {
      return;
    }
    message.text = blockIndex === textBlockIndex ? message.text + text : text;
    textBlockIndex = blockIndex;
  }

  function updateUsage(usage) {
    message.usage = {
      inputTokens: usage?.input_tokens ?? message.usage.inputTokens,
      outputTokens: usage?.output_tokens ?? message.usage.outputTokens,
    };
  }

  function handleEvent({ event: eventName, data }) {
    if (message.hasEnded) {
      return;
    }
    message.hasStarted = true;
    const payload = tryParseJson(data);
    switch (eventName ?? payload?.type) {
      case 'message_start':
        updateUsage(payload?.message?.usage);
        break;
      case 'content_block_start':
        if (payload?.content_block?.type === 'text') {
          appendText(payload.index, payload.content_block.text);
        }
        break;
      case 'content_block_delta':
        if (!payload?.delta) {
          message.hasMissingText = true;
        } else if (payload.delta.type === 'text_delta') {
          appendText(payload.index, payload.delta.text);
        }
        break;
      case 'message_delta':
        message.stopReason = payload?.delta?.stop_reason ?? message.stopReason;
        updateUsage(payload?.usage);
        break;
      case 'message_stop':
        message.hasEnded = true;
        break;
      case 'error':
        message.errorKind = classifyStreamError(payload?.error);
        message.hasEnded = true;
        break;
    }
  }

  const parser = createParser({ onEvent: handleEvent });

  /** Takes the whole response body so far and parses only its unread suffix. */
  function readBody(bodyText) {
    if (bodyText.length > consumedLength) {
      parser.feed(bodyText.slice(consumedLength));
      consumedLength = bodyText.length;
    }
  }

  return { message, readBody };
}
