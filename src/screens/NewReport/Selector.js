import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import IconTile from '../../components/IconTile.js';
import layout from '../../components/layout.js';
import Touchable from '../../components/Touchable.js';
import { PRESSED_OPACITY, SIZES, SPACING } from '../../constants/theme.js';
import { useFormStore } from '../../hooks/useStores.js';
import OptionPicker, { UNSET_LABEL } from './OptionPicker.js';
import WheelSheet from './WheelSheet.js';

function SelectorRow({ icon, label, valueLabel }) {
  return (
    <View style={[layout.row, styles.row]}>
      <IconTile icon={icon} />
      <View style={layout.fill}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText
          variant={valueLabel ? 'bodyStrong' : 'body'}
          color={valueLabel ? 'textPrimary' : 'textSecondary'}
        >
          {valueLabel ?? UNSET_LABEL}
        </AppText>
      </View>
      <Icon name="chevron-down" color="textSecondary" size={SIZES.iconLarge} />
    </View>
  );
}

function WheelSelector({ pickerProps, valueLabel, children }) {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable
        label={pickerProps.label}
        aria-valuetext={valueLabel ?? 'Not chosen'}
        aria-expanded={isOpen}
        onPress={openSheet}
      >
        {children}
      </Touchable>
      {isOpen && (
        <WheelSheet {...pickerProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

// The native picker lies invisibly over the row, and opens its own dialog.
function DialogSelector({ pickerProps, children }) {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <View
      onTouchStart={() => setIsPressed(true)}
      onTouchEnd={() => setIsPressed(false)}
      onTouchCancel={() => setIsPressed(false)}
    >
      <View aria-hidden style={isPressed && styles.pressed}>
        {children}
      </View>
      <OptionPicker {...pickerProps} style={styles.invisiblePicker} />
    </View>
  );
}

export default function Selector({ field, label, icon, optionLabels }) {
  const value = useFormStore(state => state[field]);
  const updateFields = useFormStore(state => state.updateFields);
  const onChange = newValue => updateFields({ [field]: newValue });
  const valueLabel = optionLabels[value];
  const PlatformSelector =
    Platform.OS === 'ios' ? WheelSelector : DialogSelector;

  return (
    <PlatformSelector
      pickerProps={{ label, optionLabels, value, onChange }}
      valueLabel={valueLabel}
    >
      <SelectorRow icon={icon} label={label} valueLabel={valueLabel} />
    </PlatformSelector>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.formRow,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  pressed: { opacity: PRESSED_OPACITY },
  // TalkBack skips a view whose opacity is exactly 0.
  invisiblePicker: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    height: '100%',
    opacity: 0.004,
  },
});
