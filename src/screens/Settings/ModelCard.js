import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import layout from '../../components/layout.js';
import Touchable from '../../components/Touchable.js';
import { MODELS } from '../../constants/models.js';
import { RADII, SIZES, SPACING } from '../../constants/theme.js';
import { useSettingsStore, useToastStore } from '../../hooks/useStores.js';
import { useTheme } from '../../hooks/useTheme.js';
import { joinDetails } from '../../utils/format.js';

function ModelOption({ model, isSelected, onPress }) {
  const colors = useTheme();
  const details = joinDetails(model.name, model.costLabel);
  const selectionColors = isSelected
    ? { borderColor: colors.accent, backgroundColor: colors.accentBackground }
    : { borderColor: colors.border };

  return (
    <Touchable
      role="radio"
      label={`${model.label}, ${details}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[layout.row, styles.option, selectionColors]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accent' : 'textSecondary'}
        size={SIZES.iconLarge}
      />
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{model.label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A choice is stored at once, without Save. */
export default function ModelCard() {
  const modelId = useSettingsStore(state => state.modelId);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const showToast = useToastStore(state => state.showToast);

  async function selectModel(model) {
    try {
      await updateSettings({ modelId: model.id });
      showToast(`Now using ${model.name}`);
    } catch {
      showToast('The model couldn’t be changed. Try again.', { isError: true });
    }
  }

  return (
    <Card role="radiogroup">
      <AppText role="heading" variant="section">
        AI model
      </AppText>
      {MODELS.map(model => (
        <ModelOption
          key={model.id}
          model={model}
          isSelected={model.id === modelId}
          onPress={() => selectModel(model)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  option: { padding: SPACING.md, borderWidth: 1, borderRadius: RADII.input },
});
