import { scheduleOnRN } from 'react-native-worklets';

import { takeWorkletViolations } from './worklet-closure';

const doubleValue = (value: number) => value * 2;

test('a worklet that calls a plain function is a violation', () => {
  function computeSize() {
    'worklet';
    return doubleValue(1);
  }
  computeSize();

  expect(takeWorkletViolations()).toEqual(['Worklet computeSize calls plain function doubleValue']);
});

test('a worklet may schedule a plain function on the JavaScript thread', () => {
  function reportSize() {
    'worklet';
    scheduleOnRN(doubleValue, 1);
  }
  reportSize();

  expect(takeWorkletViolations()).toEqual([]);
});
