// A pattern is a sequence of elements around one anchor:
//
//   no @qualifier{0,3} [@accommodation] !@object
//
//   a|@list   a literal word or a phrase of a vocabulary list
//   [a]       the anchor, which is looked up first
//   a?        optional
//   a{1,3}    one to three repetitions
//   =a        a is adjacent here, but stays outside the match
//   !a        a is not adjacent here
//   ~a        the anchor's sentence contains a
//   ^a        the anchor's sentence does not contain a
//
// Every repetition is bounded, so the work for one anchor does not depend on
// the length of the text.

import { followTerms } from './termGraph.js';

const ELEMENT_SYNTAX = /^([=!~^])?([^=!~^?{}[\]]+)(?:(\?)|\{(\d+),(\d+)\})?$/;
const PATTERN_SYNTAX = /^([^[\]]*)\[([^[\]\s]+)\]([^[\]]*)$/;

function parseElement(source) {
  const match = ELEMENT_SYNTAX.exec(source);
  if (!match) {
    throw new SyntaxError(`Invalid pattern element "${source}".`);
  }
  const [, assertion, names, optional, minimum = 1, maximum = 1] = match;
  return {
    names: new Set(names.split('|')),
    assertion,
    minimumCount: optional ? 0 : Number(minimum),
    maximumCount: Number(maximum),
  };
}

// Patterns repeat most elements, so each distinct source is parsed once.
const elementsBySource = new Map();

function getElement(source) {
  if (!elementsBySource.has(source)) {
    elementsBySource.set(source, parseElement(source));
  }
  return elementsBySource.get(source);
}

function parseElements(source) {
  return source.split(/\s+/).filter(Boolean).map(getElement);
}

function isSentenceCondition({ assertion }) {
  return assertion === '~' || assertion === '^';
}

function isPositional(element) {
  return !isSentenceCondition(element);
}

/** Parses source into its anchor names, its sentence conditions and the elements on each side, nearest first. */
export function parsePattern(source) {
  const match = PATTERN_SYNTAX.exec(source);
  if (!match) {
    throw new SyntaxError(`Pattern "${source}" must have exactly one anchor.`);
  }
  const [, before, anchor, after] = match;
  const elementsBefore = parseElements(before).reverse();
  const elementsAfter = parseElements(after);
  return {
    anchorNames: anchor.split('|'),
    conditions: [...elementsBefore, ...elementsAfter].filter(
      isSentenceCondition,
    ),
    elementsBefore: elementsBefore.filter(isPositional),
    elementsAfter: elementsAfter.filter(isPositional),
  };
}

function matchElement(positions, element, direction) {
  const { names, assertion, minimumCount, maximumCount } = element;
  if (assertion) {
    return positions.filter(position => {
      const isAdjacent = followTerms([position], names, direction).length > 0;
      return assertion === '=' ? isAdjacent : !isAdjacent;
    });
  }
  const reached = minimumCount === 0 ? [...positions] : [];
  let frontier = positions;
  for (let count = 1; count <= maximumCount && frontier.length; count += 1) {
    frontier = followTerms(frontier, names, direction);
    if (count >= minimumCount) {
      reached.push(...frontier.filter(target => !reached.includes(target)));
    }
  }
  return reached;
}

/** Returns every position at which elements can end when they begin at position. */
function matchElements(position, elements, direction) {
  let positions = [position];
  for (let index = 0; index < elements.length && positions.length; index += 1) {
    positions = matchElement(positions, elements[index], direction);
  }
  return positions;
}

function matchCondition({ names, assertion }, termCounts) {
  for (const name of names) {
    if (termCounts.get(name) > 0) {
      return assertion === '~';
    }
  }
  return assertion === '^';
}

/** Returns the longest token range { start, end } that pattern matches around anchor, or null. */
export function matchPattern(pattern, anchor, graph) {
  const { forward, backward, sentenceTermCounts } = graph;
  const ends = matchElements(anchor.end, pattern.elementsAfter, forward);
  if (ends.length === 0) {
    return null;
  }
  const starts = matchElements(anchor.start, pattern.elementsBefore, backward);
  const termCounts = sentenceTermCounts[anchor.start];
  if (
    starts.length === 0 ||
    !pattern.conditions.every(condition =>
      matchCondition(condition, termCounts),
    )
  ) {
    return null;
  }
  return { start: Math.min(...starts), end: Math.max(...ends) };
}
