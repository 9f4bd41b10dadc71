import { matchPattern, parsePattern } from './pattern.js';
import { RULE_SETS } from './rules/index.js';
import { buildTermGraph, removeTerm } from './termGraph.js';
import { tokenizeText } from './tokenizer.js';
import { buildVocabularyTrie, findTerms } from './vocabulary.js';

let compiledRules;

/** Maps each anchor name to the parsed patterns in the listName list of every rule set. */
function indexPatterns(listName) {
  const patternsByAnchor = new Map();
  for (const ruleSet of RULE_SETS) {
    for (const source of ruleSet[listName]) {
      const pattern = { ...parsePattern(source), topic: ruleSet.topic };
      for (const name of pattern.anchorNames) {
        const patterns = patternsByAnchor.get(name) ?? [];
        patterns.push(pattern);
        patternsByAnchor.set(name, patterns);
      }
    }
  }
  return patternsByAnchor;
}

/** Compiles the rules on first use, to keep that work out of app launch. */
function getCompiledRules() {
  compiledRules ??= {
    trie: buildVocabularyTrie(RULE_SETS),
    patterns: indexPatterns('patterns'),
    exemptions: indexPatterns('exemptions'),
  };
  return compiledRules;
}

/** A topic's pattern ignores anchors from the vocabulary of other topics. */
function isAnchorInScope(anchor, pattern) {
  return !anchor.topic || !pattern.topic || anchor.topic === pattern.topic;
}

function findMatches(patternsByAnchor, anchors, graph) {
  const matches = [];
  for (const anchor of anchors) {
    patternsByAnchor.get(anchor.name)?.forEach(pattern => {
      const range =
        isAnchorInScope(anchor, pattern) &&
        matchPattern(pattern, anchor, graph);
      if (range) {
        matches.push({ anchor, range, topic: pattern.topic ?? anchor.topic });
      }
    });
  }
  return matches;
}

/** Returns a predicate that is true for terms that lie within the anchors of exemptionMatches. */
function createExemptionTest(exemptionMatches, tokenCount) {
  const exemptFlags = new Array(tokenCount).fill(false);
  for (const { anchor } of exemptionMatches) {
    exemptFlags.fill(true, anchor.start, anchor.end);
  }
  return ({ start, end }) =>
    exemptFlags[start] && exemptFlags.slice(start, end).every(Boolean);
}

function isPlainWord({ name }) {
  return name === '@word' || !name.startsWith('@');
}

function createIssue({ range, topic }, tokens) {
  const words = tokens
    .slice(range.start, range.end)
    .filter(token => token.isWord);
  return {
    startIndex: words[0].startIndex,
    endIndex: words[words.length - 1].endIndex,
    category: topic.category,
    reason: topic.reason,
  };
}

/** Returns an issue for each match of the rules in text. The issues may overlap. */
export function findPhraseIssues(text) {
  const { trie, patterns, exemptions } = getCompiledRules();
  const tokens = tokenizeText(text);
  const terms = findTerms(tokens, trie);
  const graph = buildTermGraph(terms, tokens.length);

  // An exempt term is never an anchor, and remains context only as a plain word.
  const isExempt = createExemptionTest(
    findMatches(exemptions, terms, graph),
    tokens.length,
  );
  const anchors = terms.filter(term => !isExempt(term));
  terms
    .filter(term => isExempt(term) && !isPlainWord(term))
    .forEach(term => removeTerm(graph, term));

  return findMatches(patterns, anchors, graph).map(match =>
    createIssue(match, tokens),
  );
}
