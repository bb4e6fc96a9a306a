import { createMomentBundle } from '@tornado/model/test/moment-bundle';
import { expect, test } from 'vitest';

import { openMemoryConnection } from '../../../test/node-sqlite-connection';
import { createStorage } from '../../services/database';
import { createShareQueue } from '../share/share-queue';
import { createMomentStore, LibraryFullError } from './moment-store';
import { searchMoments } from './moment-text';

const FILES = { thumbnailUri: 'data:,', bundle: Uint8Array.of(1) };
const { view } = createMomentBundle();
const createMoment = (id, text = {}) => ({
  id,
  title: id,
  note: '',
  view,
  createdAtMs: 0,
  ...text,
});

test('the 501st moment is refused', async () => {
  const store = createMomentStore(createStorage(openMemoryConnection));
  for (let index = 0; index < 500; index++) await store.addMoment(createMoment(`${index}`), FILES);
  await expect(store.addMoment(createMoment('extra'), FILES)).rejects.toThrow(LibraryFullError);
  expect(await store.listMoments()).toHaveLength(500);
});

test('a save that fills the storage leaves the library as it was', async () => {
  const connection = await openMemoryConnection();
  const store = createMomentStore(createStorage(async () => connection));
  await store.addMoment(createMoment('first'), FILES);
  await connection.runScript('PRAGMA max_page_count = 50');

  const largeFiles = { ...FILES, bundle: new Uint8Array(1_000_000) };
  await expect(store.addMoment(createMoment('second'), largeFiles)).rejects.toThrow(/full/);
  expect(await store.listMoments()).toEqual([createMoment('first')]);
});

test('deleting a moment deletes the earlier and later shares of its sweep, and no other', async () => {
  const storage = createStorage(openMemoryConnection);
  const store = createMomentStore(storage);
  const queue = createShareQueue({ storage }, async () => {});
  const addShare = (id, shareView) =>
    queue.addShare(
      { id, savedMomentId: null, kind: 'link', title: id, createdAtMs: 0 },
      shareView,
      { bundle: FILES.bundle, image: FILES.bundle },
    );

  await addShare('earlier', view);
  await addShare('other', { ...view, product: 'VEL' });
  await store.addMoment(createMoment('moment'), FILES);
  await addShare('later', view);
  await store.deleteMoment('moment');
  expect(await queue.listPendingDeletions()).toEqual(['earlier', 'later']);
});

test.each([
  ['canon', ['a']],
  ['HOOK ktlx', ['b']],
  ['🌪️', ['b']],
  ['may 2013', ['a', 'b']],
  ['velocity', []],
])('searching for %s finds %j', (query, expectedIds) => {
  const moments = [
    createMoment('a', { title: 'Cañon City' }),
    createMoment('b', { note: 'Hook 🌪️' }),
  ];
  expect(searchMoments(moments, query).map(({ id }) => id)).toEqual(expectedIds);
});
