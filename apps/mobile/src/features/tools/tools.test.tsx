// The Jest set-up also fails these tests if a worklet of a tool calls a plain function.
import { screen } from '@testing-library/react-native';

import { pressButton, renderViewer } from '../rotation/test/render-viewer';
import { createScanDetails } from '../viewer/test/manual-frame-source';

test('the inspector reads every product, also those that are not on the map', async () => {
  await renderViewer();
  await pressButton('Inspector');

  for (const expectedLabel of [
    'Reflectivity: 42 dBZ',
    'Velocity: +82 kt',
    'Storm-rel.: +112 kt',
    'KDP: not in this scan',
    'Range: 18.6 mi at 240°',
    // 30 km × sin 0.5° + (30 km)² / (2 × 8,495 km) = 315 m.
    'Beam height: 1,033 ft',
  ]) {
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  }
});

test('a measurement starts at the crosshair', async () => {
  await renderViewer();
  await pressButton('Inspector');
  await pressButton('Measure distance');

  expect(await screen.findByText('0 mi')).toBeOnTheScreen();
});

test.each([
  [true, 'Correlation coefficient (CC)'],
  [false, 'Reflectivity'],
])('with dual-pol %s, velocity is paired with %s', async (isDualPol, expectedName) => {
  await renderViewer({ details: createScanDetails(1, { isDualPol }), view: { product: 'VEL' } });
  await pressButton('Two panes');

  expect(await screen.findByLabelText(`Lower pane: ${expectedName}`)).toBeOnTheScreen();
});

test('a pane says when its product is missing', async () => {
  const details = createScanDetails(1, { isDualPol: false });
  await renderViewer({ details, view: { secondProduct: 'CC' } });

  expect(
    await screen.findByText('Correlation coefficient (CC) isn’t in this sweep.'),
  ).toBeOnTheScreen();
});
