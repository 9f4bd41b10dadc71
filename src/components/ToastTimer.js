import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useToastStore } from '../hooks/useStores.js';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

/** Announces each toast once and hides it after its duration, on whichever screen it shows. */
export default function ToastTimer() {
  const { toast, hideToast } = useToastStore();

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  return null;
}
