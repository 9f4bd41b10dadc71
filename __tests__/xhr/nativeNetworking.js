// Installs React Native's own XMLHttpRequest and AbortController as globals.
// Import this module before axios, which detects XMLHttpRequest when it loads.
// eslint-disable-next-line @react-native/no-deep-imports
import 'react-native/Libraries/Core/setUpXHR';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

function createNativeRequest(requestId, options) {
  let receivedLength = 0;
  const emitEvent = (name, ...values) =>
    DeviceEventEmitter.emit(name, [requestId, ...values]);

  return {
    ...options,
    isAborted: () =>
      NativeModules.Networking.abortRequest.mock.calls.some(
        ([abortedId]) => abortedId === requestId,
      ),
    emitResponse(status = 200) {
      emitEvent('didReceiveNetworkResponse', status, {}, options.url);
    },
    emitData(text) {
      receivedLength += text.length;
      // Android samples the byte count once, before it reads the body.
      const loaded = Platform.OS === 'android' ? 0 : receivedLength;
      emitEvent('didReceiveNetworkIncrementalData', text, loaded, -1);
    },
    emitCompletion(errorMessage = null, isTimeout = false) {
      emitEvent('didCompleteNetworkResponse', errorMessage, isTimeout);
    },
  };
}

/** Mocks the native Networking module and returns the requests that it receives. */
export function mockNativeNetworking() {
  const requests = [];

  function sendIosRequest(options, onRequestCreated) {
    const requestId = requests.length + 1;
    requests.push(createNativeRequest(requestId, options));
    onRequestCreated(requestId);
  }

  function sendAndroidRequest(...values) {
    const [, url, requestId, headerPairs, , , incrementalUpdates, timeout] =
      values;
    const headers = Object.fromEntries(headerPairs);
    const options = { url, headers, incrementalUpdates, timeout };
    requests.push(createNativeRequest(requestId, options));
  }

  NativeModules.Networking.abortRequest.mockClear();
  NativeModules.Networking.sendRequest.mockImplementation(
    Platform.OS === 'ios' ? sendIosRequest : sendAndroidRequest,
  );
  return requests;
}
