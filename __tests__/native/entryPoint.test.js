import { readText } from './support/projectFiles.js';

test('index.js imports the getRandomValues polyfill first', () => {
  const [firstImport] = readText('index.js').match(/^import .*;/m);
  expect(firstImport).toBe("import 'react-native-get-random-values';");
});
