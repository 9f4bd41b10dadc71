import { View } from 'react-native';

import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import IconTile from '../../components/IconTile.js';
import layout from '../../components/layout.js';

const PRIVACY_FACTS = [
  {
    icon: 'cellphone-lock',
    text: 'Reports and photos stay on this phone. They aren’t in cloud backups and won’t move to a new phone, so save a PDF of any you need to keep.',
  },
  {
    icon: 'send-lock-outline',
    text: 'Generate sends the photo, your choices and your notes to Anthropic. Property names and your own details are never sent.',
  },
];

export default function PrivacyCard() {
  return (
    <Card>
      <AppText role="heading" variant="section">
        Your data
      </AppText>
      {PRIVACY_FACTS.map(({ icon, text }) => (
        <View key={icon} style={layout.topRow}>
          <IconTile icon={icon} />
          <AppText variant="caption" color="textSecondary" style={layout.fill}>
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
