import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Platform } from 'react-native';

import IconButton from '../../components/IconButton.js';
import TextField from '../../components/TextField.js';
import { useAppStateChange } from '../../hooks/useAppStateChange.js';

export default function ApiKeyField(fieldProps) {
  const [isVisible, setIsVisible] = useState(false);
  const maskKey = useCallback(() => setIsVisible(false), []);

  // The key is masked again when the agent leaves Settings or the app.
  useFocusEffect(useCallback(() => maskKey, [maskKey]));
  useAppStateChange(maskKey);

  // Android keyboards learn from any text field that is not a password field.
  const isVisiblePassword = isVisible && Platform.OS === 'android';

  return (
    <TextField
      label="API key"
      placeholder="sk-ant-…"
      secureTextEntry={!isVisible}
      keyboardType={isVisiblePassword ? 'visible-password' : 'default'}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      textContentType="none"
      importantForAutofill="no"
      enterKeyHint="done"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide key' : 'Show key'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
