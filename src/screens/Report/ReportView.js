import { useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import layout from '../../components/layout.js';
import PdfDialog from '../../components/PdfDialog.js';
import ReportSections from '../../components/report/ReportSections.js';
import Screen from '../../components/Screen.js';
import { SPACING } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { usePdfStore } from '../../hooks/useStores.js';
import ProfileFooter from './ProfileFooter.js';
import ReportMenu from './ReportMenu.js';
import ReportTitle, { getReportTitle } from './ReportTitle.js';
import ReportTopBar, { TOP_BAR_HEIGHT } from './ReportTopBar.js';
import { useReportScroll } from './useReportScroll.js';

const PHOTO_SHARE_OF_WINDOW = 0.3;

export default function ReportView({
  report,
  initialPosition,
  onBack,
  onDelete,
}) {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const photoHeight = insets.top + windowHeight * PHOTO_SHARE_OF_WINDOW;
  const barHeight = insets.top + TOP_BAR_HEIGHT;
  const scroll = useReportScroll({ initialPosition, barHeight, photoHeight });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isExportingPdf = usePdfStore(pdf => pdf.state !== 'idle');
  useAnnouncement('Report ready');

  const menu = isMenuOpen && (
    <ReportMenu
      report={report}
      top={barHeight}
      onDelete={onDelete}
      onClose={() => setIsMenuOpen(false)}
    />
  );

  return (
    <Screen overlay={isExportingPdf ? <PdfDialog /> : menu}>
      <ReportTopBar
        title={getReportTitle(report)}
        isSolid={scroll.isPhotoHidden}
        isMenuOpen={isMenuOpen}
        onBack={onBack}
        onJumpToDescription={scroll.scrollToDescription}
        onOpenMenu={() => setIsMenuOpen(true)}
      />
      <ScrollView
        testID="saved-report"
        ref={scroll.scrollRef}
        onScroll={scroll.handleScroll}
        scrollEventThrottle={16}
        bounces={false}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      >
        <ReportTitle
          report={report}
          photoHeight={photoHeight}
          onLayout={scroll.handleTitleLayout}
        />
        <View style={[layout.column, styles.sections]}>
          <ReportSections
            report={report}
            onHeight={scroll.handleSectionHeight}
          />
          <ProfileFooter />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SPACING.lg },
});
