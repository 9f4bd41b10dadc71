import { useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Icon from '../../components/Icon.js';
import layout from '../../components/layout.js';
import NumberedList from '../../components/NumberedList.js';
import Touchable from '../../components/Touchable.js';
import { CONSOLE_LINKS } from '../../constants/links.js';
import { SPACING } from '../../constants/theme.js';
import { useSettingsStore } from '../../hooks/useStores.js';
import { useSystemActions } from '../../hooks/useSystemActions.js';

const TITLE = 'How to get a key';
const STEPS = [
  'Sign in to the Anthropic Console, or create an account.',
  'Add credit under Billing. API credit is separate from a Claude subscription.',
  'Create a key for one workspace under API keys, and paste it above.',
];

/** Expanded until a key is saved, unless the agent has toggled it. */
export default function KeyInstructions() {
  const hasApiKey = useSettingsStore(state => state.apiKey !== null);
  const [chosenExpansion, setChosenExpansion] = useState(null);
  const isExpanded = chosenExpansion ?? !hasApiKey;
  const { openUrl } = useSystemActions();

  return (
    <>
      <Touchable
        label={TITLE}
        aria-expanded={isExpanded}
        onPress={() => setChosenExpansion(!isExpanded)}
        style={[layout.row, styles.toggle]}
      >
        <AppText variant="bodyStrong" color="accent" style={layout.fill}>
          {TITLE}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && (
        <>
          <NumberedList items={STEPS} />
          <Button
            title="Open the Anthropic Console"
            icon="open-in-new"
            variant="secondary"
            isSmall
            onPress={() => openUrl(CONSOLE_LINKS.keys)}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { marginVertical: -SPACING.sm },
});
