import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { MAX_ROI_SCORE } from '../../constants/limits.js';
import { LEVEL_TONES, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import layout from '../layout.js';
import Pill from '../Pill.js';

const POTENTIAL_ICONS = {
  High: 'trending-up',
  Medium: 'trending-neutral',
  Low: 'trending-down',
};

const BAR_HEIGHT = SPACING.sm;
const SEGMENT_GAP_PERCENT = 1.2;
const SEGMENT_STEP_PERCENT = (100 + SEGMENT_GAP_PERCENT) / MAX_ROI_SCORE;

function ScoreBar({ roiScore }) {
  const colors = useTheme();
  return (
    <Svg width="100%" height={BAR_HEIGHT}>
      {Array.from({ length: MAX_ROI_SCORE }, (_, index) => (
        <Rect
          key={index}
          x={`${index * SEGMENT_STEP_PERCENT}%`}
          width={`${SEGMENT_STEP_PERCENT - SEGMENT_GAP_PERCENT}%`}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={index < roiScore ? colors.scoreBar : colors.neutralBackground}
        />
      ))}
    </Svg>
  );
}

export default function ScoreSection({ values: { roiScore, potential } }) {
  return (
    <Card>
      <View>
        <AppText variant="caption" color="textSecondary">
          Staging ROI score
        </AppText>
        <View style={[layout.wrappingRow, layout.spread]}>
          <AppText
            variant="score"
            aria-label={`${roiScore} out of ${MAX_ROI_SCORE}`}
          >
            {roiScore}
            <AppText variant="section" color="textSecondary">
              {` / ${MAX_ROI_SCORE}`}
            </AppText>
          </AppText>
          {potential && (
            <Pill
              text={`${potential} Impact`}
              icon={POTENTIAL_ICONS[potential]}
              tone={LEVEL_TONES[potential]}
            />
          )}
        </View>
      </View>
      <ScoreBar roiScore={roiScore} />
      <AppText variant="caption" color="textSecondary">
        An estimate of how much staging can help this room, not a promised
        return.
      </AppText>
    </Card>
  );
}
