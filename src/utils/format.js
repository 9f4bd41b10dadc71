// Constructing a formatter is slow on Hermes, so each is built once.
const numberFormat = new Intl.NumberFormat('en-US');
const dateFormat = new Intl.DateTimeFormat('en-US', {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

export function formatUsd(amountUsd) {
  return `$${numberFormat.format(amountUsd)}`;
}

export function formatBudgetRange({ budgetMinUsd, budgetRecommendedUsd }) {
  return `${formatUsd(budgetMinUsd)} – ${formatUsd(budgetRecommendedUsd)}`;
}

export function formatDate(isoTimestamp) {
  return dateFormat.format(new Date(isoTimestamp));
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${numberFormat.format(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins items as "a, b and c". Hermes has no Intl.ListFormat. */
export function joinList(items) {
  return [items.slice(0, -1).join(', '), items.at(-1)]
    .filter(Boolean)
    .join(' and ');
}
