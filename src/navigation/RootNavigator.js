import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import ConfirmDialog from '../components/ConfirmDialog.js';
import RecoveryScreen from '../components/RecoveryScreen.js';
import { useSettingsStore } from '../hooks/useStores.js';
import { useTheme } from '../hooks/useTheme.js';
import TabNavigator from './TabNavigator.js';

export default function RootNavigator() {
  const colors = useTheme();
  const status = useSettingsStore(state => state.status);
  const errorKind = useSettingsStore(state => state.errorKind);
  const loadSettings = useSettingsStore(state => state.loadSettings);

  // The bare background continues the launch screen until the key is known.
  if (status === 'loading') {
    return null;
  }
  if (status === 'failed') {
    return <RecoveryScreen errorKind={errorKind} onRetry={loadSettings} />;
  }

  const theme = {
    ...DefaultTheme,
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.surface,
    },
  };
  return (
    <NavigationContainer theme={theme}>
      <TabNavigator />
      <ConfirmDialog />
    </NavigationContainer>
  );
}
