export function sumBudgets(rooms) {
  const sumField = field => rooms.reduce((sum, room) => sum + room[field], 0);
  return {
    budgetMinUsd: sumField('budgetMinUsd'),
    budgetRecommendedUsd: sumField('budgetRecommendedUsd'),
  };
}
