import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer as readBuffer } from 'node:stream/consumers';
import { tryParseJson } from '../../src/utils/json.js';
import { ApiError } from './apiError.js';
import { selectReport } from './cannedReports.js';
import { sendJson, writeMessage } from './messageWriter.js';
import { validateRequest } from './requestValidation.js';
import { findScenario } from './scenarios.js';

const MAX_RECORDED_REQUEST_COUNT = 100;
const MAX_REQUEST_BYTES = 32 * 1000 * 1000;

function validateRoute(request) {
  // Connect-style routers strip the mount path from request.url.
  const [pathname] = (request.originalUrl ?? request.url).split('?');
  if (pathname !== '/v1/messages') {
    throw new ApiError(404, 'Not found');
  }
  if (request.method !== 'POST') {
    throw new ApiError(405, 'Method not allowed');
  }
}

async function readJsonBody(request) {
  const bytes = await readBuffer(request);
  if (bytes.length > MAX_REQUEST_BYTES) {
    throw new ApiError(413, `Request exceeds ${MAX_REQUEST_BYTES} bytes`);
  }
  return tryParseJson(bytes.toString('utf8'));
}

/**
 * Creates a Node http handler that imitates POST /v1/messages. `requests` holds
 * the latest { headers, body, wasAborted, startedAtMs, finishedAtMs } records,
 * with times from Date.now(). wasAborted is true if the connection closed
 * before the response was complete.
 */
export function createFakeProvider({
  firstTokenDelayMs = 1200,
  tokensPerSecond = 90,
} = {}) {
  const requests = [];
  const attemptCountByScenario = new Map();

  function recordRequest(request, response) {
    const record = {
      headers: request.headers,
      body: null,
      wasAborted: false,
      startedAtMs: Date.now(),
      finishedAtMs: null,
    };
    response.on('close', () => {
      record.wasAborted = !response.writableEnded;
      record.finishedAtMs = Date.now();
    });
    requests.push(record);
    if (requests.length > MAX_RECORDED_REQUEST_COUNT) {
      requests.shift();
    }
    return record;
  }

  function createReportReply(scenario, body) {
    const attemptIndex = attemptCountByScenario.get(scenario) ?? 0;
    attemptCountByScenario.set(scenario, attemptIndex + 1);
    return scenario.createReply(selectReport(body), attemptIndex);
  }

  async function runScenario({ headers, body, startedAtMs }, response) {
    const scenario = findScenario(headers['x-api-key']);
    if (scenario.error) {
      throw scenario.error;
    }
    if (scenario.respond) {
      scenario.respond(response);
      return;
    }
    // The photo is decoded here, within the first-token delay.
    const reply = body.output_config?.format
      ? createReportReply(scenario, body)
      : { text: 'Hello.' };
    await writeMessage(response, {
      body,
      reply,
      interruption: scenario.interruption,
      pacing: {
        firstTokenAtMs: startedAtMs + firstTokenDelayMs,
        tokensPerSecond,
      },
    });
  }

  async function handleRequest(request, response) {
    const record = recordRequest(request, response);
    try {
      validateRoute(request);
      record.body = await readJsonBody(request);
      validateRequest(record);
      await runScenario(record, response);
    } catch (error) {
      const { status, body } =
        error instanceof ApiError ? error : new ApiError(500, error.message);
      sendJson(response, status, body);
    }
  }

  return { handleRequest, requests };
}

/** Serves handleRequest on an ephemeral loopback port. */
export async function startLoopbackServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');

  async function close() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return { baseUrl: `http://127.0.0.1:${server.address().port}`, close };
}

/** Resolves to { baseUrl, requests, close }. See createFakeProvider for options. */
export async function startFakeProvider(options) {
  const { handleRequest, requests } = createFakeProvider(options);
  return { ...(await startLoopbackServer(handleRequest)), requests };
}
