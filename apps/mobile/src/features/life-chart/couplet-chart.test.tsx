import { screen } from '@testing-library/react-native';
import { getMomentField } from '@tornado/science/polar-field';
import { detectRotation } from '@tornado/science/rotation/detect-rotation';
import { createRankineFlow, createSweep } from '@tornado/science/rotation/test/constructed-sweep';

import { pressButton, renderViewer, SITE } from '../rotation/test/render-viewer';
import { createScanDetails } from '../viewer/test/manual-frame-source';

/** At 2:00, 2:05 and 2:10 PM. */
const DETAILS = createScanDetails(3, { tiltsDeg: [0.5] });
/** The first volume's vortex is 50 km from the one that the other two show. */
const VORTICES = [
  { azimuthDeg: 90, rangeM: 20_000 },
  { azimuthDeg: 240, rangeM: 32_000 },
  { azimuthDeg: 240, rangeM: 28_000 },
];

function detectVortex(scanIndex: number) {
  const center = VORTICES[scanIndex];
  const sweep = createSweep({
    center,
    echoRadiusM: 6000,
    velocity: createRankineFlow(center, 120, 1500),
    startTimeMs: DETAILS[scanIndex].startTimeMs,
  });
  return { frames: detectRotation([sweep], [getMomentField(sweep, 'VEL')], SITE) };
}

test('a live couplet is charted through the volumes that show it', async () => {
  await renderViewer({
    details: DETAILS,
    view: { showsCouplets: true },
    responders: { rotation: detectVortex },
  });
  await pressButton('1 TVS level');
  await pressButton(/^TVS-level couplet/);
  await pressButton('Show life chart');

  expect(await screen.findByLabelText(/^Rotation from 2:05 PM to 2:10 PM/)).toBeOnTheScreen();
});
