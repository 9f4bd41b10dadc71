import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset leaves out this global, which jsPDF reads and every phone defines.
globalThis.navigator ??= { product: 'ReactNative' };

// Queries that wait for the fake provider or a PDF must not depend on the machine's speed.
configure({ asyncUtilTimeout: 100000 });

// The tab navigator updates its own state from a timer after each transition,
// which no test can wrap in act().
const logError = console.error;
console.error = (message, componentName, ...details) => {
  const isNavigatorTimer =
    String(message).includes('not wrapped in act') &&
    String(componentName).startsWith('BottomTab');
  if (!isNavigatorTimer) {
    logError(message, componentName, ...details);
  }
};
