import type { Box } from '../camera.ts';
import { getObjectId } from '../object-id.ts';
import { createColorTexture, type Texture } from './gl-texture.ts';
import { layOutLabels } from './label-layout.ts';
import type { PassContext, PassFrame } from './render-pass.ts';
import type { SceneLabel } from './volume-scene.ts';

const SHADERS = {
  vertex: /* glsl */ `
// The positions in clip space of the texture's first and last corners.
uniform vec4 corners;
out vec2 texturePosition;

void main() {
  texturePosition = vec2(gl_VertexID & 1, gl_VertexID >> 1);
  gl_Position = vec4(mix(corners.xy, corners.zw, texturePosition), 0.0, 1.0);
}
`,
  fragment: /* glsl */ `
uniform sampler2D imageTexture;
in vec2 texturePosition;
out vec4 fragmentColor;

void main() {
  fragmentColor = texture(imageTexture, texturePosition);
}
`,
};

function drawImage(context: PassContext, imageTexture: Texture, corners: number[]): void {
  const program = context.bindProgram(SHADERS);
  program.setTextures({ imageTexture });
  program.setVector4('corners', corners);
  context.gl.drawArrays(context.gl.TRIANGLE_STRIP, 0, 4);
}

/** Stretches a render target's texture over the viewport. */
export function drawViewportImage(context: PassContext, texture: Texture): void {
  drawImage(context, texture, [-1, -1, 1, 1]);
}

export function drawLabels(context: PassContext, labels: readonly SceneLabel[], frame: PassFrame) {
  const width = frame.viewport.width / frame.pixelRatio;
  const height = frame.viewport.height / frame.pixelRatio;
  const snapToPixel = (value: number) => Math.round(value * frame.pixelRatio) / frame.pixelRatio;
  const getCorners = ({ minX, minY, maxX, maxY }: Box) => [
    (2 * snapToPixel(minX)) / width - 1,
    1 - (2 * snapToPixel(minY)) / height,
    (2 * snapToPixel(maxX)) / width - 1,
    1 - (2 * snapToPixel(maxY)) / height,
  ];
  const placedLabels = layOutLabels(
    labels,
    frame.planeToClip,
    { width, height },
    frame.labelInsets,
  );
  for (const { image, box } of placedLabels.reverse()) {
    const texture = context.cache.getOrCreate(`label/${getObjectId(image)}`, () =>
      createColorTexture(context.gl, image, image.pixels),
    );
    drawImage(context, texture, getCorners(box));
  }
}
