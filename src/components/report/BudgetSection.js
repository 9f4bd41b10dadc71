import AppText from '../AppText.js';
import BudgetTiles from '../BudgetTiles.js';

export default function BudgetSection({ values }) {
  return (
    <>
      <BudgetTiles budgets={values} />
      <AppText variant="caption" color="textSecondary">
        {values.budgetBasis || 'Estimates for this room only.'}
      </AppText>
    </>
  );
}
