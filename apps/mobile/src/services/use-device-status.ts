import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToOnline = (listener: () => void) => onlineManager.subscribe(listener);
const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);

/** Whether the device has a connection. The server may still be unreachable: see `NetworkError`. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}
