import { startLoopbackServer } from '../../../dev/provider/fakeProvider.js';
import { createReportClient } from '../../../src/services/provider/reportClient.js';
import {
  createReplyText,
  createStopEvents,
  createStreamBody,
  createTextEvent,
  KITCHEN_REQUEST,
  START_EVENT,
} from './fixtures.js';

const EVENT_STREAM_HEADERS = { 'content-type': 'text/event-stream' };

/** Resolves to the outcome of generateReport when every response is the given one. */
async function getOutcome(body, headers = EVENT_STREAM_HEADERS, status = 200) {
  let requestCount = 0;
  const server = await startLoopbackServer((request, response) => {
    requestCount += 1;
    request
      .resume()
      .on('end', () => response.writeHead(status, headers).end(body));
  });
  const outcome = await createReportClient({ baseUrl: server.baseUrl })
    .generateReport(KITCHEN_REQUEST)
    .then(
      () => 'valid',
      error => error.errorKind,
    );
  await server.close();
  return [outcome, requestCount];
}

test.each([
  ['end_turn', 'valid', 1],
  ['refusal', 'refused', 1],
  ['max_tokens', 'incompleteReport', 2],
  ['stop_sequence', 'incompleteReport', 2],
  ['tool_use', 'incompleteReport', 2],
  ['pause_turn', 'incompleteReport', 2],
  ['model_context_window_exceeded', 'incompleteReport', 2],
  ['schema_enforcement_failed', 'incompleteReport', 2],
  ['future_reason', 'incompleteReport', 2],
])(
  'valid JSON with stop_reason %s is %s after %i request(s)',
  async (stopReason, ...expected) => {
    const body = createStreamBody(createReplyText(), stopReason);
    expect(await getOutcome(body)).toEqual(expected);
  },
);

test.each([
  ['valid JSON', START_EVENT + createTextEvent(createReplyText())],
  ['no events', ''],
])('a stream of %s without message_stop is not retried', async (_, body) => {
  expect(await getOutcome(body)).toEqual(['connectionLost', 1]);
});

test('an unparsable delta invalidates the reply', async () => {
  const body = [
    createTextEvent(createReplyText()),
    'event: content_block_delta\ndata: {"delta\n\n',
    createStopEvents(),
  ].join('');
  expect(await getOutcome(body)).toEqual(['incompleteReport', 2]);
});

test('a 200 response that is not an event stream is retried once', async () => {
  const outcome = await getOutcome('Hello', { 'content-type': 'text/plain' });
  expect(outcome).toEqual(['incompleteReport', 2]);
});

test('a redirect is not followed', async () => {
  const outcome = await getOutcome('', { location: '/v1/other' }, 307);
  expect(outcome).toEqual(['requestRejected', 1]);
});
