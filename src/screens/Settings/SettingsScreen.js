import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import FormScreen from '../../components/FormScreen.js';
import { SPACING } from '../../constants/theme.js';
import ApiKeyCard from './ApiKeyCard.js';
import DataActions from './DataActions.js';
import ModelCard from './ModelCard.js';
import PrivacyCard from './PrivacyCard.js';
import ProfileCard from './ProfileCard.js';
import { useSettingsForm } from './useSettingsForm.js';

export default function SettingsScreen({ navigation, route }) {
  const form = useSettingsForm();
  const screenRef = useRef(null);
  const [modelCardTop, setModelCardTop] = useState(null);
  const shouldShowModels = route.params?.shouldShowModels;

  useEffect(() => {
    if (shouldShowModels && modelCardTop !== null) {
      screenRef.current.scrollTo(modelCardTop - SPACING.lg);
      navigation.setParams({ shouldShowModels: false });
    }
  }, [modelCardTop, navigation, shouldShowModels]);

  async function handleSave() {
    const isKeyAccepted = await form.saveForm();
    if (!isKeyAccepted) {
      screenRef.current.scrollTo(0);
    }
  }

  const footer = (
    <>
      {form.hasChanges && (
        <AppText variant="caption" color="textSecondary" isCentered>
          You have unsaved changes
        </AppText>
      )}
      <Button title="Save" onPress={handleSave} />
    </>
  );

  return (
    <FormScreen
      ref={screenRef}
      title="Settings"
      subtitle="No account. No subscription."
      footer={footer}
    >
      <ApiKeyCard form={form} />
      <ProfileCard form={form} />
      <View
        testID="model-card"
        onLayout={event => setModelCardTop(event.nativeEvent.layout.y)}
      >
        <ModelCard />
      </View>
      <PrivacyCard />
      <DataActions onKeyRemoved={() => form.updateField('apiKey', '')} />
    </FormScreen>
  );
}
