import type { Size } from '../camera.ts';
import { drawBackground } from './background-pass.ts';
import { FrameCache } from './frame-cache.ts';
import { Program } from './gl-program.ts';
import { createRenderTarget, type Texture } from './gl-texture.ts';
import type { Gl } from './gl.ts';
import { drawLabels, drawViewportImage } from './image-pass.ts';
import { selectUnoccludedLabels } from './label-occlusion.ts';
import { drawLines } from './line-pass.ts';
import { drawStorm } from './march-pass.ts';
import {
  createPassFrame,
  type PassContext,
  type PassFrame,
  type ShaderSources,
} from './render-pass.ts';
import type { Bitmap, VolumeFrame, VolumeScene } from './volume-scene.ts';

const RGBA_BYTES = 4;
const RESOLUTION_SCALES = { still: 1, moving: 0.5 };
/** The storm has no detail that a third pixel per point would show. */
const MAX_RAYS_PER_POINT = 2;

export type OffscreenFrame = Omit<VolumeFrame, 'framebuffer' | 'viewport'>;

/** Draws scenes on one GL context. It holds no scene state: after a context loss, create another. */
export class VolumeRenderer {
  private readonly context: PassContext;
  private readonly programs = new Map<ShaderSources, Program>();

  constructor(gl: Gl) {
    this.context = {
      gl,
      cache: new FrameCache(),
      bindProgram: (sources) => {
        const program =
          this.programs.get(sources) ?? new Program(gl, sources.vertex, sources.fragment);
        this.programs.set(sources, program);
        program.bindProgram();
        return program;
      },
    };
  }

  /** Throws if the context is lost or lacks WebGL2. With expo-gl, call `endFrameEXP` afterwards. */
  drawFrame(scene: VolumeScene, volumeFrame: VolumeFrame): void {
    const { context } = this;
    const { gl } = context;
    const frame = createPassFrame(scene, volumeFrame);
    gl.disable(gl.DEPTH_TEST);
    gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);
    const stormTexture = this.drawStormOffscreen(scene, frame);

    gl.bindFramebuffer(gl.FRAMEBUFFER, frame.framebuffer);
    gl.viewport(frame.viewport.x, frame.viewport.y, frame.viewport.width, frame.viewport.height);
    gl.clearColor(0, 0, 0, 0);
    gl.clear(gl.COLOR_BUFFER_BIT);
    gl.disable(gl.BLEND);
    drawViewportImage(context, stormTexture);
    gl.enable(gl.BLEND);
    drawLines(context, scene.lines, frame);
    drawLabels(context, selectUnoccludedLabels(scene, frame), frame);
    context.cache.endFrame();
  }

  /** Draws off screen at `size` pixels, for an exported image or video frame. */
  renderBitmap(scene: VolumeScene, frame: OffscreenFrame, size: Size): Bitmap {
    const { gl } = this.context;
    const { width, height } = size;
    const target = createRenderTarget(gl, size);
    const pixels = new Uint8Array(width * height * RGBA_BYTES);
    try {
      const viewport = { x: 0, y: 0, width, height };
      this.drawFrame(scene, { ...frame, framebuffer: target.framebuffer, viewport });
      gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
    } finally {
      gl.bindFramebuffer(gl.FRAMEBUFFER, null);
      target.dispose();
    }
    return { width, height, pixels: reverseRows(pixels, width * RGBA_BYTES) };
  }

  dispose(): void {
    this.context.cache.dispose();
    this.programs.forEach((program) => program.dispose());
    this.programs.clear();
  }

  /** Draws the ground and the storm at the resolution that the frame's quality allows. */
  private drawStormOffscreen(scene: VolumeScene, frame: PassFrame): Texture {
    const { context } = this;
    const { gl, cache } = context;
    const scale =
      RESOLUTION_SCALES[frame.quality] * Math.min(1, MAX_RAYS_PER_POINT / frame.pixelRatio);
    const width = Math.ceil(frame.viewport.width * scale);
    const height = Math.ceil(frame.viewport.height * scale);
    const viewport = { x: 0, y: 0, width, height };
    const scaledFrame = { ...frame, viewport, pixelRatio: frame.pixelRatio * scale };
    const target = cache.getOrCreate(`storm/${width}x${height}`, () =>
      createRenderTarget(gl, viewport),
    );

    gl.bindFramebuffer(gl.FRAMEBUFFER, target.framebuffer);
    gl.viewport(0, 0, width, height);
    gl.disable(gl.BLEND);
    drawBackground(context, scene, scaledFrame);
    gl.enable(gl.BLEND);
    drawLines(context, scene.groundLines, scaledFrame);
    drawStorm(context, scene, scaledFrame);
    return target;
  }
}

function reverseRows(pixels: Uint8Array, rowBytes: number): Uint8Array {
  const reversed = new Uint8Array(pixels.length);
  for (let offset = 0; offset < pixels.length; offset += rowBytes) {
    reversed.set(pixels.subarray(offset, offset + rowBytes), pixels.length - offset - rowBytes);
  }
  return reversed;
}
