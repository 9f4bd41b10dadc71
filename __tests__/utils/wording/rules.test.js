import { parsePattern } from '../../../src/utils/wording/pattern.js';
import { RULE_SETS } from '../../../src/utils/wording/rules/index.js';

const BUILT_IN_LIST_NAMES = [
  '@word',
  '@negation',
  '@number',
  '@adultAge',
  '@year',
  '@gerund',
];

const vocabularyEntries = RULE_SETS.flatMap(ruleSet =>
  Object.entries(ruleSet.vocabulary),
);
const definedListNames = vocabularyEntries.map(([name]) => `@${name}`);
const referencedListNames = RULE_SETS.flatMap(ruleSet => [
  ...ruleSet.patterns,
  ...ruleSet.exemptions,
]).flatMap(source => source.match(/@\w+/g) ?? []);

test('every list that a pattern names is defined', () => {
  const knownNames = [...definedListNames, ...BUILT_IN_LIST_NAMES];

  expect(
    referencedListNames.filter(name => !knownNames.includes(name)),
  ).toEqual([]);
});

test('every vocabulary list is named by a pattern', () => {
  expect(
    definedListNames.filter(name => !referencedListNames.includes(name)),
  ).toEqual([]);
});

test('every phrase is written as lowercase tokens on one line', () => {
  const phraseSyntax = /^(?:(?:[a-z\d|()]+|'s|\.)(?: |$))+$/;
  const phrases = vocabularyEntries.flatMap(([, source]) =>
    source.split(',').map(phrase => phrase.trim()),
  );

  expect(phrases.filter(phrase => !phraseSyntax.test(phrase))).toEqual([]);
});

test('every common pattern is anchored on a list that gives it a topic', () => {
  const [common] = RULE_SETS.filter(ruleSet => !ruleSet.topic);
  const topicListNames = definedListNames.filter(
    name => !(name.slice(1) in common.vocabulary),
  );
  const anchorNames = common.patterns.flatMap(
    source => parsePattern(source).anchorNames,
  );

  expect(anchorNames.filter(name => !topicListNames.includes(name))).toEqual(
    [],
  );
});
