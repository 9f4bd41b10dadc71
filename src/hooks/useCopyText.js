import { useServices } from './useServices.js';
import { useToastStore } from './useStores.js';

/** Returns copyText(text, name), which confirms with the toast "<name> copied". */
export function useCopyText() {
  const { clipboard } = useServices();
  const showToast = useToastStore(state => state.showToast);

  return function copyText(text, name) {
    clipboard.copyText(text);
    showToast(`${name} copied`);
  };
}
