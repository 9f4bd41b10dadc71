import { useEffect, useRef, useState } from 'react';

import { useSettingsStore } from '../../hooks/useStores.js';

/**
 * Tests apiKey with the chosen model. A change of either aborts the test and
 * clears its result, which has state 'idle', 'testing', 'passed' or 'failed'.
 */
export function useKeyTest(apiKey) {
  const testApiKey = useSettingsStore(state => state.testApiKey);
  const modelId = useSettingsStore(state => state.modelId);
  const abortControllerRef = useRef(null);
  const [result, setResult] = useState({ state: 'idle' });

  useEffect(
    () => () => {
      abortControllerRef.current?.abort();
      setResult({ state: 'idle' });
    },
    [apiKey, modelId],
  );

  async function runKeyTest() {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setResult({ state: 'testing' });
    const outcome = await testApiKey(apiKey, signal).then(
      () => ({ state: 'passed' }),
      error => ({
        state: 'failed',
        errorKind: error.errorKind ?? 'unexpected',
      }),
    );
    if (!signal.aborted) {
      setResult(outcome);
    }
  }

  return { ...result, runKeyTest };
}
