import NetInfo from '@react-native-community/netinfo';

const RECHECK_DELAY_MS = 500;

// Turns off the periodic request to a Google host. Each configure call resets
// the other options to their defaults, so this must remain the only one.
NetInfo.configure({ reachabilityShouldRun: () => false });

// Only `type` is reliable: isConnected is false for the type 'unknown', and
// isInternetReachable is always false on iOS while the probe is off.
async function hasNoConnection() {
  try {
    const { type } = await NetInfo.refresh();
    return type === 'none';
  } catch {
    // The state is unknown, so the request itself decides.
    return false;
  }
}

/** Checks twice, since iOS reports 'none' while an on-demand VPN connects. */
async function isOffline() {
  if (!(await hasNoConnection())) {
    return false;
  }
  await new Promise(resolve => setTimeout(resolve, RECHECK_DELAY_MS));
  return hasNoConnection();
}

export const network = { isOffline };
