import { startFakeProvider } from '../../dev/provider/fakeProvider.js';
import { createReportClient } from '../../src/services/provider/reportClient.js';

/** Gives each test of the calling file an instant fake provider: { requests, reportClient }. */
export function setUpFakeProvider(clientOptions) {
  const provider = {};
  beforeEach(async () => {
    const server = await startFakeProvider({
      firstTokenDelayMs: 0,
      tokensPerSecond: Infinity,
    });
    const reportClient = createReportClient({
      baseUrl: server.baseUrl,
      ...clientOptions,
    });
    Object.assign(provider, server, { reportClient });
  });
  afterEach(() => provider.close());
  return provider;
}
