import ReportRow from '../../components/ReportRow.js';
import {
  LISTING_TYPE_LABELS,
  ROOM_TYPE_LABELS,
} from '../../constants/options.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { formatDate, joinDetails } from '../../utils/format.js';

export default function HistoryRow({ summary }) {
  const isCompact = useIsCompact();

  if (summary.isDamaged) {
    return (
      <ReportRow
        summary={summary}
        title="Damaged report"
        details={['It can’t be opened.']}
      />
    );
  }

  const parts = [
    LISTING_TYPE_LABELS[summary.listingType],
    summary.propertyName,
  ];
  const lines = isCompact ? parts.filter(Boolean) : [joinDetails(...parts)];
  return (
    <ReportRow
      summary={summary}
      title={ROOM_TYPE_LABELS[summary.roomType]}
      details={[...lines, formatDate(summary.createdAt)]}
    />
  );
}
