import type { Gl } from '@tornado/render/volume/gl';
import { multiplyMatrices } from '@tornado/render/volume/scene-space';
import { VolumeRenderer } from '@tornado/render/volume/volume-renderer';
import type { VolumeScene } from '@tornado/render/volume/volume-scene';

import type { ArPose, ArRenderTarget } from '../../services/ar-service';
import { getModelMatrix } from './placement';
import type { PlacementState } from './placement-store';
import { createReticlePass } from './reticle';

interface ArContent extends Pick<PlacementState, 'placement' | 'candidate'> {
  scene: VolumeScene | null;
  frontBearingDeg: number | undefined;
}

export type ArRenderer = ReturnType<typeof createArRenderer>;

/** Its GL objects are freed with the context. */
export function createArRenderer(gl: Gl) {
  const volumeRenderer = new VolumeRenderer(gl);
  const drawReticle = createReticlePass(gl);

  /** Draws the storm once it is placed and loaded, the reticle before, and nothing without a pose. */
  function drawFrame(content: ArContent, pose: ArPose | undefined, target: ArRenderTarget) {
    const { scene, placement, candidate, frontBearingDeg } = content;
    const { framebuffer, viewport, pixelRatio } = target;
    gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
    gl.clearColor(0, 0, 0, 0);
    gl.clear(gl.COLOR_BUFFER_BIT);
    const disc = placement ?? candidate;
    if (!pose || !disc) return;

    const { projectionMatrix, viewMatrix } = pose;
    // The pose reports a removed anchor for a few more frames.
    const anchorMatrix = placement ? pose.anchorMatrix : undefined;
    const modelMatrix = getModelMatrix(disc, frontBearingDeg, anchorMatrix);
    if (placement && scene) {
      volumeRenderer.drawFrame(scene, {
        projectionMatrix,
        viewMatrix,
        modelMatrix,
        framebuffer,
        viewport,
        pixelRatio,
        background: 'transparent',
        quality: 'moving',
      });
    } else {
      gl.viewport(viewport.x, viewport.y, viewport.width, viewport.height);
      drawReticle(multiplyMatrices(projectionMatrix, viewMatrix, modelMatrix));
    }
  }

  return { gl, drawFrame };
}
