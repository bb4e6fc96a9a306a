import { AppState } from 'react-native';

import type { StatusSource } from './status-source';

export const foreground: StatusSource = {
  subscribe(listener) {
    // iOS reports `inactive` under a system prompt or in Split View, where the app is still visible.
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
