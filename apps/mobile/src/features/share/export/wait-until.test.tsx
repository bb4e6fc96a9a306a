import { AppState } from 'react-native';

import { waitUntilDrawable } from './wait-until';

afterEach(() => jest.useRealTimers());

test('an export pauses while the app is inactive', async () => {
  jest.useFakeTimers();
  const drawFrame = jest.fn();
  AppState.currentState = 'inactive';
  void waitUntilDrawable().then(drawFrame);
  await jest.advanceTimersByTimeAsync(1000);
  expect(drawFrame).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  await jest.advanceTimersByTimeAsync(100);
  expect(drawFrame).toHaveBeenCalled();
});
