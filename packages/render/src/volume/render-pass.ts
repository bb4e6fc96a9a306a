import { mat4, vec3 } from 'gl-matrix';

import type { FrameCache } from './frame-cache.ts';
import type { Program } from './gl-program.ts';
import type { Gl } from './gl.ts';
import { getPlaneToModelMatrix, invertMatrix, multiplyMatrices } from './scene-space.ts';
import type { VolumeFrame, VolumeScene } from './volume-scene.ts';

/** Toward the light, from the camera's point of view: upper left, slightly behind the viewer. */
const VIEW_LIGHT_DIRECTION: vec3 = [-0.5, 0.7, 0.5];

export interface ShaderSources {
  vertex: string;
  fragment: string;
}

export interface PassContext {
  gl: Gl;
  cache: FrameCache;
  /** Compiles `sources` on first use. */
  bindProgram(sources: ShaderSources): Program;
}

/** A frame with the values that its passes derive from the matrices. Vectors are in model space. */
export interface PassFrame extends VolumeFrame {
  planeToModel: mat4;
  planeToClip: mat4;
  /** Maps a position in clip space to the direction of its ray. */
  clipToDirection: mat4;
  eyePosition: vec3;
  lightDirection: vec3;
}

export function createPassFrame(scene: VolumeScene, frame: VolumeFrame): PassFrame {
  const planeToModel = getPlaneToModelMatrix(scene.reflectivity.grid.box);
  const modelToView = multiplyMatrices(frame.viewMatrix, frame.modelMatrix);
  const viewToModel = invertMatrix(modelToView);
  const eyePosition = mat4.getTranslation(vec3.create(), viewToModel);
  const viewToDirection = multiplyMatrices(
    mat4.fromTranslation(mat4.create(), vec3.negate(vec3.create(), eyePosition)),
    viewToModel,
  );
  const lightDirection = vec3.transformMat4(vec3.create(), VIEW_LIGHT_DIRECTION, viewToDirection);
  return {
    ...frame,
    planeToModel,
    planeToClip: multiplyMatrices(frame.projectionMatrix, modelToView, planeToModel),
    clipToDirection: multiplyMatrices(viewToDirection, invertMatrix(frame.projectionMatrix)),
    eyePosition,
    lightDirection: vec3.normalize(lightDirection, lightDirection),
  };
}

/** Covers the viewport with one triangle when drawn with three vertices and no buffers. */
export const RAY_VERTEX_SHADER = /* glsl */ `
uniform mat4 clipToDirection;
out vec3 rayDirection;
out vec2 viewportPosition;

void main() {
  viewportPosition = vec2((gl_VertexID & 1) * 2, gl_VertexID & 2);
  gl_Position = vec4(viewportPosition * 2.0 - 1.0, 0.0, 1.0);
  vec4 direction = clipToDirection * gl_Position;
  rayDirection = direction.xyz / direction.w;
}
`;
