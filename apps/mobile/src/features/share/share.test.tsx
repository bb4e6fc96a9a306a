import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { encodeMomentBundle } from '@tornado/model/saved-moment-bundle';
import { createMomentBundle } from '@tornado/model/test/moment-bundle';
import { Linking } from 'react-native';

import { loadTypeface } from '../../../test/load-typeface';
import { createLocalShareStore } from '../../../test/local-share-store';
import { renderApp } from '../../../test/render-app';
import { ApiError, NetworkError } from '../../services/api-client';
import { createLibraryStorage, renderLibraryTab } from '../library/test/library-fixture';
import { pressButton, renderViewer } from '../rotation/test/render-viewer';
import { createShareQueue } from './share-queue';

const FILES = { bundle: Uint8Array.of(1), image: Uint8Array.of(2), video: Uint8Array.of(3) };

let documentsDirectory: string;
beforeEach(() => (documentsDirectory = mkdtempSync(path.join(tmpdir(), 'documents-'))));
afterEach(() => {
  jest.useRealTimers();
  rmSync(documentsDirectory, { recursive: true });
});

/** What an earlier run of the app left: one moment with one video share. */
async function createEarlierShare({ isUploaded, savedMomentId = 'Moment 0' }) {
  const services = {
    storage: await createLibraryStorage(1),
    shareStore: createLocalShareStore(documentsDirectory),
  };
  const queue = createShareQueue(services, async () => {});
  const record = { id: randomUUID(), savedMomentId, kind: 'video', title: 'Loop', createdAtMs: 0 };
  await queue.addShare(record, { ...createMomentBundle().view, product: 'VEL' }, FILES);
  if (isUploaded) await queue.uploadShare(record);
  return services;
}

async function renderShareList(services) {
  await renderLibraryTab(services);
  await fireEvent.press(await screen.findByRole('radio', { name: 'Shared' }));
}

test('sharing an image uploads it, then opens the system share sheet with its link', async () => {
  loadTypeface();
  const shareLink = jest.fn(async () => {});
  await renderViewer({
    // Out of the radar's range, because its shader takes seconds without a GPU.
    view: { camera: { lat: 45, lon: -69, zoom: 9 } },
    serviceOptions: {
      shareStore: createLocalShareStore(documentsDirectory),
      systemShare: { shareLink },
    },
  });
  await pressButton('Share');
  await screen.findByLabelText('Preview');
  await fireEvent.press(screen.getByRole('radio', { name: 'Image' }));
  await pressButton('Share image');

  await waitFor(() => expect(shareLink).toHaveBeenCalled());
  expect(readdirSync(fileURLToPath(shareLink.mock.calls[0][0]))).toEqual([
    'moment.zip',
    'radar.png',
  ]);
});

test('an upload that a restart interrupted is marked failed, and Retry completes it', async () => {
  await renderShareList(await createEarlierShare({ isUploaded: false }));
  await screen.findByText(/Upload failed/);
  await pressButton('Retry');
  expect(await screen.findByTestId('share-url')).toHaveTextContent(/^file:\/\//);
});

test.each([
  ['a full disk', new ApiError(507, { code: 'storage-full' }), /no room for new shares/],
  [
    'a database outage',
    new ApiError(503, { code: 'database-unavailable' }),
    /Our server is having/,
  ],
  ['a lost connection', new NetworkError(), /Check your connection/],
])('an upload that fails from %s says so', async (_cause, error, expectedMessage) => {
  const services = await createEarlierShare({ isUploaded: false });
  await renderShareList({ ...services, shareStore: { uploadShare: () => Promise.reject(error) } });
  await pressButton('Retry');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('after 60 s of uploading, the local file is offered', async () => {
  const services = await createEarlierShare({ isUploaded: false });
  const shareFile = jest.fn();
  const shareStore = { uploadShare: () => new Promise(() => {}) };
  await renderShareList({ ...services, shareStore, systemShare: { shareFile } });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  jest.useFakeTimers();
  await fireEvent.press(retryButton);
  await act(() => jest.advanceTimersByTime(59_000));
  expect(screen.queryByText('Send the file instead')).toBeNull();
  await act(() => jest.advanceTimersByTime(1000));
  await fireEvent.press(screen.getByText('Send the file instead'));
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ mimeType: 'video/mp4' })),
  );
});

test('deleting a moment offline removes its media once the device is online', async () => {
  const services = await createEarlierShare({ isUploaded: true });
  const { network } = await renderLibraryTab({
    ...services,
    isOnline: false,
    shareStore: {
      deleteShare: (id) =>
        network.getStatus()
          ? services.shareStore.deleteShare(id)
          : Promise.reject(new Error('Offline')),
    },
  });
  await pressButton('Edit or delete Moment 0');
  await pressButton('Delete moment');
  // The test renderer treats a dialog as hidden behind the modal sheet that it covers.
  await fireEvent.press(screen.getByText('Delete', { includeHiddenElements: true }));
  await screen.findByText('Deleted links will stop working once you’re back online.');
  expect(readdirSync(documentsDirectory)).toHaveLength(1);

  await act(() => network.setStatus(true));
  await waitFor(() => expect(readdirSync(documentsDirectory)).toHaveLength(0));
});

test('a share without a moment can be deleted', async () => {
  await renderShareList(await createEarlierShare({ isUploaded: true, savedMomentId: null }));
  await pressButton('Delete share Loop');
  await pressButton('Delete');
  await screen.findByText('Nothing shared yet');
  await waitFor(() => expect(readdirSync(documentsDirectory)).toHaveLength(0));
});

test.each(['https://radar.invalid/', 'tornadoradar://'])(
  'a link under %s opens the shared moment on Free',
  async (prefix) => {
    const sharePath = `shares/${randomUUID()}`;
    const responses = {
      [`/${sharePath}/details`]: { title: 'Hook echo' },
      [`/${sharePath}/moment.zip`]: encodeMomentBundle(createMomentBundle()),
    };
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(prefix + sharePath);
    await renderApp({ tier: 'free', handleRequest: (requestPath) => responses[requestPath] });
    expect(await screen.findByText('May 20, 2013 · 3:16 PM CDT · Not live')).toBeOnTheScreen();
  },
);
