import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES, SPACING } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import Card from './Card.js';
import IconTile from './IconTile.js';
import layout from './layout.js';
import Message from './Message.js';
import Overlay from './Overlay.js';

/** children are the dialog's buttons. */
export default function Dialog({
  icon,
  tone,
  title,
  message,
  onDismiss,
  children,
}) {
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom, SPACING.lg);
  useAnnouncement(`${title} ${message}`);

  return (
    <Overlay
      onDismiss={onDismiss}
      style={[layout.center, styles.overlay, { paddingVertical }]}
    >
      <Card isList isFloating style={styles.card}>
        <ScrollView contentContainerStyle={styles.content}>
          <Message
            picture={<IconTile icon={icon} tone={tone} isLarge />}
            heading={title}
            text={message}
          />
          {children}
        </ScrollView>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: SPACING.xl },
  card: {
    width: '100%',
    maxWidth: SIZES.dialogWidth,
    flexShrink: 1,
    borderRadius: RADII.header,
  },
  content: { padding: SPACING.xl, gap: SPACING.lg },
});
