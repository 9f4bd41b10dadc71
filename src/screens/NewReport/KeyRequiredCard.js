import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import IconTile from '../../components/IconTile.js';
import layout from '../../components/layout.js';
import { ROUTES } from '../../constants/routes.js';
import { useSettingsStore } from '../../hooks/useStores.js';

export default function KeyRequiredCard() {
  const navigation = useNavigation();
  const isUnreadable = useSettingsStore(state => state.isApiKeyUnreadable);

  return (
    <Card>
      <View style={layout.topRow}>
        <IconTile icon="key-outline" />
        <View style={layout.fill}>
          <AppText role="heading" variant="bodyStrong">
            An API key is required
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {isUnreadable
              ? 'Your saved key couldn’t be read from this phone’s secure storage. Enter it again.'
              : 'Add your Anthropic key once. You pay only for the reports you run.'}
          </AppText>
        </View>
      </View>
      <Button
        title="Go to Settings"
        variant="secondary"
        onPress={() => navigation.navigate(ROUTES.settings)}
      />
    </Card>
  );
}
