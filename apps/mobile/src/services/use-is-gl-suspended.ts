import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function isAppInactive(): boolean {
  return AppState.currentState === 'inactive' || AppState.currentState === 'background';
}

/**
 * Draw nothing while this is true. On iOS expo-gl stops running GL calls as soon as the app is
 * inactive, and a call that waits for a result then blocks JavaScript until it is active again.
 */
export function useIsGlSuspended(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppInactive);
}
