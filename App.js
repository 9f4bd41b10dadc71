import { useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './src/components/ErrorBoundary.js';
import layout from './src/components/layout.js';
import { DARK_COLORS, LIGHT_COLORS } from './src/constants/theme.js';
import { ServicesContext } from './src/hooks/useServices.js';
import { StoresContext } from './src/hooks/useStores.js';
import { ThemeContext } from './src/hooks/useTheme.js';
import RootNavigator from './src/navigation/RootNavigator.js';
import { createStores } from './src/stores/createStores.js';

export default function App({ services }) {
  const [stores] = useState(() => createStores(services));
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;

  useEffect(() => {
    stores.form.getState().deleteLeftoverFiles();
    stores.settings.getState().loadSettings();
  }, [stores]);

  return (
    <GestureHandlerRootView
      style={[layout.fill, { backgroundColor: colors.background }]}
    >
      {/* The top of every screen is the gradient or a shaded photo. */}
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ThemeContext value={colors}>
          <ServicesContext value={services}>
            <StoresContext value={stores}>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </StoresContext>
          </ServicesContext>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
