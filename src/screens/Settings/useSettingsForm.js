import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useSettingsStore, useToastStore } from '../../hooks/useStores.js';
import { findApiKeyProblem, normalizeApiKey } from '../../utils/apiKey.js';
import { collapseWhitespace } from '../../utils/text.js';

/** Holds the typed key and profile until Save. */
export function useSettingsForm() {
  const settings = useSettingsStore();
  const showToast = useToastStore(state => state.showToast);
  const savedValues = {
    apiKey: settings.apiKey ?? '',
    agentName: settings.agentName,
    agency: settings.agency,
  };
  const [fields, setFields] = useState(savedValues);
  const [apiKeyProblem, setApiKeyProblem] = useState(null);

  const typedKey = normalizeApiKey(fields.apiKey);
  const values = {
    // An emptied field keeps the saved key: only Remove Key deletes it.
    apiKey: typedKey || savedValues.apiKey,
    agentName: collapseWhitespace(fields.agentName),
    agency: collapseWhitespace(fields.agency),
  };

  function updateField(name, text) {
    setFields(previousFields => ({ ...previousFields, [name]: text }));
    if (name === 'apiKey') {
      setApiKeyProblem(null);
    }
  }

  /** Shows what is wrong with the typed key, and returns whether it is valid. */
  function validateTypedKey() {
    const problem = findApiKeyProblem(typedKey);
    setApiKeyProblem(problem);
    return problem === null;
  }

  /** Resolves to false, having stored nothing, when the typed key is invalid. */
  async function saveForm() {
    if (typedKey !== '' && !validateTypedKey()) {
      return false;
    }
    Keyboard.dismiss();
    const { apiKey, ...profile } = values;
    try {
      if (apiKey !== savedValues.apiKey) {
        await settings.saveApiKey(apiKey);
      }
      await settings.updateSettings(profile);
      setFields(values);
      setApiKeyProblem(null);
      showToast('Settings saved');
    } catch {
      showToast('Settings couldn’t be saved. Try again.', { isError: true });
    }
    return true;
  }

  return {
    fields,
    typedKey,
    apiKeyProblem,
    hasChanges: Object.keys(values).some(
      name => values[name] !== savedValues[name],
    ),
    updateField,
    validateTypedKey,
    saveForm,
  };
}
