import { fireEvent, screen } from '@testing-library/react-native';

import { COLORS } from '../../ui/tokens';
import { createReportLayer } from '../reports/use-report-layer';
import { pressButton, renderViewer } from '../rotation/test/render-viewer';
import * as exportSurface from '../share/export/export-surface';
import { Viewer } from '../viewer/viewer';
import { createMomentStore } from './moment-store';
import { createLibraryStorage, readNewestBundle, renderLibraryTab } from './test/library-fixture';

async function submitForm(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await fireEvent.press(screen.getByTestId('submit-moment'));
}

test('check 11: a note of 501 characters gets an inline error and is not saved', async () => {
  const { storage } = await renderViewer();
  await pressButton('Save');
  await submitForm({ Note: 'n'.repeat(501) });
  expect(screen.getByText('Keep the note to 500 characters or fewer.')).toBeOnTheScreen();
  expect(await createMomentStore(storage).listMoments()).toEqual([]);
});

test('a saved moment holds both panes, the reflectivity mask and the storm motion', async () => {
  const { storage } = await renderViewer({ view: { product: 'SRV', secondProduct: 'CC' } });
  await screen.findByText(/toward 060°/);
  await pressButton('More controls');
  await pressButton('Save');
  await submitForm({ Title: 'Debris' });
  await screen.findByText('Saved to your Library');

  const { patches, analyses } = await readNewestBundle(storage);
  expect(patches.map(({ product }) => product)).toEqual(['VEL', 'CC', 'REF']);
  expect(analyses['storm-motion'].motion.headingDeg).toBe(60);
});

test('a saved moment holds only the storm reports near its radar', async () => {
  const nearReport = {
    id: 'moore',
    type: 'tornado',
    lat: 35.33,
    lon: -97.49,
    timeMs: 0,
    magnitude: null,
    isMeasured: null,
    locationName: 'Moore',
    areaName: 'Cleveland, OK',
    sourceName: 'Trained Spotter',
    remark: '',
    isRecent: true,
  };
  const farReport = { ...nearReport, id: 'xenia', lat: 39.68, lon: -83.93 };
  const layer = createReportLayer([nearReport, farReport], COLORS.dark, () => {});
  const { storage } = await renderViewer({ viewer: <Viewer title={null} layers={[layer]} /> });
  await pressButton('Save');
  await submitForm({ Title: 'Reports' });
  await screen.findByText('Saved to your Library');
  expect((await readNewestBundle(storage)).reports).toEqual([nearReport]);
});

test('a moment is saved even if its thumbnail cannot be drawn', async () => {
  jest.spyOn(exportSurface, 'renderBitmap').mockImplementationOnce(() => {
    throw new Error('Could not read the off-screen surface');
  });
  const { storage } = await renderViewer();
  await pressButton('Save');
  await submitForm({ Title: 'Hook' });
  await screen.findByText('Saved to your Library');

  const store = createMomentStore(storage);
  const [moment] = await store.listMoments();
  expect(await store.getThumbnailUri(moment.id)).toBe('');
});

test('a full library says so, and keeps the text while the user makes room', async () => {
  await renderViewer({ serviceOptions: { storage: await createLibraryStorage(500) } });
  await pressButton('Save');
  await submitForm({ Title: 'One more' });
  await screen.findByText(/Your library is full at 500 moments/);
  await pressButton('Close');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Save' })[0]);
  expect(await screen.findByDisplayValue('One more')).toBeOnTheScreen();
});

test('the list shows an edited title and note', async () => {
  await renderLibraryTab({ storage: await createLibraryStorage(1) });
  await pressButton('Edit or delete Moment 0');
  await submitForm({ Title: 'Moore', Note: 'Debris ball' });
  expect(await screen.findByRole('button', { name: /^Moore.*Debris ball/ })).toBeOnTheScreen();
});

test('a reopened moment says that its lightning had a gap', async () => {
  const flash = { lat: 35.3, lon: -97.5, timeMs: 60_000 };
  const blocks = [{ startTimeMs: 0, flashes: [flash], gapTimesMs: [0] }];
  const lightning = { mapTimeMs: 120_000, isComplete: false, blocks };
  await renderLibraryTab({ storage: await createLibraryStorage(1, {}, { lightning }) });
  await fireEvent.press(await screen.findByTestId('moment-row'));
  await screen.findByText('1 flash in 10 min');
  expect(screen.getByText(/^Gap in lightning data/)).toBeOnTheScreen();
});

test('a 3D moment of a paid scan opens in 2D on Free while offline', async () => {
  const storage = await createLibraryStorage(1, { siteId: 'KINX', mode: '3d' });
  await renderLibraryTab({ storage, isOnline: false, tier: 'free' });
  await fireEvent.press(await screen.findByTestId('moment-row'));
  expect(await screen.findByText('May 20, 2013 · 3:16 PM CDT · Not live')).toBeOnTheScreen();
});
