import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import BudgetTiles from '../../components/BudgetTiles.js';
import ReportList from '../../components/ReportList.js';
import ReportRow from '../../components/ReportRow.js';
import SectionHeading from '../../components/SectionHeading.js';
import { ROOM_TYPE_LABELS } from '../../constants/options.js';
import { SPACING } from '../../constants/theme.js';
import { sumBudgets } from '../../utils/budget.js';
import { formatBudgetRange } from '../../utils/format.js';

function renderRow({ item: summary, index }) {
  return (
    <ReportRow
      summary={summary}
      title={`${index + 1}. ${ROOM_TYPE_LABELS[summary.roomType]}`}
      details={[formatBudgetRange(summary), `${summary.potential} Impact`]}
    />
  );
}

/** supersededCount is the number of reports that "Run again" has replaced. */
export default function RoomList({ rankedRooms, supersededCount }) {
  const header = (
    <View style={styles.header}>
      <BudgetTiles budgets={sumBudgets(rankedRooms)} isTotal />
      {supersededCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          A room that you ran again counts once, with its newest report.
        </AppText>
      )}
      <SectionHeading icon="format-list-numbered" title="Stage in this order" />
    </View>
  );
  return (
    <ReportList
      summaries={rankedRooms}
      renderItem={renderRow}
      header={header}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, marginBottom: SPACING.md },
});
