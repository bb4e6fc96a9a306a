import { ImageFormat } from '@shopify/react-native-skia';
import { drawExportCard, EXPORT_SIZE } from '@tornado/render/export-card';
import type { Bitmap } from '@tornado/render/volume/volume-scene';
import { PixelRatio } from 'react-native';

import type { VideoEncoderService } from '../../../services/video-encoder-service';
import type { ExportContext, ExportFrame, VideoOptions } from './export-context';
import { MAX_PIXEL_RATIO, renderBitmap, withImage } from './export-surface';
import { captureMapFrame } from './map-frames';
import { captureTimeLoop } from './time-loop';
import { waitUntilDrawable } from './wait-until';

const THUMBNAIL_SIZE = { width: 252, height: 252 };
const THUMBNAIL_JPEG_QUALITY = 80;
const PREVIEW_JPEG_QUALITY = 95;
const MAX_PREVIEW_PIXEL_RATIO = 2;
const VIDEO_PIXEL_RATIO = 2;
const VIDEO_BITS_PER_SECOND = 2_000_000;
const ORBIT_FRAMES_PER_SECOND = 24;

export interface CapturedImage {
  /** A small data URI, which is far quicker to make than the file. */
  previewUri: string;
  /** The first call draws and encodes the full-size file. */
  exportPng: () => Promise<Uint8Array>;
}

function encodeJpegUri(bitmap: Bitmap, quality: number): string {
  const base64 = withImage(bitmap, (image) => image.encodeToBase64(ImageFormat.JPEG, quality));
  return `data:image/jpeg;base64,${base64}`;
}

/** Makes pictures and videos of what one viewer shows. */
export function createViewExporter(context: ExportContext, videoEncoder: VideoEncoderService) {
  const { session, format, dataLabel } = context;
  const is3d = () => session.drawnContent.panes[0] === undefined;

  async function captureOrbit(frameCount: number) {
    // Imported on demand, like the 3D view, to keep its renderer out of the start-up bundle.
    return (await import('./storm-frames')).captureOrbit(context, frameCount);
  }

  async function captureFrame(): Promise<ExportFrame> {
    const [stormFrame] = is3d() ? await captureOrbit(1) : [];
    await waitUntilDrawable();
    return stormFrame ?? captureMapFrame(context);
  }

  function renderCard(
    { renderContext, timeMs, panes, mapAttribution }: ExportFrame,
    pixelRatio: number,
  ) {
    const { site } = session.viewerStore.getState();
    return renderBitmap(EXPORT_SIZE, pixelRatio, (canvas) =>
      drawExportCard(renderContext, canvas, pixelRatio, {
        site: `${site.id} · ${site.name}`,
        time: format.formatDateTime(timeMs),
        attribution: ['Radar: NOAA NEXRAD', mapAttribution].filter(Boolean).join(' · '),
        dataLabel,
        panes,
      }),
    );
  }

  return {
    /** Returns a data URI. */
    async exportThumbnail(): Promise<string> {
      const [pane] = (await captureFrame()).panes;
      const bitmap = renderBitmap(THUMBNAIL_SIZE, 1, (canvas) =>
        pane?.draw(canvas, THUMBNAIL_SIZE, 1),
      );
      return encodeJpegUri(bitmap, THUMBNAIL_JPEG_QUALITY);
    },

    async captureImage(): Promise<CapturedImage> {
      const frame = await captureFrame();
      const pixelRatio = Math.min(Math.ceil(PixelRatio.get()), MAX_PREVIEW_PIXEL_RATIO);
      let pngBytes: Uint8Array | undefined;
      return {
        previewUri: encodeJpegUri(renderCard(frame, pixelRatio), PREVIEW_JPEG_QUALITY),
        async exportPng() {
          await waitUntilDrawable();
          pngBytes ??= withImage(renderCard(frame, MAX_PIXEL_RATIO), (image) =>
            image.encodeToBytes(ImageFormat.PNG),
          );
          return pngBytes;
        },
      };
    },

    /** Returns an MP4 file of the time loop, or of one orbit in 3D. */
    async exportVideo(options: VideoOptions): Promise<Uint8Array> {
      const { durationSeconds, signal, onProgress } = options;
      const captureFraction = is3d() ? 0 : 0.5;
      const frames = is3d()
        ? await captureOrbit(durationSeconds * ORBIT_FRAMES_PER_SECOND)
        : await captureTimeLoop(context, {
            ...options,
            onProgress: (progress) => onProgress(progress * captureFraction),
          });

      // A frame that the loop repeats is drawn once, and kept until its last use.
      const pixelsByFrame = new Map<ExportFrame, Uint8Array>();
      return videoEncoder.encodeVideo({
        width: EXPORT_SIZE.width * VIDEO_PIXEL_RATIO,
        height: EXPORT_SIZE.height * VIDEO_PIXEL_RATIO,
        bitsPerSecond: VIDEO_BITS_PER_SECOND,
        framesPerSecond: frames.length / durationSeconds,
        frames: frames.map((frame, frameIndex) => async () => {
          onProgress(captureFraction + ((1 - captureFraction) * frameIndex) / frames.length);
          await waitUntilDrawable(signal);
          const pixels = pixelsByFrame.get(frame) ?? renderCard(frame, VIDEO_PIXEL_RATIO).pixels;
          if (frames.lastIndexOf(frame) > frameIndex) pixelsByFrame.set(frame, pixels);
          else pixelsByFrame.delete(frame);
          return pixels;
        }),
      });
    },
  };
}
