import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { formatUsd } from '../utils/format.js';
import AppText from './AppText.js';
import Card from './Card.js';
import EqualRow from './EqualRow.js';

const LONG_AMOUNT_LENGTH = '$99,999'.length;

function BudgetTile({ label, amountUsd, isHighlighted = false }) {
  const amount = amountUsd === undefined ? '…' : formatUsd(amountUsd);
  const [regularVariant, longVariant] = useIsCompact()
    ? ['heading', 'section']
    : ['title', 'heading'];
  return (
    <Card
      accessible
      background={isHighlighted ? 'accentBackground' : 'surface'}
      style={styles.tile}
    >
      <AppText
        variant={isHighlighted ? 'captionStrong' : 'caption'}
        color={isHighlighted ? 'accent' : 'textSecondary'}
      >
        {label}
      </AppText>
      <AppText
        variant={
          amount.length > LONG_AMOUNT_LENGTH ? longVariant : regularVariant
        }
        color={isHighlighted ? 'accent' : 'textPrimary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amount}
      </AppText>
    </Card>
  );
}

export default function BudgetTiles({ budgets, isTotal = false }) {
  const suffix = isTotal ? ' total' : '';
  return (
    <EqualRow>
      <BudgetTile label={`Minimum${suffix}`} amountUsd={budgets.budgetMinUsd} />
      <BudgetTile
        label={`Recommended${suffix}`}
        amountUsd={budgets.budgetRecommendedUsd}
        isHighlighted
      />
    </EqualRow>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.xs / 2 },
});
