import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isActive`, Android's back button calls `onDismiss`. The latest active caller wins. */
export function useDismissKey(isActive: boolean, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
