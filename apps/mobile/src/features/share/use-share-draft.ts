import { useMutation } from '@tanstack/react-query';
import { encodeMomentBundle } from '@tornado/model/saved-moment-bundle';
import type { ShareKind } from '@tornado/model/share-api';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../services/services';
import { getDefaultTitle } from '../library/moment-text';
import { useCollectBundle } from '../library/use-collect-bundle';
import { useMomentStore } from '../library/use-moments';
import type { MapLayer } from '../viewer/map-layer';
import { useViewExporter } from './export/use-view-exporter';
import type { CapturedImage } from './export/view-exporter';
import { getPublicView } from './public-view';
import { useShareQueue, useShares } from './use-shares';

export interface ShareDraftOptions {
  isOpen: boolean;
  layers: MapLayer[];
  /** The saved moment on screen, if any. */
  momentId: string | undefined;
}

interface Submission {
  kind: ShareKind;
  image: CapturedImage;
  video: Uint8Array | undefined;
}

/** The steps of one share from the surrounding viewer: picture, optional video, upload. */
export function useShareDraft({ isOpen, layers, momentId }: ShareDraftOptions) {
  const { clock, createUuid, systemShare, diagnostics } = useServices();
  const collectBundle = useCollectBundle(layers);
  const exporter = useViewExporter();
  const momentStore = useMomentStore();
  const queue = useShareQueue();
  const { shares } = useShares();
  const [videoProgress, setVideoProgress] = useState(0);
  const controllerRef = useRef<AbortController>(undefined);

  const onError = (error: Error) => {
    if (!controllerRef.current?.signal.aborted) void diagnostics.recordError(error);
  };
  const createSignal = () => (controllerRef.current = new AbortController()).signal;

  const image = useMutation({ mutationFn: () => exporter.captureImage(), onError, gcTime: 0 });
  const video = useMutation({
    mutationFn: (durationSeconds: number) =>
      exporter.exportVideo({
        durationSeconds,
        signal: createSignal(),
        onProgress: setVideoProgress,
      }),
    onMutate: () => setVideoProgress(0),
    onError,
    gcTime: 0,
  });
  const submission = useMutation({
    async mutationFn({ kind, ...media }: Submission) {
      const signal = createSignal();
      const bundle = await collectBundle();
      const moment = (await momentStore.listMoments()).find(({ id }) => id === momentId);
      const record = {
        id: createUuid(),
        savedMomentId: moment?.id ?? null,
        kind,
        // A title is published only from the screen that shows it.
        title: moment?.title ?? getDefaultTitle(bundle.view),
        remoteUrl: null,
        createdAtMs: clock.getTimeMs(),
      };
      const publicBundle = encodeMomentBundle({ ...bundle, view: getPublicView(bundle.view) });
      const files = { ...media, image: await media.image.exportPng(), bundle: publicBundle };
      await queue.addShare(record, bundle.view, files);

      void queue.uploadShare(record).then(async (url) => {
        // A browser refuses this when the tap is too long ago. The "Send link" button remains.
        if (url && !signal.aborted)
          await systemShare.shareLink?.(url, record.title).catch(() => undefined);
      });
      return record.id;
    },
    onError,
    gcTime: 0,
  });

  const { mutate: captureImage } = image;
  useEffect(() => {
    if (!isOpen || !exporter.hasTypeface) return;
    captureImage();
    return () => controllerRef.current?.abort();
  }, [isOpen, exporter.hasTypeface, captureImage]);

  const discardVideo = () => {
    controllerRef.current?.abort();
    video.reset();
  };
  const discardDraft = () => {
    discardVideo();
    image.reset();
    submission.reset();
  };
  const share = shares?.find(({ id }) => id === submission.data);
  return { image, video, videoProgress, submission, share, discardVideo, discardDraft };
}
