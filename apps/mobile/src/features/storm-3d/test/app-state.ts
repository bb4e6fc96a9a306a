import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Changes the state of React Native's mocked AppState, and notifies its listeners. */
export async function setAppState(state) {
  AppState.currentState = state;
  await act(() => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener(state);
    }
  });
}
