import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import ConfirmDialog from '../components/ConfirmDialog.js';
import RecoveryScreen from '../components/RecoveryScreen.js';
import ToastTimer from '../components/ToastTimer.js';
import { useAppStateChange } from '../hooks/useAppStateChange.js';
import { useSettingsStore } from '../hooks/useStores.js';
import { useTheme } from '../hooks/useTheme.js';
import TabNavigator from './TabNavigator.js';

export default function RootNavigator() {
  const colors = useTheme();
  const status = useSettingsStore(state => state.status);
  const errorKind = useSettingsStore(state => state.errorKind);
  const loadSettings = useSettingsStore(state => state.loadSettings);
  const retryUnreadableApiKey = useSettingsStore(
    state => state.retryUnreadableApiKey,
  );

  // iOS can start the app while the phone is locked, when the keychain is unreadable.
  useAppStateChange(
    appState => appState === 'active' && retryUnreadableApiKey(),
  );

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
      <ToastTimer />
    </NavigationContainer>
  );
}
