// The graph's nodes are the positions between tokens and its edges are terms.
// A direction lists the terms that leave each position.

import { SENTENCE_END } from './tokenizer.js';

function createDirection(terms, tokenCount, sourceKey, targetKey) {
  const termLists = Array.from({ length: tokenCount + 1 }, () => []);
  terms.forEach(term => termLists[term[sourceKey]].push(term));
  return { termLists, sourceKey, targetKey };
}

/** Returns, for each token index, a map from term name to its count in that token's sentence. */
function countTermsBySentence(terms, tokenCount) {
  const sentenceTermCounts = new Array(tokenCount);
  let termCounts = new Map();
  for (const { name, start } of terms) {
    if (name === SENTENCE_END) {
      termCounts = new Map();
    }
    termCounts.set(name, (termCounts.get(name) ?? 0) + 1);
    sentenceTermCounts[start] = termCounts;
  }
  return sentenceTermCounts;
}

/** Returns { forward, backward, sentenceTermCounts } for terms, which are ordered by start and span tokenCount tokens. */
export function buildTermGraph(terms, tokenCount) {
  return {
    forward: createDirection(terms, tokenCount, 'start', 'end'),
    backward: createDirection(terms, tokenCount, 'end', 'start'),
    sentenceTermCounts: countTermsBySentence(terms, tokenCount),
  };
}

/** Removes term from both directions of graph and from the counts of its sentence. */
export function removeTerm(graph, term) {
  for (const { termLists, sourceKey } of [graph.forward, graph.backward]) {
    const termList = termLists[term[sourceKey]];
    termList.splice(termList.indexOf(term), 1);
  }
  const termCounts = graph.sentenceTermCounts[term.start];
  termCounts.set(term.name, termCounts.get(term.name) - 1);
}

/** Returns the distinct positions that are one term away from positions, for terms whose name is in names. */
export function followTerms(positions, names, { termLists, targetKey }) {
  const targets = [];
  for (const position of positions) {
    for (const term of termLists[position]) {
      if (names.has(term.name) && !targets.includes(term[targetKey])) {
        targets.push(term[targetKey]);
      }
    }
  }
  return targets;
}
