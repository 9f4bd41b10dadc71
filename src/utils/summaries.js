/** Returns a sorted copy. ISO timestamps in UTC order correctly as strings. */
export function sortNewestFirst(summaries) {
  return [...summaries].sort((first, second) => {
    if (first.createdAt === second.createdAt) {
      return 0;
    }
    return first.createdAt < second.createdAt ? 1 : -1;
  });
}
