import { View } from 'react-native';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import layout from '../../components/layout.js';
import Notice from '../../components/Notice.js';
import Pill from '../../components/Pill.js';
import { ERROR_MESSAGES } from '../../constants/messages.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useSystemActions } from '../../hooks/useSystemActions.js';
import ApiKeyField from './ApiKeyField.js';
import KeyInstructions from './KeyInstructions.js';
import { useKeyTest } from './useKeyTest.js';

const KEY_WORKS = 'Key works';

function KeyTestFailure({ errorKind }) {
  const { openUrl } = useSystemActions();
  const { icon, heading, advice, fix } = ERROR_MESSAGES[errorKind];
  return (
    <Notice icon={icon} heading={heading} advice={advice}>
      {fix?.url && (
        <Button
          title={fix.label}
          icon="open-in-new"
          variant="surface"
          isSmall
          onPress={() => openUrl(fix.url)}
        />
      )}
    </Notice>
  );
}

export default function ApiKeyCard({ form }) {
  const keyTest = useKeyTest(form.typedKey);
  const hasPassed = keyTest.state === 'passed';
  useAnnouncement(hasPassed ? KEY_WORKS : null);

  function handleTest() {
    if (form.validateTypedKey()) {
      keyTest.runKeyTest();
    }
  }

  return (
    <Card>
      <View style={[layout.wrappingRow, layout.spread]}>
        <AppText role="heading" variant="section">
          API key
        </AppText>
        {hasPassed && <Pill text={KEY_WORKS} icon="check" tone="success" />}
      </View>
      <ApiKeyField
        value={form.fields.apiKey}
        onChangeText={text => form.updateField('apiKey', text)}
        hasError={form.apiKeyProblem !== null}
      />
      {form.apiKeyProblem && (
        <Notice heading="Check your key" advice={form.apiKeyProblem} />
      )}
      {keyTest.state === 'failed' && (
        <KeyTestFailure errorKind={keyTest.errorKind} />
      )}
      <AppText variant="caption" color="textSecondary">
        Anthropic bills you directly for usage.
      </AppText>
      <Button
        title="Test Key"
        variant="secondary"
        isBusy={keyTest.state === 'testing'}
        onPress={handleTest}
      />
      <KeyInstructions />
    </Card>
  );
}
