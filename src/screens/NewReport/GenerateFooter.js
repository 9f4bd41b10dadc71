import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import { ROUTES } from '../../constants/routes.js';
import {
  useFormStore,
  useGenerationStore,
  useSettingsStore,
} from '../../hooks/useStores.js';
import { hasUnsavedReport } from '../../stores/generationStore.js';
import { joinList } from '../../utils/format.js';
import { SELECTORS } from './selectors.js';

/** Returns what still prevents Generate, or null when nothing does. */
function describeMissingInput(form, hasApiKey) {
  if (!hasApiKey) {
    return 'Add your API key to start';
  }
  if (form.isPreparingPhoto) {
    return 'Waiting for your photo';
  }
  const missingNames = [
    ...(form.photo === null ? ['photo'] : []),
    ...SELECTORS.filter(({ field }) => form[field] === null).map(({ label }) =>
      label.toLowerCase(),
    ),
  ];
  return missingNames.length > 0 ? `Choose a ${joinList(missingNames)}` : null;
}

export default function GenerateFooter() {
  const navigation = useNavigation();
  const form = useFormStore();
  const hasApiKey = useSettingsStore(state => state.apiKey !== null);
  const generateReport = useGenerationStore(state => state.generateReport);
  const isOnlySaving = useGenerationStore(job => hasUnsavedReport(job, form));
  const missingInput = describeMissingInput(form, hasApiKey);
  const effect = isOnlySaving
    ? 'Saves the report you already paid for'
    : 'Sends this photo and your notes to Anthropic';

  function handleGenerate() {
    Keyboard.dismiss();
    generateReport();
    navigation.navigate(ROUTES.generating);
  }

  return (
    <>
      <Button
        title="Generate"
        icon="creation-outline"
        isDisabled={missingInput !== null}
        onPress={handleGenerate}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {missingInput ?? effect}
      </AppText>
    </>
  );
}
