import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

import { ROUTES } from '../constants/routes.js';
import { findProperty } from '../utils/properties.js';
import { StoresContext } from './useStores.js';

// A tab navigator has no stack, so Report and Property carry the route that
// opened them in params.origin, as { name, params }. Those params may hold an
// origin in turn.

function isRouteAvailable({ name, params }, { summaries, properties }) {
  if (name === ROUTES.report) {
    return summaries.some(summary => summary.id === params.reportId);
  }
  if (name === ROUTES.property) {
    return findProperty(properties, params.propertyName) !== undefined;
  }
  return true;
}

/** Returns openScreen(name, params), which makes the current route the origin. */
export function useOpenScreen() {
  const navigation = useNavigation();
  const route = useRoute();

  return useCallback(
    (name, params) =>
      navigation.navigate(name, {
        ...params,
        origin: { name: route.name, params: route.params },
      }),
    [navigation, route.name, route.params],
  );
}

/** Returns goBack(), which opens the nearest origin whose data still exists. */
export function useGoBack() {
  const navigation = useNavigation();
  const route = useRoute();
  const stores = useContext(StoresContext);

  return function goBack() {
    let { origin } = route.params;
    while (!isRouteAvailable(origin, stores.reports.getState())) {
      origin = origin.params.origin;
    }
    navigation.navigate(origin.name, origin.params);
  };
}
