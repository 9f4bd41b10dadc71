import { fileURLToPath } from 'node:url';
import { transformWithOxc } from 'vite';

const EXTENSIONS = ['.web.js', '.js', '.mjs', '.json'];

const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: (code, id) =>
    id.endsWith('.js') && !id.includes('/node_modules/')
      ? transformWithOxc(code, id, { lang: 'jsx' })
      : null,
};

/** Serves fakeProvider at /v1/messages, on the preview's own loopback origin. */
function createProviderPlugin(fakeProvider) {
  function mountProvider(server) {
    server.middlewares.use('/v1/messages', fakeProvider.handleRequest);
  }
  return {
    name: 'fake-provider',
    configureServer: mountProvider,
    configurePreviewServer: mountProvider,
  };
}

export function createViteConfig({ fakeProvider, port, isProduction = false }) {
  const address = { host: '127.0.0.1', port, strictPort: port !== undefined };
  return {
    configFile: false,
    root: fileURLToPath(new URL('.', import.meta.url)),
    cacheDir: '../node_modules/.vite',
    logLevel: 'error',
    plugins: [jsxInJsPlugin, createProviderPlugin(fakeProvider)],
    define: { global: 'globalThis', __DEV__: String(!isProduction) },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' },
      },
    },
    server: address,
    preview: address,
    build: { outDir: '../output/preview', emptyOutDir: true },
  };
}
