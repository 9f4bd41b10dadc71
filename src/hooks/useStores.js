import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

function createStoreHook(storeName) {
  return function useNamedStore(selector) {
    return useStore(useContext(StoresContext)[storeName], selector);
  };
}

export const useConfirmationStore = createStoreHook('confirmation');
export const useFormStore = createStoreHook('form');
export const useGenerationStore = createStoreHook('generation');
export const usePdfStore = createStoreHook('pdf');
export const useReportsStore = createStoreHook('reports');
export const useSettingsStore = createStoreHook('settings');
export const useToastStore = createStoreHook('toast');
