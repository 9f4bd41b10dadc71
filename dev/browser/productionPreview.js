import { build, preview } from 'vite';

import { createFakeProvider } from '../provider/fakeProvider.js';
import { createViteConfig } from '../viteConfig.js';

export const INSTANT_PROVIDER = {
  firstTokenDelayMs: 0,
  tokensPerSecond: Infinity,
};

function createConfig(fakeProvider) {
  return createViteConfig({ fakeProvider, port: 0, isProduction: true });
}

export async function buildPreview() {
  await build(createConfig(null));
}

/** Serves the last build. Resolves to { url, requests, close }. */
export async function serveBuiltPreview(providerOptions) {
  const fakeProvider = createFakeProvider(providerOptions);
  const server = await preview(createConfig(fakeProvider));
  return {
    url: server.resolvedUrls.local[0],
    requests: fakeProvider.requests,
    close: () => server.close(),
  };
}
