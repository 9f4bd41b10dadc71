// Each layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'utils',
  'constants',
];

const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'The app must build with dev/ deleted.',
};
const DEVICE_IMPORTS = {
  group: ['**/device/**'],
  message: 'Only index.js imports services/device/. Use the services object.',
};
const REACT_IMPORTS = {
  group: ['react', 'react-native*', '@react-*/*'],
  message: 'This layer must also run under plain Node.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function getLayerPatterns(layer) {
  const upperLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  return [
    DEV_IMPORTS,
    ...upperLayers.map(upperLayer => ({
      group: [`**/${upperLayer}/**`],
      message: `${layer}/ must not import ${upperLayer}/.`,
    })),
  ];
}

function restrictLayer(layer) {
  const isPlainNode = LAYERS.indexOf(layer) >= LAYERS.indexOf('services');
  return restrictImports(
    [`src/${layer}/**`],
    [
      ...getLayerPatterns(layer),
      DEVICE_IMPORTS,
      ...(isPlainNode ? [REACT_IMPORTS] : []),
    ],
  );
}

const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'ReadableStream',
  'TextDecoder',
  'crypto',
  'structuredClone',
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  ignorePatterns: ['android', 'ios', 'output', 'coverage', '!.*.js'],
  overrides: [
    ...LAYERS.map(restrictLayer),
    restrictImports(['src/services/device/**'], getLayerPatterns('services')),
    restrictImports(['App.js'], [DEV_IMPORTS, DEVICE_IMPORTS]),
    restrictImports(['index.js'], [DEV_IMPORTS]),
    {
      files: ['src/**', 'App.js', 'index.js'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...GLOBALS_MISSING_IN_HERMES.map(name => ({
            name,
            message: `Hermes has no ${name}.`,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({
            property,
            message: `Hermes may lack Array.prototype.${property}.`,
          })),
        ],
      },
    },
    { files: ['dev/**'], env: { browser: true, node: true } },
    { files: ['__tests__/**'], env: { jest: true, node: true } },
  ],
};
