import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import AppTextInput from '../../components/AppTextInput.js';
import IconButton from '../../components/IconButton.js';
import IconTile from '../../components/IconTile.js';
import layout from '../../components/layout.js';
import PropertyChip from '../../components/PropertyChip.js';
import { MAX_PROPERTY_NAME_LENGTH } from '../../constants/limits.js';
import { FONTS, SPACING, TYPOGRAPHY } from '../../constants/theme.js';
import { useFormStore, useReportsStore } from '../../hooks/useStores.js';
import { suggestPropertyNames } from '../../utils/properties.js';

export default function PropertyField() {
  const propertyName = useFormStore(state => state.propertyName);
  const updateFields = useFormStore(state => state.updateFields);
  const properties = useReportsStore(state => state.properties);
  const suggestedNames = suggestPropertyNames(properties, propertyName);
  const setName = name => updateFields({ propertyName: name });

  return (
    <View style={styles.field}>
      <View style={layout.row}>
        <IconTile icon="home-outline" />
        <View style={layout.fill}>
          <AppText variant="caption" color="textSecondary">
            Property (optional)
          </AppText>
          <AppTextInput
            label="Property"
            value={propertyName}
            onChangeText={setName}
            placeholder="Address or name"
            maxLength={MAX_PROPERTY_NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
            style={[styles.input, propertyName !== '' && styles.filledInput]}
          />
        </View>
        {propertyName !== '' && (
          <IconButton
            icon="close"
            label="Clear name"
            onPress={() => setName('')}
          />
        )}
      </View>
      {suggestedNames.length > 0 && (
        <View style={[layout.wrappingRow, styles.suggestions]}>
          {suggestedNames.map(name => (
            <PropertyChip
              key={name}
              name={name}
              label={`Use ${name}`}
              onPress={() => setName(name)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  // The input extends over its label, so that a tap on either focuses it.
  input: {
    marginTop: -TYPOGRAPHY.caption.lineHeight,
    paddingTop: TYPOGRAPHY.caption.lineHeight,
  },
  filledInput: { fontFamily: FONTS.semiBold },
  suggestions: { rowGap: 0, marginTop: SPACING.xs },
});
