import { StyleSheet, View } from 'react-native';

import { MAX_ROI_SCORE } from '../constants/limits.js';
import { ROUTES } from '../constants/routes.js';
import { LEVEL_TONES, RADII, SIZES, SPACING } from '../constants/theme.js';
import { useDeleteReport } from '../hooks/useDeleteReport.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { useOpenScreen } from '../hooks/useOriginNavigation.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Card from './Card.js';
import IconTile from './IconTile.js';
import layout from './layout.js';
import Photo from './Photo.js';
import SwipeToDelete from './SwipeToDelete.js';
import Touchable from './Touchable.js';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete report' }];

function ScoreBadge({ roiScore, potential }) {
  const tone = LEVEL_TONES[potential];
  const backgroundColor = useTheme()[`${tone}Background`];
  return (
    <View style={[layout.center, styles.badge, { backgroundColor }]}>
      <AppText variant="section" color={tone}>
        {roiScore}
      </AppText>
      <AppText variant="label" color={tone}>
        ROI
      </AppText>
    </View>
  );
}

/** Opens the report on a tap. A swipe, a long press or the screen reader's action deletes it. */
export default function ReportRow({ summary, title, details }) {
  const openScreen = useOpenScreen();
  const confirmAndDelete = useDeleteReport();
  const isCompact = useIsCompact();
  const handleDelete = () => confirmAndDelete(summary);
  const scoreLabel = summary.isDamaged
    ? []
    : [`ROI score ${summary.roiScore} out of ${MAX_ROI_SCORE}`];

  return (
    <SwipeToDelete itemId={summary.id} onDelete={handleDelete}>
      {isSwiping => (
        <Card isList>
          <Touchable
            label={[title, ...details, ...scoreLabel].join(', ')}
            disabled={isSwiping}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleDelete}
            onLongPress={handleDelete}
            onPress={() => openScreen(ROUTES.report, { reportId: summary.id })}
            style={[layout.row, styles.row]}
          >
            <Photo
              uri={summary.photoUri}
              style={[styles.thumbnail, isCompact && styles.compactThumbnail]}
            />
            <View style={layout.fill}>
              <AppText variant="bodyStrong">{title}</AppText>
              {details.map((detail, index) => (
                <AppText
                  key={index}
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={2}
                >
                  {detail}
                </AppText>
              ))}
            </View>
            {summary.isDamaged ? (
              <IconTile icon="file-alert-outline" tone="danger" />
            ) : (
              <ScoreBadge
                roiScore={summary.roiScore}
                potential={summary.potential}
              />
            )}
          </Touchable>
        </Card>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.sm, paddingRight: SPACING.md },
  thumbnail: {
    width: SIZES.thumbnailWidth,
    height: SIZES.thumbnailHeight,
    borderRadius: RADII.tile,
  },
  compactThumbnail: { width: SIZES.compactThumbnail },
  badge: {
    minWidth: SIZES.touchTarget,
    padding: SPACING.xs,
    borderRadius: RADII.input,
  },
});
