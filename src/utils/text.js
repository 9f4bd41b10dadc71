/** Trims text and replaces each run of whitespace or control characters with one space. */
export function collapseWhitespace(text) {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/**
 * Returns a form of text that ignores letter case, spacing and apostrophe
 * style. A space between digits stays: "21 25th St" is not "2 125th St".
 */
export function getComparisonKey(text) {
  return collapseWhitespace(text)
    .normalize('NFC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/(\D) /g, '$1')
    .replace(/ (\D)/g, '$1');
}
