import { useEffect } from 'react';
import { Keyboard } from 'react-native';

/** When an overlay closes, takes the focus from its text input, which hides the keyboard. */
export function useFocusRestoration(isOpen: boolean): void {
  useEffect(() => {
    if (isOpen) return () => Keyboard.dismiss();
  }, [isOpen]);
}
