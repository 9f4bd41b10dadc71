import fc from 'fast-check';
import { formatEvent } from '../../../dev/provider/messageWriter.js';
import { createMessageStream } from '../../../src/services/provider/messageStream.js';
import {
  createStopEvents,
  createStreamBody,
  createTextEvent,
  OVERLOADED_EVENT,
  PROPERTY_TEST_OPTIONS,
  START_EVENT,
} from './fixtures.js';

function readMessage(...events) {
  const { message, readBody } = createMessageStream();
  readBody(events.join(''));
  return message;
}

test('the text does not depend on where the body is split', () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit: 'binary' })),
      fc.array(fc.nat(2000)),
      fc.constantFrom('\n', '\r\n'),
      (deltas, prefixLengths, lineEnding) => {
        const events = deltas.map(text => createTextEvent(text));
        const body = [START_EVENT, ...events, createStopEvents()]
          .join('')
          .replaceAll('\n', lineEnding);
        const { message, readBody } = createMessageStream();
        prefixLengths.forEach(length => readBody(body.slice(0, length)));
        readBody(body);
        expect(message).toMatchObject({
          text: deltas.join(''),
          hasEnded: true,
        });
      },
    ),
    PROPERTY_TEST_OPTIONS,
  );
});

test('ignores thinking, pings, comments and unknown events', () => {
  const message = readMessage(
    createTextEvent('a', 1),
    formatEvent('content_block_delta', {
      index: 2,
      delta: { type: 'thinking_delta', thinking: 'x' },
    }),
    formatEvent('ping'),
    ': comment\n\n',
    'event: future_event\ndata: not JSON\n\n',
    createTextEvent('b', 1),
  );
  expect(message).toMatchObject({ text: 'ab', hasMissingText: false });
});

test('keeps only the last text block', () => {
  const message = readMessage(
    createTextEvent('preamble', 0),
    createTextEvent('reply', 2),
  );
  expect(message.text).toBe('reply');
});

test('keeps input_tokens when the final usage has null', () => {
  expect(readMessage(createStreamBody('a')).usage).toEqual({
    inputTokens: 4000,
    outputTokens: 1300,
  });
});

test('ignores events after message_stop', () => {
  const message = readMessage(createStreamBody('a'), OVERLOADED_EVENT);
  expect(message.errorKind).toBeNull();
});

test('accepts any payload for a known event', () => {
  const eventName = fc.constantFrom(
    'message_start',
    'content_block_start',
    'content_block_delta',
    'message_delta',
    'error',
  );
  fc.assert(
    fc.property(eventName, fc.json(), (name, data) => {
      expect(readMessage(`event: ${name}\ndata: ${data}\n\n`).text).toBe('');
    }),
    PROPERTY_TEST_OPTIONS,
  );
});
