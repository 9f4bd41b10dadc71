// A term is a named range of tokens: { name, start, end, topic }, with end
// exclusive. Every token is a term named by its own value. Phrases of the
// vocabulary and the word shapes below add terms whose names begin with '@'.

const NEGATION = /^(?:no|not|never|nor|neither|without)$/;
const WORD_SHAPES = [
  { name: '@number', expression: /^\d[\d.,]*$/ },
  { name: '@adultAge', expression: /^(?:1[89]|[2-9]\d)$/ },
  { name: '@gerund', expression: /[a-z]{2}ing$/ },
];

function createNode() {
  return { children: new Map(), labels: [] };
}

/** Expands 'guest(s)|host' to ['guest', 'guests', 'host']. */
function expandWord(word) {
  return word.split('|').flatMap(alternative => {
    const [stem, suffix] = alternative.split(/[()]/);
    return suffix ? [stem, stem + suffix] : [stem];
  });
}

function insertPhrase(node, [spellings, ...remainingWords], label) {
  if (!spellings) {
    node.labels.push(label);
    return;
  }
  for (const spelling of spellings) {
    if (!node.children.has(spelling)) {
      node.children.set(spelling, createNode());
    }
    insertPhrase(node.children.get(spelling), remainingWords, label);
  }
}

/**
 * Builds a word trie from [{ vocabulary, topic }], where vocabulary maps a list
 * name to its comma-separated phrases.
 */
export function buildVocabularyTrie(sources) {
  const root = createNode();
  for (const { vocabulary, topic } of sources) {
    for (const [listName, phrases] of Object.entries(vocabulary)) {
      const label = { name: `@${listName}`, topic };
      for (const phrase of phrases.split(',')) {
        insertPhrase(root, phrase.trim().split(/\s+/).map(expandWord), label);
      }
    }
  }
  return root;
}

function getTokenTermNames({ value, isWord }) {
  if (!isWord) {
    return [value];
  }
  const shapes = WORD_SHAPES.filter(shape => shape.expression.test(value));
  return [
    value,
    NEGATION.test(value) ? '@negation' : '@word',
    ...shapes.map(shape => shape.name),
  ];
}

/** Returns every term in tokens, overlapping ones included, ordered by start. */
export function findTerms(tokens, trie) {
  const terms = [];
  tokens.forEach((token, start) => {
    for (const name of getTokenTermNames(token)) {
      terms.push({ name, start, end: start + 1, topic: undefined });
    }
    let node = trie.children.get(token.value);
    for (let end = start + 1; node; end += 1) {
      for (const { name, topic } of node.labels) {
        terms.push({ name, start, end, topic });
      }
      node = node.children.get(tokens[end]?.value);
    }
  });
  return terms;
}
