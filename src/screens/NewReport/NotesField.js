import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import AppTextInput from '../../components/AppTextInput.js';
import Card from '../../components/Card.js';
import layout from '../../components/layout.js';
import { MAX_NOTES_LENGTH } from '../../constants/limits.js';
import { SPACING, TYPOGRAPHY } from '../../constants/theme.js';
import { useFormStore } from '../../hooks/useStores.js';

const { lineHeight } = TYPOGRAPHY.body;

export default function NotesField() {
  const notes = useFormStore(state => state.notes);
  const updateFields = useFormStore(state => state.updateFields);
  const isAtLimit = notes.length >= MAX_NOTES_LENGTH;

  return (
    <Card style={styles.card}>
      <View style={[layout.wrappingRow, layout.spread]}>
        <AppText variant="caption" color="textSecondary">
          Notes (optional)
        </AppText>
        <AppText
          variant={isAtLimit ? 'captionStrong' : 'caption'}
          color={isAtLimit ? 'warning' : 'textSecondary'}
        >
          {`${notes.length} / ${MAX_NOTES_LENGTH}`}
        </AppText>
      </View>
      <AppTextInput
        label="Notes"
        value={notes}
        onChangeText={text => updateFields({ notes: text })}
        placeholder="Vacant or lived in, the deadline, the budget, and anything the photo can’t show."
        maxLength={MAX_NOTES_LENGTH}
        multiline
        style={styles.input}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  // Longer notes scroll inside the field, which then always fits above the keyboard.
  input: {
    lineHeight,
    minHeight: lineHeight * 3,
    maxHeight: lineHeight * 6,
    textAlignVertical: 'top',
  },
});
