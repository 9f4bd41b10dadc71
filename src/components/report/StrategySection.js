import { View } from 'react-native';

import AppText from '../AppText.js';
import Icon from '../Icon.js';
import layout from '../layout.js';
import SectionCard from './SectionCard.js';

export default function StrategySection({ values, isWriting }) {
  const { strategy, preparationTasks = [] } = values;
  return (
    <SectionCard isWriting={isWriting}>
      <AppText selectable>{strategy}</AppText>
      {preparationTasks.length > 0 && (
        <AppText variant="captionStrong" color="textSecondary">
          Do first, at no cost
        </AppText>
      )}
      {preparationTasks.map((task, index) => (
        <View key={index} style={layout.topRow}>
          <Icon name="broom" color="success" />
          <AppText style={layout.fill}>{task}</AppText>
        </View>
      ))}
    </SectionCard>
  );
}
