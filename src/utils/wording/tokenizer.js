export const SENTENCE_END = '.';
const CLAUSE_END = ',';

const LETTER = '[\\u0300-\\u036f\\u00c0-\\u00d6\\u00d8-\\u024f\\da-z]';
const APOSTROPHE = "['\\u2018\\u2019\\u02bc]";

// Characters that match no alternative, such as hyphens, dashes and quotation
// marks, only separate tokens.
const TOKEN_EXPRESSION = new RegExp(
  [
    '\\d{1,3}(?:[.,]\\d{1,3}){1,3}',
    `${LETTER}+(?:${APOSTROPHE}t\\b)?`,
    `\\b${APOSTROPHE}(?:s|re|ll|ve|d)\\b`,
    `\\b${APOSTROPHE}(?!\\w)`,
    '[.!?;\\n,:()&/+]',
  ].join('|'),
  'gi',
);
const APOSTROPHE_EXPRESSION = new RegExp(APOSTROPHE);
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ASCII_CHARACTER = /[^ -~]/;

const CANONICAL_VALUES = new Map([
  ...['!', '?', ';', '\n'].map(mark => [mark, SENTENCE_END]),
  ...[':', '(', ')'].map(mark => [mark, CLAUSE_END]),
  ['&', 'and'],
  ['/', 'or'],
  ['+', 'plus'],
  ['cannot', 'not'],
  ["'", "'s"],
  ["'re", 'are'],
  ["'ll", 'will'],
  ["'ve", 'have'],
  ["'d", 'would'],
]);

function removeAccents(word) {
  return word.normalize('NFD').replace(COMBINING_MARKS, '');
}

function getCanonicalValue(rawValue) {
  let value = rawValue.toLowerCase();
  if (NON_ASCII_CHARACTER.test(value)) {
    value = removeAccents(value).replace(APOSTROPHE_EXPRESSION, "'");
  }
  return value.endsWith("n't") ? 'not' : (CANONICAL_VALUES.get(value) ?? value);
}

function createToken(value, startIndex, endIndex) {
  const isWord = value !== SENTENCE_END && value !== CLAUSE_END;
  return { value, startIndex, endIndex, isWord };
}

/**
 * Splits text into [{ value, startIndex, endIndex, isWord }].
 *
 * value is lowercase and unaccented. Punctuation is reduced to '.' and ',',
 * a negative contraction to 'not' and a possessive to "'s". The list starts and
 * ends with an empty '.' token, so every sentence lies between two of them.
 */
export function tokenizeText(text) {
  const tokens = Array.from(text.matchAll(TOKEN_EXPRESSION), match =>
    createToken(
      getCanonicalValue(match[0]),
      match.index,
      match.index + match[0].length,
    ),
  );
  return [
    createToken(SENTENCE_END, 0, 0),
    ...tokens,
    createToken(SENTENCE_END, text.length, text.length),
  ];
}
