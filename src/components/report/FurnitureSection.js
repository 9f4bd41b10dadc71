import { Fragment, memo } from 'react';
import { View } from 'react-native';

import { LEVEL_TONES } from '../../constants/theme.js';
import { formatUsd } from '../../utils/format.js';
import { groupByPriority } from '../../utils/furniture.js';
import AppText from '../AppText.js';
import Divider from '../Divider.js';
import layout from '../layout.js';
import Pill from '../Pill.js';
import SectionCard from './SectionCard.js';

// Memoized, so that each arriving item renders alone.
const FurnitureItem = memo(function FurnitureItem({
  name,
  spec,
  purpose,
  estimatedCostUsd,
}) {
  return (
    <View accessible style={layout.tightStack}>
      <View style={layout.topRow}>
        <AppText variant="bodyStrong" style={layout.fill}>
          {name}
        </AppText>
        {Number.isFinite(estimatedCostUsd) && (
          <AppText variant="bodyStrong">{formatUsd(estimatedCostUsd)}</AppText>
        )}
      </View>
      {spec !== '' && <AppText variant="caption">{spec}</AppText>}
      {purpose !== '' && (
        <AppText variant="caption" color="textSecondary">
          {purpose}
        </AppText>
      )}
    </View>
  );
});

function PriorityGroup({ priority, items }) {
  return (
    <>
      <View style={layout.row}>
        <Pill text={`${priority} priority`} tone={LEVEL_TONES[priority]} />
      </View>
      {items.map((item, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <FurnitureItem {...item} />
        </Fragment>
      ))}
    </>
  );
}

export default function FurnitureSection({ values, isWriting }) {
  return (
    <SectionCard isWriting={isWriting}>
      {groupByPriority(values.furniture).map((group, index) => (
        <Fragment key={group.priority}>
          {index > 0 && <Divider />}
          <PriorityGroup {...group} />
        </Fragment>
      ))}
    </SectionCard>
  );
}
