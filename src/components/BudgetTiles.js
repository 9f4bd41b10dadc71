import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { formatUsd } from '../utils/format.js';
import AppText from './AppText.js';
import Card from './Card.js';
import EqualRow from './EqualRow.js';

function BudgetTile({ label, amountUsd, isHighlighted = false }) {
  const isCompact = useIsCompact();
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
        variant={isCompact ? 'heading' : 'title'}
        color={isHighlighted ? 'accent' : 'textPrimary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amountUsd === undefined ? '…' : formatUsd(amountUsd)}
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
