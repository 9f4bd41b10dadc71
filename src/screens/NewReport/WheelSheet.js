import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import FullScreenModal from '../../components/FullScreenModal.js';
import layout from '../../components/layout.js';
import Overlay from '../../components/Overlay.js';
import { FONTS, RADII, SPACING, TYPOGRAPHY } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import OptionPicker from './OptionPicker.js';

/** The iOS wheel in a bottom sheet. A choice applies as the wheel stops. */
export default function WheelSheet({ onClose, ...pickerProps }) {
  const color = useTheme().textPrimary;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;

  return (
    <FullScreenModal onDismiss={onClose}>
      <Overlay onDismiss={onClose} style={styles.overlay}>
        <Card style={[layout.column, styles.sheet, { paddingBottom }]}>
          <View style={layout.row}>
            <AppText role="heading" variant="section" style={layout.fill}>
              {pickerProps.label}
            </AppText>
            <Button
              title="Done"
              variant="secondary"
              isSmall
              onPress={onClose}
            />
          </View>
          <OptionPicker {...pickerProps} itemStyle={[styles.item, { color }]} />
        </Card>
      </Overlay>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  item: { fontFamily: FONTS.medium, fontSize: TYPOGRAPHY.heading.fontSize },
});
