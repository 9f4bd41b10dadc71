import { NativeModules } from 'react-native';
import { network } from '../../../src/services/device/network.js';

// Only the native module is mocked, so the library's own probe logic runs.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const { getCurrentState } = NativeModules.RNCNetInfo;
const WIFI = { type: 'wifi', isConnected: true };
const NONE = { type: 'none', isConnected: false };

async function checkOffline() {
  const isOfflinePromise = network.isOffline();
  await jest.advanceTimersByTimeAsync(120000);
  return isOfflinePromise;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });
  getCurrentState.mockReset().mockResolvedValue(WIFI);
});

test('sends no reachability request', async () => {
  await checkOffline();
  expect(global.fetch).not.toHaveBeenCalled();
});

test.each([
  [WIFI, false],
  [{ type: 'vpn', isConnected: true, isInternetReachable: false }, false],
  [{ type: 'unknown', isConnected: false }, false],
  [NONE, true],
])('isOffline with the state %j resolves to %s', async (state, expected) => {
  getCurrentState.mockResolvedValue(state);
  expect(await checkOffline()).toBe(expected);
});

test('reads the current state instead of a cached one', async () => {
  await checkOffline();
  getCurrentState.mockResolvedValue(NONE);
  expect(await checkOffline()).toBe(true);
});

test('is online when the connection appears at the second check', async () => {
  await checkOffline();
  getCurrentState.mockResolvedValueOnce(NONE);
  expect(await checkOffline()).toBe(false);
});

test('is online when the state cannot be read', async () => {
  await checkOffline();
  getCurrentState.mockRejectedValue(new Error('Native module failed'));
  expect(await checkOffline()).toBe(false);
});
