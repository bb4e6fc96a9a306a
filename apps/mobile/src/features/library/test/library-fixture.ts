import { fireEvent, screen } from '@testing-library/react-native';
import { decodeMomentBundle, encodeMomentBundle } from '@tornado/model/saved-moment-bundle';
import { createMomentBundle } from '@tornado/model/test/moment-bundle';
import { Dimensions } from 'react-native';

import { openMemoryConnection } from '../../../../test/node-sqlite-connection';
import { renderApp } from '../../../../test/render-app';
import { createStorage } from '../../../services/database';
import { createMomentStore } from '../moment-store';

/** Storage that holds moments with the ids and titles "Moment 0", "Moment 1" and so on. */
export async function createLibraryStorage(
  momentCount: number,
  viewChanges = {},
  bundleChanges = {},
) {
  const storage = createStorage(openMemoryConnection);
  const bundle = createMomentBundle();
  const view = { ...bundle.view, ...viewChanges };
  const files = {
    thumbnailUri: 'data:,',
    bundle: encodeMomentBundle({ ...bundle, ...bundleChanges, view }),
  };
  for (let index = 0; index < momentCount; index++) {
    const id = `Moment ${index}`;
    await createMomentStore(storage).addMoment(
      { id, title: id, note: '', view, createdAtMs: 0 },
      files,
    );
  }
  return storage;
}

export async function readNewestBundle(storage) {
  const store = createMomentStore(storage);
  const [moment] = await store.listMoments();
  return decodeMomentBundle(await store.getBundle(moment.id));
}

export async function renderLibraryTab(options) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  // Without a position, the site picker opens over the tabs.
  const services = await renderApp({ position: { lat: 35.34, lon: -97.49 }, ...options });
  await fireEvent.press(await screen.findByText('Library'));
  return services;
}
