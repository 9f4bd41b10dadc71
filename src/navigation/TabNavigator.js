import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { ROUTES } from '../constants/routes.js';
import { useReportsStore, useToastStore } from '../hooks/useStores.js';
import GeneratingScreen from '../screens/Generating/GeneratingScreen.js';
import HistoryScreen from '../screens/History/HistoryScreen.js';
import NewReportScreen from '../screens/NewReport/NewReportScreen.js';
import PropertyScreen from '../screens/Property/PropertyScreen.js';
import ReportScreen from '../screens/Report/ReportScreen.js';
import SettingsScreen from '../screens/Settings/SettingsScreen.js';
import {
  createTabOptions,
  DETAIL_OPTIONS,
  useScreenOptions,
} from './tabOptions.js';

const Tab = createBottomTabNavigator();

// Tab screens stay mounted. A detail screen unmounts when the agent leaves it,
// which resets its state and releases its hardware Back handler.
function WhileFocused({ children }) {
  return useIsFocused() ? children : null;
}

const renderWhileFocused = ({ children }) => (
  <WhileFocused>{children}</WhileFocused>
);

export default function TabNavigator() {
  const screenOptions = useScreenOptions();
  const loadSummaries = useReportsStore(state => state.loadSummaries);
  const hideToast = useToastStore(state => state.hideToast);

  // Starts after the first screen has rendered, so History never delays launch.
  useEffect(() => {
    loadSummaries();
  }, [loadSummaries]);

  return (
    <Tab.Navigator
      screenOptions={screenOptions}
      screenListeners={{ tabPress: hideToast }}
    >
      <Tab.Screen
        name={ROUTES.newReport}
        component={NewReportScreen}
        options={createTabOptions('New', 'plus-circle')}
      />
      <Tab.Screen
        name={ROUTES.history}
        component={HistoryScreen}
        options={createTabOptions('History', 'view-list')}
      />
      <Tab.Screen
        name={ROUTES.settings}
        component={SettingsScreen}
        options={createTabOptions('Settings', 'cog')}
      />
      <Tab.Group
        screenOptions={DETAIL_OPTIONS}
        screenLayout={renderWhileFocused}
      >
        <Tab.Screen name={ROUTES.generating} component={GeneratingScreen} />
        <Tab.Screen name={ROUTES.report} component={ReportScreen} />
        <Tab.Screen name={ROUTES.property} component={PropertyScreen} />
      </Tab.Group>
    </Tab.Navigator>
  );
}
