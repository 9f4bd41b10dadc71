// Usage: node dev/wording/evaluate.js [--verbose] FILE...
//
// Prints the detection and false-positive rates for each labelled sentence
// set. --verbose also prints every misclassified sentence.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { scoreSentences } from './scoreSentences.js';

function formatRate(count, total) {
  const percentage = total === 0 ? 0 : (100 * count) / total;
  return `${count}/${total} (${percentage.toFixed(1)}%)`;
}

function printScore(filePath, isVerbose) {
  const { flagCount, passCount, falseNegatives, falsePositives } =
    scoreSentences(JSON.parse(readFileSync(filePath, 'utf8')));
  const detectedCount = flagCount - falseNegatives.length;

  console.log(filePath);
  console.log(`  detected: ${formatRate(detectedCount, flagCount)}`);
  console.log(
    `  false positives: ${formatRate(falsePositives.length, passCount)}`,
  );
  if (isVerbose) {
    falseNegatives.forEach(text => console.log(`  false negative: ${text}`));
    falsePositives.forEach(text => console.log(`  false positive: ${text}`));
  }
}

const { values, positionals: filePaths } = parseArgs({
  options: { verbose: { type: 'boolean' } },
  allowPositionals: true,
});
if (filePaths.length === 0) {
  console.error('Usage: node dev/wording/evaluate.js [--verbose] FILE...');
  process.exitCode = 2;
}
filePaths.forEach(filePath => printScore(filePath, values.verbose));
