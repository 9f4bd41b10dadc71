import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme.js';
import AppText from './AppText.js';

/** The centered picture, heading and text of an empty state, an error or a dialog. */
export default function Message({ picture, heading, text }) {
  return (
    <View style={styles.message}>
      <View style={styles.picture}>{picture}</View>
      <AppText role="heading" variant="heading" isCentered>
        {heading}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  picture: { alignItems: 'center', marginBottom: SPACING.md },
});
