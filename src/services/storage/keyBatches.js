// SQLite on Android 11 and older accepts at most 999 variables in one query.
const BATCH_SIZE = 500;

export function splitIntoBatches(items) {
  const batches = [];
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    batches.push(items.slice(index, index + BATCH_SIZE));
  }
  return batches;
}
