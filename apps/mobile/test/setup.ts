import {
  logRecordedWorklets,
  startRecordingWorklets,
  takeWorkletViolations,
} from './worklet-closure';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
// jest-expo has no mock of the native player or date picker.
jest.mock('expo-video', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
// Jest has no UI runtime for Gesture Handler to install its bindings in.
jest.mock(
  'react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings',
  () => ({ installUIRuntimeBindings: () => undefined }),
);

jest.mock('react-native-gesture-handler', () =>
  jest
    .requireActual('./worklet-closure')
    .exemptJavaScriptGestures(jest.requireActual('react-native-gesture-handler')),
);
startRecordingWorklets();
afterEach(() => expect(takeWorkletViolations()).toEqual([]));
afterAll(logRecordedWorklets);
