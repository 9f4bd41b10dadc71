import { ScrollView, StyleSheet } from 'react-native';

import { ERROR_MESSAGES } from '../constants/messages.js';
import { SPACING } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import Card from './Card.js';
import IconTile from './IconTile.js';
import layout from './layout.js';
import Message from './Message.js';

/** Fills a screen's body with the message for errorKind. children are its buttons. */
export default function ErrorCard({ errorKind, children }) {
  const { icon, heading, advice } = ERROR_MESSAGES[errorKind];
  useAnnouncement(`${heading} ${advice}`);

  return (
    <ScrollView contentContainerStyle={layout.centeredContent}>
      <Card style={styles.card}>
        <Message
          picture={<IconTile icon={icon} tone="danger" isLarge />}
          heading={heading}
          text={advice}
        />
        {children}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl, marginBottom: SPACING.xxl },
});
