import { Platform } from 'react-native';

/** Accessibility props of a two-state button: "pressed" in ARIA, "selected" on iOS and Android. */
export function getToggleStateProps(isOn: boolean | undefined) {
  return Platform.OS === 'web' ? { 'aria-pressed': isOn } : { 'aria-selected': isOn };
}
