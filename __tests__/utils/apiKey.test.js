import fc from 'fast-check';

import {
  ADMIN_KEY,
  OAUTH_TOKEN,
  VALID_KEY,
} from '../../dev/provider/testKeys.js';
import { API_KEY_MESSAGES } from '../../src/constants/messages.js';
import { findApiKeyProblem, normalizeApiKey } from '../../src/utils/apiKey.js';

const createKey = length => 'sk-ant-'.padEnd(length, 'x');

test.each([20, 200])('a key of %d characters is valid', length => {
  expect(findApiKeyProblem(createKey(length))).toBeNull();
});

test.each([
  ['an empty key', '', 'missing'],
  ['a short text', 'abc', 'wrongPrefix'],
  ['an uppercase prefix', VALID_KEY.toUpperCase(), 'wrongPrefix'],
  ['19 characters', createKey(19), 'wrongLength'],
  ['201 characters', createKey(201), 'wrongLength'],
  ['an ellipsis', `${VALID_KEY}…`, 'wrongCharacter'],
  ['an admin key', ADMIN_KEY, 'adminKey'],
  ['an OAuth token', OAUTH_TOKEN, 'oauthToken'],
])('%s is refused with its cause', (_name, apiKey, messageName) => {
  expect(findApiKeyProblem(apiKey)).toBe(API_KEY_MESSAGES[messageName]);
});

test('whitespace around or inside a pasted key is removed', () => {
  const whitespace = fc.string({
    unit: fc.constantFrom(...' \n\r\t\u00a0\u200b\ufeff'),
  });
  fc.assert(
    fc.property(
      whitespace,
      whitespace,
      fc.nat(VALID_KEY.length),
      (outer, inner, index) => {
        const pastedKey =
          outer +
          VALID_KEY.slice(0, index) +
          inner +
          VALID_KEY.slice(index) +
          outer;

        expect(normalizeApiKey(pastedKey)).toBe(VALID_KEY);
      },
    ),
    { seed: 1 },
  );
});
