import {
  matchPattern,
  parsePattern,
} from '../../../src/utils/wording/pattern.js';
import { buildTermGraph } from '../../../src/utils/wording/termGraph.js';
import { tokenizeText } from '../../../src/utils/wording/tokenizer.js';
import {
  buildVocabularyTrie,
  findTerms,
} from '../../../src/utils/wording/vocabulary.js';

const trie = buildVocabularyTrie([
  { vocabulary: { room: 'den(s), living|dining room' } },
]);

/** Returns the words that source matches around its first anchor in text, or null. */
function findMatchedWords(source, text) {
  const pattern = parsePattern(source);
  const tokens = tokenizeText(text);
  const terms = findTerms(tokens, trie);
  const anchor = terms.find(term => pattern.anchorNames.includes(term.name));
  const graph = buildTermGraph(terms, tokens.length);
  const range = matchPattern(pattern, anchor, graph);
  const matchedTokens = range && tokens.slice(range.start, range.end);
  return matchedTokens && matchedTokens.map(token => token.value).join(' ');
}

test.each([
  ['a suffix', '[@room]', 'two dens', 'dens'],
  ['a multi-word phrase', 'a [@room]', 'a dining room', 'a dining room'],
  ['an absent optional element', 'big? [den]', 'a den', 'den'],
  ['the longest repetition', '@word{0,2} [den]', 'a b c den', 'b c den'],
  ['a positive assertion', '[den] =door', 'den door', 'den'],
  ['a negative assertion', '[den] !door', 'den wall', 'den'],
  ['a required sentence term', '[den] ~big', 'big, bright den', 'den'],
  ['an excluded term in another sentence', '[den] ^big', 'Big. A den', 'den'],
])('matches %s', (_name, source, text, expectedWords) => {
  expect(findMatchedWords(source, text)).toBe(expectedWords);
});

test.each([
  ['too few repetitions', 'big{2,3} [den]', 'a big den'],
  ['a failed positive assertion', '[den] =door', 'den wall'],
  ['a failed negative assertion', '!no [den]', 'no den'],
  ['a gap across a negation', 'is @word{0,2} [den]', "is isn't a den"],
  ['a gap across a sentence end', 'big @word{0,2} [den]', 'big! A den'],
  ['a required term in another sentence', '[den] ~big', 'A den. Big'],
  ['an excluded sentence term', '[den] ^@room', 'a den'],
])('rejects %s', (_name, source, text) => {
  expect(findMatchedWords(source, text)).toBeNull();
});

test.each(['no anchor', '[two] [anchors]', '[den] @word{1,}'])(
  'throws for the invalid pattern "%s"',
  source => {
    expect(() => parsePattern(source)).toThrow(SyntaxError);
  },
);
