import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme.js';
import layout from './layout.js';

// By default FlashList keeps the visible row in place, which would leave a
// newly saved report above the viewport.
const POSITION_MAINTENANCE = { disabled: true };

const getSummaryId = summary => summary.id;

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualized list of report summaries. */
export default function ReportList({ summaries, header, ...listProps }) {
  return (
    <View style={[layout.fill, layout.column]}>
      <FlashList
        data={summaries}
        keyExtractor={getSummaryId}
        ListHeaderComponent={header}
        ItemSeparatorComponent={RowSeparator}
        maintainVisibleContentPosition={POSITION_MAINTENANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  separator: { height: SPACING.md },
});
