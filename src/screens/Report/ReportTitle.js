import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Gradient from '../../components/Gradient.js';
import layout from '../../components/layout.js';
import Photo from '../../components/Photo.js';
import Pill from '../../components/Pill.js';
import {
  LISTING_TYPE_LABELS,
  PRICE_RANGE_LABELS,
  ROOM_TYPE_LABELS,
} from '../../constants/options.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import { formatDate, joinDetails } from '../../utils/format.js';

const DEFAULT_TITLE = 'Staging report';
const LONG_TITLE_LENGTH = 36;

export function getReportTitle(report) {
  return report.propertyName || DEFAULT_TITLE;
}

/** The photo, and the curved sheet over its lower edge with the title and chips. */
export default function ReportTitle({ report, photoHeight, onLayout }) {
  const backgroundColor = useTheme().background;
  const title = getReportTitle(report);
  const roomLabel = ROOM_TYPE_LABELS[report.roomType];

  return (
    <View testID="report-title" onLayout={onLayout}>
      <Photo
        uri={report.photoUri}
        label={`${roomLabel} photo`}
        style={{ height: photoHeight }}
      />
      <View style={[styles.shade, { height: photoHeight / 2 }]}>
        <Gradient variant="shade" />
      </View>
      <View style={[styles.sheet, { backgroundColor }]}>
        <View style={layout.content}>
          <View>
            <AppText
              role="heading"
              variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
            >
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {joinDetails(
                report.propertyName && DEFAULT_TITLE,
                formatDate(report.createdAt),
              )}
            </AppText>
          </View>
          <View style={layout.wrappingRow}>
            <Pill text={roomLabel} />
            <Pill text={LISTING_TYPE_LABELS[report.listingType]} />
            <Pill text={PRICE_RANGE_LABELS[report.priceBracket]} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', top: 0, left: 0, right: 0 },
  sheet: {
    marginTop: -RADII.sheet,
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
