import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void) {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

/** False in the background. iOS is merely "inactive" under a permission prompt, which counts as active. */
export function useAppActive(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
}
