import { memo, useEffect, useMemo } from 'react';

import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import ReportList from '../../components/ReportList.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useReportsStore } from '../../hooks/useStores.js';
import { formatCount } from '../../utils/format.js';
import { createSummarySearch } from '../../utils/search.js';
import HistoryRow from './HistoryRow.js';
import PropertyStrip from './PropertyStrip.js';

const renderRow = ({ item }) => <HistoryRow summary={item} />;

function selectPropertiesOf(matches, properties) {
  const matchSet = new Set(matches);
  return properties.filter(({ reports }) =>
    reports.some(summary => matchSet.has(summary)),
  );
}

function HistoryList({ query, listRef, onClearQuery }) {
  const summaries = useReportsStore(state => state.summaries);
  const properties = useReportsStore(state => state.properties);
  const searchSummaries = useMemo(
    () => createSummarySearch(summaries),
    [summaries],
  );
  const matches = searchSummaries(query);
  useAnnouncement(query && `${formatCount(matches.length, 'report')} found`);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [listRef, query]);

  if (matches.length === 0) {
    return (
      <EmptyState
        icon="home-search-outline"
        heading="No matching reports"
        text="Try a property name, a room or a listing type."
      >
        <Button
          title="Clear search"
          variant="secondary"
          onPress={onClearQuery}
        />
      </EmptyState>
    );
  }

  const shownProperties =
    matches === summaries
      ? properties
      : selectPropertiesOf(matches, properties);
  return (
    <ReportList
      ref={listRef}
      summaries={matches}
      renderItem={renderRow}
      header={<PropertyStrip properties={shownProperties} />}
    />
  );
}

export default memo(HistoryList);
