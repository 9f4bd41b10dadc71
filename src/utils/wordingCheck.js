import { findAddressIssues } from './wording/addressMatcher.js';
import { findPhraseIssues } from './wording/phraseMatcher.js';

/** Joins overlapping issues. A joined issue keeps the category and reason of the one that starts first. */
function mergeOverlappingIssues(sortedIssues) {
  const mergedIssues = [];
  for (const issue of sortedIssues) {
    const previousIssue = mergedIssues[mergedIssues.length - 1];
    if (previousIssue && issue.startIndex < previousIssue.endIndex) {
      previousIssue.endIndex = Math.max(previousIssue.endIndex, issue.endIndex);
    } else {
      mergedIssues.push(issue);
    }
  }
  return mergedIssues;
}

/**
 * Finds phrases in text that an agent should review before publishing.
 *
 * Returns [{ startIndex, endIndex, category, reason }], sorted and
 * non-overlapping. The indexes refer to text, and endIndex is exclusive.
 * category is 'fairHousing', 'contactDetails' or 'unverifiableClaim'.
 */
export function findWordingIssues(text) {
  const issues = [...findPhraseIssues(text), ...findAddressIssues(text)];
  issues.sort((first, second) => first.startIndex - second.startIndex);
  return mergeOverlappingIssues(issues);
}
