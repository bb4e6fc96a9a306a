import type { VideoEncoderService } from './video-encoder-service';

/** H.264 High profile, level 3.1. */
const PROBE_CONFIG = { codec: 'avc1.64001f', width: 720, height: 960 };

export const videoEncoder: VideoEncoderService = {
  async isSupported() {
    if (typeof VideoEncoder === 'undefined') return false;
    return (await VideoEncoder.isConfigSupported(PROBE_CONFIG)).supported === true;
  },

  async encodeVideo({ frames, width, height, framesPerSecond, bitsPerSecond }) {
    const { BufferTarget, Mp4OutputFormat, Output, Quality, VideoSample, VideoSampleSource } =
      await import('mediabunny');
    const target = new BufferTarget();
    const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
    const source = new VideoSampleSource({
      codec: 'avc',
      quality: new Quality({ bitrate: bitsPerSecond }),
    });
    output.addVideoTrack(source, { frameRate: framesPerSecond });
    await output.start();

    try {
      for (const [frameIndex, renderFrame] of frames.entries()) {
        const sample = new VideoSample(await renderFrame(), {
          format: 'RGBX',
          codedWidth: width,
          codedHeight: height,
          timestamp: frameIndex / framesPerSecond,
          duration: 1 / framesPerSecond,
        });
        await source.add(sample).finally(() => sample.close());
      }
    } catch (error) {
      await output.cancel();
      throw error;
    }
    await output.finalize();
    if (!target.buffer) throw new Error('The encoder produced no output');
    return new Uint8Array(target.buffer);
  },
};
