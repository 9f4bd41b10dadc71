// A term is a named range of tokens: { name, start, end, topic }, with end
// exclusive. Every token is a term named by its own value. Phrases of the
// vocabulary and the word shapes below add terms whose names begin with '@'.

const NEGATIONS = new Set(['no', 'not', 'never', 'nor', 'neither', 'without']);
const WORD_SHAPES = [
  { name: '@number', expression: /^\d[\d.,]*$/ },
  { name: '@adultAge', expression: /^(?:1[89]|[2-9]\d)$/ },
  { name: '@gerund', expression: /[a-z]{2}ing$/ },
];

function createNode() {
  return { children: new Map(), labels: [] };
}

/** Splits 'guest(s), open house' into [['guest|guests'], ['open', 'house']]. */
function parsePhrases(source) {
  return source
    .replace(/\b(\w+)\((\w+)\)/g, '$1|$1$2')
    .split(',')
    .map(phrase => phrase.trim().split(' '));
}

function getOrCreateChild(node, word) {
  if (!node.children.has(word)) {
    node.children.set(word, createNode());
  }
  return node.children.get(word);
}

function insertPhrase(node, words, wordIndex, label) {
  if (wordIndex === words.length) {
    node.labels.push(label);
    return;
  }
  words[wordIndex].split('|').forEach(spelling => {
    insertPhrase(getOrCreateChild(node, spelling), words, wordIndex + 1, label);
  });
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
      parsePhrases(phrases).forEach(words =>
        insertPhrase(root, words, 0, label),
      );
    }
  }
  return root;
}

function getTokenTermNames({ value, isWord }) {
  const names = [value];
  if (isWord) {
    names.push(NEGATIONS.has(value) ? '@negation' : '@word');
    for (const { name, expression } of WORD_SHAPES) {
      if (expression.test(value)) {
        names.push(name);
      }
    }
  }
  return names;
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
