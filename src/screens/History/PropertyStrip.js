import { FlatList, StyleSheet } from 'react-native';

import PropertyChip from '../../components/PropertyChip.js';
import { ROUTES } from '../../constants/routes.js';
import { SPACING } from '../../constants/theme.js';
import { useOpenScreen } from '../../hooks/useOriginNavigation.js';
import { formatCount } from '../../utils/format.js';

export default function PropertyStrip({ properties }) {
  const openScreen = useOpenScreen();

  function renderChip({ item: { name, rooms } }) {
    const roomCount = formatCount(rooms.length, 'room');
    return (
      <PropertyChip
        name={name}
        detail={roomCount}
        label={`${name}, ${roomCount}`}
        onPress={() => openScreen(ROUTES.property, { propertyName: name })}
      />
    );
  }

  if (properties.length === 0) {
    return null;
  }
  return (
    <FlatList
      horizontal
      data={properties}
      renderItem={renderChip}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // Cancels the list's padding, so that chips scroll to the screen's edges.
  strip: {
    marginTop: -SPACING.xs,
    marginBottom: SPACING.sm,
    marginHorizontal: -SPACING.lg,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
