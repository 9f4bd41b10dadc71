/** Trims text and replaces each run of whitespace or control characters with one space. */
export function collapseWhitespace(text) {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Returns a form of text that ignores letter case, spacing and apostrophe style. */
export function getComparisonKey(text) {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, '');
}
