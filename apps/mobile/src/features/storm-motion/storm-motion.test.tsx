// The Jest set-up also fails these tests if a worklet of the arrow calls a plain function.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton, renderViewer } from '../rotation/test/render-viewer';

const DEFAULT_MOTION_TEXT = '30 kt toward 060° (ENE)';

async function startAdjusting() {
  await renderViewer({ view: { product: 'SRV' } });
  await screen.findByText(DEFAULT_MOTION_TEXT);
  await pressButton('Adjust storm motion');
}

test('dragging the arrow through the centre reverses the motion', async () => {
  await startAdjusting();
  // 30 kt is 73.1 points, so the tip starts 63.3 points right of the centre and 36.6 above it.
  const end = { absoluteX: -126.6, absoluteY: 73.1 };
  await act(() =>
    fireGestureHandler(getByGestureTestId('storm-motion-drag'), [
      { state: State.BEGAN, absoluteX: 0, absoluteY: 0 },
      { state: State.ACTIVE, ...end },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  );

  expect(await screen.findByText('30 kt toward 240° (WSW)')).toBeOnTheScreen();
});

test('one tap resets a motion that was set with a slider', async () => {
  await startAdjusting();
  await fireEvent(screen.getByLabelText('Speed'), 'valueChange', 45);
  await screen.findByText('45 kt toward 060° (ENE)');

  await pressButton('Reset storm motion');

  expect(await screen.findByText(DEFAULT_MOTION_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Storm motion from official tracks')).toBeOnTheScreen();
});

test('without a storm motion, the picture is labelled ground-relative', async () => {
  await renderViewer({
    view: { product: 'SRV' },
    responders: { 'storm-motion': () => ({ motion: null }) },
  });

  expect(await screen.findByText('No storm motion could be measured')).toBeOnTheScreen();
  expect(screen.getByText('Showing ground-relative velocity')).toBeOnTheScreen();
});
