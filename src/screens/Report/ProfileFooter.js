import { View } from 'react-native';

import AppText from '../../components/AppText.js';
import { useSettingsStore } from '../../hooks/useStores.js';

export default function ProfileFooter() {
  const agentName = useSettingsStore(state => state.agentName);
  const agency = useSettingsStore(state => state.agency);
  const [firstLine, secondLine] = [agentName, agency].filter(Boolean);

  if (!firstLine) {
    return null;
  }
  return (
    <View accessible>
      <AppText variant="caption" color="textSecondary" isCentered>
        Prepared by
      </AppText>
      <AppText variant="bodyStrong" isCentered>
        {firstLine}
      </AppText>
      {secondLine && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {secondLine}
        </AppText>
      )}
    </View>
  );
}
