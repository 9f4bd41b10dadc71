// The graph's nodes are the positions between tokens and its edges are terms.
// A direction lists the terms that leave each position.

function createDirection(terms, tokenCount, sourceKey, targetKey) {
  const termLists = Array.from({ length: tokenCount + 1 }, () => []);
  terms.forEach(term => termLists[term[sourceKey]].push(term));
  return { termLists, sourceKey, targetKey };
}

/** Returns the { forward, backward } directions through terms, which span tokenCount tokens. */
export function buildTermGraph(terms, tokenCount) {
  return {
    forward: createDirection(terms, tokenCount, 'start', 'end'),
    backward: createDirection(terms, tokenCount, 'end', 'start'),
  };
}

/** Removes term from both directions of graph. */
export function removeTerm(graph, term) {
  for (const { termLists, sourceKey } of Object.values(graph)) {
    const termList = termLists[term[sourceKey]];
    termList.splice(termList.indexOf(term), 1);
  }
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
