import { requireNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { VideoEncoderService, VideoFormat } from './video-encoder-service';

/** Implemented in modules/video-encoder. The output file's URI identifies a video. */
interface VideoEncoderModule {
  startVideo(uri: string, format: VideoFormat): Promise<void>;
  addFrame(uri: string, pixels: Uint8Array): Promise<void>;
  finishVideo(uri: string): Promise<void>;
  /** Frees the encoder, whether or not the video was finished. */
  releaseVideo(uri: string): Promise<void>;
}

export const videoEncoder: VideoEncoderService = {
  isSupported: () => Promise.resolve(true),
  async encodeVideo({ frames, ...format }) {
    const encoder = requireNativeModule<VideoEncoderModule>('VideoEncoder');
    const file = new File(Paths.cache, `${randomUUID()}.mp4`);
    try {
      await encoder.startVideo(file.uri, format);
      for (const renderFrame of frames) await encoder.addFrame(file.uri, await renderFrame());
      await encoder.finishVideo(file.uri);
      return await file.bytes();
    } finally {
      await encoder.releaseVideo(file.uri);
      if (file.exists) file.delete();
    }
  },
};
