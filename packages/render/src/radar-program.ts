// The radar shader with everything bound but the storm motion. A worklet can therefore redraw
// storm-relative velocity on each frame of a drag, with no texture upload and no JavaScript thread.
import type { StormMotion } from '@tornado/model/storm-motion';

import type { SkCanvas, SkiaApi, SkRect, SkRuntimeEffect, SkShader } from './skia.ts';

export interface PatchInputs {
  /** Every uniform of the shader, except for those of the storm motion. */
  uniforms: Record<string, number | number[]>;
  /** Gate codes per m/s. */
  scale: number;
  codeShader: SkShader;
  paletteShader: SkShader;
}

export interface RadarProgram {
  effect: SkRuntimeEffect;
  /** Bottom to top. */
  patches: PatchInputs[];
}

/** Each patch defers to the one below it where it has no data. The caller owns the result. */
export function createProgramShader(
  skia: SkiaApi,
  { effect, patches }: RadarProgram,
  stormMotion?: StormMotion,
): SkShader {
  'worklet';
  const uniformNames = Array.from({ length: effect.getUniformCount() }, (_, index) =>
    effect.getUniformName(index),
  );
  let shader = skia.Shader.MakeColor(skia.Color('#00000000'));
  for (const patch of patches) {
    const uniforms: PatchInputs['uniforms'] = {
      ...patch.uniforms,
      stormHeadingDeg: stormMotion?.headingDeg ?? 0,
      stormSpeedCodes: (stormMotion?.speedMps ?? 0) * patch.scale,
    };
    const lowerShader = shader;
    shader = effect.makeShaderWithChildren(
      uniformNames.flatMap((name) => uniforms[name] ?? []),
      [patch.codeShader, patch.paletteShader, lowerShader],
    );
    lowerShader.dispose();
  }
  return shader;
}

/** Disposes `shader`. */
export function fillWithShader(
  skia: SkiaApi,
  canvas: SkCanvas,
  bounds: SkRect,
  shader: SkShader,
): void {
  'worklet';
  const paint = skia.Paint();
  paint.setAntiAlias(false);
  paint.setShader(shader);
  canvas.drawRect(bounds, paint);
  paint.dispose();
  shader.dispose();
}
