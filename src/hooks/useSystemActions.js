import { useServices } from './useServices.js';
import { useToastStore } from './useStores.js';

/** Returns the actions that open another app. Each shows a toast when it fails. */
export function useSystemActions() {
  const { shareSheet, systemLinks } = useServices();
  const showToast = useToastStore(state => state.showToast);
  const showFailure = message => () => showToast(message, { isError: true });

  return {
    shareText: text =>
      shareSheet
        .shareText(text)
        .catch(showFailure('Sharing didn’t open. Use Copy instead.')),
    openUrl: url =>
      systemLinks
        .openUrl(url)
        .catch(showFailure(`Your browser didn’t open. Go to ${url}`)),
    openAppSettings: () =>
      systemLinks
        .openAppSettings()
        .catch(showFailure('Open your phone’s settings and find StageBrief.')),
  };
}
