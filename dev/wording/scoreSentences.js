import { findWordingIssues } from '../../src/utils/wordingCheck.js';

function isFlagged(text) {
  return findWordingIssues(text).length > 0;
}

function selectTexts(sentences, label) {
  return sentences
    .filter(({ expected }) => expected === label)
    .map(({ text }) => text);
}

/** Compares the wording check with sentences, a list of { text, expected: 'flag' | 'pass' }. */
export function scoreSentences(sentences) {
  const flagTexts = selectTexts(sentences, 'flag');
  const passTexts = selectTexts(sentences, 'pass');
  return {
    flagCount: flagTexts.length,
    passCount: passTexts.length,
    falseNegatives: flagTexts.filter(text => !isFlagged(text)),
    falsePositives: passTexts.filter(isFlagged),
  };
}
