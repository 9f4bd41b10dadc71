import { createServer } from 'vite';

import { createFakeProvider } from '../provider/fakeProvider.js';
import { createViteConfig } from '../viteConfig.js';

const port = process.env.PORT ? Number(process.env.PORT) : undefined;
const server = await createServer(
  createViteConfig({ fakeProvider: createFakeProvider(), port }),
);
await server.listen();

console.log(`StageBrief preview: ${server.resolvedUrls.local[0]}`);
console.log('Reports come from a fake provider on the same address.');
