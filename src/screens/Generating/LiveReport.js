import { useDeferredValue } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Button from '../../components/Button.js';
import layout from '../../components/layout.js';
import Notice from '../../components/Notice.js';
import ReportSections from '../../components/report/ReportSections.js';
import Screen from '../../components/Screen.js';
import { REPORT_SECTIONS } from '../../constants/sections.js';
import { SPACING } from '../../constants/theme.js';
import { useSectionHeights } from '../../hooks/useSectionHeights.js';
import { useGenerationStore } from '../../hooks/useStores.js';
import { joinDetails } from '../../utils/format.js';
import { hasSectionContent } from '../../utils/sections.js';
import ProgressHeader from './ProgressHeader.js';

function describeProgress({ partialReport, activeField }) {
  const isActive = section => section.fields.includes(activeField);
  const startedSections = REPORT_SECTIONS.filter(
    section => isActive(section) || hasSectionContent(section, partialReport),
  );
  const sectionCount = startedSections.length;
  if (sectionCount === 0) {
    return { sectionCount, status: 'Looking at your photo' };
  }
  const { title } = startedSections.find(isActive) ?? startedSections.at(-1);
  const count = `${sectionCount} of ${REPORT_SECTIONS.length}`;
  return { sectionCount, status: joinDetails(title, count) };
}

/** onReadingPosition receives the position at the top of the list, or null before the agent scrolls. */
export default function LiveReport({ onReadingPosition }) {
  // A deferred render is split into short tasks, so scrolling and Cancel stay responsive.
  const progress = useDeferredValue(useGenerationStore(job => job.progress));
  const cancelGeneration = useGenerationStore(job => job.cancelGeneration);
  const sectionHeights = useSectionHeights();

  function handleScroll(event) {
    const distance = event.nativeEvent.contentOffset.y - SPACING.lg;
    onReadingPosition(
      distance > 0 ? sectionHeights.getPosition(distance) : null,
    );
  }

  return (
    <Screen
      header={<ProgressHeader {...describeProgress(progress)} />}
      footer={
        <Button title="Cancel" variant="secondary" onPress={cancelGeneration} />
      }
    >
      {progress.isRetry && (
        <View style={[layout.content, styles.retryNotice]}>
          <Notice
            icon="refresh"
            tone="warning"
            heading="Trying again"
            advice="The first attempt came back with parts missing."
          />
        </View>
      )}
      <ScrollView
        testID="live-report"
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={[layout.content, styles.sections]}
      >
        <ReportSections
          report={progress.partialReport}
          activeField={progress.activeField}
          isLive
          onHeight={sectionHeights.setHeight}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  retryNotice: { paddingBottom: 0 },
  sections: { gap: 0 },
});
