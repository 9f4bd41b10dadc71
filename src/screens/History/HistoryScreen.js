import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useRef, useState } from 'react';

import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import ErrorCard from '../../components/ErrorCard.js';
import IconButton from '../../components/IconButton.js';
import LoadingState from '../../components/LoadingState.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import TextField from '../../components/TextField.js';
import TryAgainButton from '../../components/TryAgainButton.js';
import { ROUTES } from '../../constants/routes.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { useGenerationStore, useReportsStore } from '../../hooks/useStores.js';
import { formatCount, joinDetails } from '../../utils/format.js';
import HistoryList from './HistoryList.js';

function describeCounts({ summaries, properties }) {
  return joinDetails(
    formatCount(summaries.length, 'report'),
    properties.length > 0 &&
      formatCount(properties.length, 'property', 'properties'),
  );
}

export default function HistoryScreen({ navigation }) {
  const reports = useReportsStore();
  const savedReportId = useGenerationStore(job => job.savedReport?.id);
  const shownReportIdRef = useRef(savedReportId);
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  // The list renders at a lower priority, so that it never blocks a keystroke.
  const deferredQuery = useDeferredValue(query);
  const isKeyboardVisible = useIsKeyboardVisible();
  const clearQuery = useCallback(() => setQuery(''), []);
  const hasReports = reports.status === 'ready' && reports.summaries.length > 0;

  // A search or a scroll position from before must not hide a new report.
  useFocusEffect(
    useCallback(() => {
      if (shownReportIdRef.current !== savedReportId) {
        shownReportIdRef.current = savedReportId;
        clearQuery();
        listRef.current?.scrollToTop();
      }
    }, [clearQuery, savedReportId]),
  );

  const clearButton = query !== '' && (
    <IconButton icon="close" label="Clear text" onPress={clearQuery} />
  );
  const header = (
    <ScreenHeader
      title="History"
      isCollapsed={isKeyboardVisible && hasReports}
      subtitle={
        hasReports ? describeCounts(reports) : 'Saved on this phone only.'
      }
    >
      {hasReports && (
        <TextField
          label="Search reports"
          placeholder="Search by property or room"
          icon="magnify"
          background="surface"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={clearButton}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen hasTabBar header={header}>
      {reports.status === 'loading' && <LoadingState label="Loading reports" />}
      {reports.status === 'failed' && (
        <ErrorCard errorKind={reports.errorKind}>
          <TryAgainButton onPress={reports.loadSummaries} />
        </ErrorCard>
      )}
      {reports.status === 'ready' && !hasReports && (
        <EmptyState
          icon="sofa-outline"
          heading="No reports yet"
          text="Choose a room photo and your first staging plan will be saved here."
        >
          <Button
            title="New report"
            icon="plus"
            onPress={() => navigation.navigate(ROUTES.newReport)}
          />
        </EmptyState>
      )}
      {hasReports && (
        <HistoryList
          listRef={listRef}
          query={deferredQuery}
          onClearQuery={clearQuery}
        />
      )}
    </Screen>
  );
}
