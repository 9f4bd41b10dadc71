// A term is a named range of tokens: { name, start, end, topic }, with end
// exclusive. Every token is a term named by its own value. Phrases of the
// vocabulary and the word shapes below add terms whose names begin with '@'.

const NEGATIONS = new Set(['no', 'not', 'never', 'nor', 'neither', 'without']);
const WORD_SHAPES = [
  { name: '@number', expression: /^\d[\d.,]*$/ },
  { name: '@adultAge', expression: /^(?:1[89]|[2-9]\d)$/ },
  { name: '@year', expression: /^(?:1[6-9]|20)\d\ds?$/ },
  { name: '@gerund', expression: /[a-z]{2}ing$/ },
];

// A node keeps the phrases that pass through it in pendingPhrases until a
// lookup reaches it, so a call builds only the branches that its text uses.
function createNode(depth) {
  return { depth, children: null, labels: [], pendingPhrases: [] };
}

/** Splits 'guest(s), open house' into [['guest|guests'], ['open', 'house']]. */
function parsePhrases(source) {
  return source
    .replace(/\b(\w+)\((\w+)\)/g, '$1|$1$2')
    .split(',')
    .map(phrase => phrase.trim().split(' '));
}

function buildChildren({ depth, pendingPhrases }) {
  const children = new Map();
  for (const phrase of pendingPhrases) {
    for (const spelling of phrase.words[depth].split('|')) {
      if (!children.has(spelling)) {
        children.set(spelling, createNode(depth + 1));
      }
      const child = children.get(spelling);
      if (phrase.words.length === child.depth) {
        child.labels.push(phrase.label);
      } else {
        child.pendingPhrases.push(phrase);
      }
    }
  }
  return children;
}

function getChild(node, word) {
  node.children ??= buildChildren(node);
  return node.children.get(word);
}

/**
 * Builds a word trie from [{ vocabulary, topic }], where vocabulary maps a list
 * name to its comma-separated phrases.
 */
export function buildVocabularyTrie(sources) {
  const root = createNode(0);
  for (const { vocabulary, topic } of sources) {
    for (const [listName, phrases] of Object.entries(vocabulary)) {
      const label = { name: `@${listName}`, topic };
      parsePhrases(phrases).forEach(words =>
        root.pendingPhrases.push({ words, label }),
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
    let node = getChild(trie, token.value);
    for (let end = start + 1; node; end += 1) {
      for (const { name, topic } of node.labels) {
        terms.push({ name, start, end, topic });
      }
      node = getChild(node, tokens[end]?.value);
    }
  });
  return terms;
}
