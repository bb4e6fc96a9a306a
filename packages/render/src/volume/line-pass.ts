// GL lines are one aliased pixel wide, so each segment is a quad that the vertex shader widens.
import { parseColor } from '@tornado/model/color-table';
import { vec4 } from 'gl-matrix';

import { getObjectId } from '../object-id.ts';
import type { Gl } from './gl.ts';
import { MAX_BYTE } from './grid-textures.ts';
import type { PassContext, PassFrame } from './render-pass.ts';
import type { ScenePoint } from './scene-space.ts';
import type { LineSet } from './volume-scene.ts';

/** The segment's start, its end, and one of QUAD_CORNERS. */
const ATTRIBUTE_SIZES = [3, 3, 2];
const FLOATS_PER_VERTEX = 8;
/** Two triangles. A corner is at the start (0) or the end (1), to the left (1) or the right (-1). */
// prettier-ignore
const QUAD_CORNERS = [[0, -1], [0, 1], [1, 1], [0, -1], [1, 1], [1, -1]] as const;
const INFINITE_DEPTH = 1e9;

/** Lines fade out between these distances from the centre, in model space. */
const FADE_RADII = {
  sky: { start: 0.7, end: 1.4 },
  transparent: { start: 0.95, end: 1 },
  unfaded: { start: 100, end: 101 },
};

const SHADERS = {
  vertex: /* glsl */ `
const float MIN_DEPTH = 0.02;

uniform mat4 planeToClip;
uniform mat4 planeToModel;
// Half of the viewport's width, of its height, and of the line's width, in pixels.
uniform vec3 halfSizes;
layout(location = 0) in vec3 segmentStart;
layout(location = 1) in vec3 segmentEnd;
layout(location = 2) in vec2 corner;
out vec2 groundPosition;
// The distance from the centre line in pixels, times the depth to undo perspective interpolation.
out float scaledOffset;
out float depth;

// Shortens a segment whose end is behind the camera.
vec3 clipEnd(vec3 end, vec3 otherEnd) {
  float endDepth = (planeToClip * vec4(end, 1.0)).w;
  float otherDepth = (planeToClip * vec4(otherEnd, 1.0)).w;
  if (endDepth >= MIN_DEPTH || otherDepth <= MIN_DEPTH) return end;
  return mix(end, otherEnd, (MIN_DEPTH - endDepth) / (otherDepth - endDepth));
}

vec2 projectToPixels(vec4 position) {
  vec4 clip = planeToClip * position;
  return clip.xy / clip.w * halfSizes.xy;
}

void main() {
  vec4 start = vec4(clipEnd(segmentStart, segmentEnd), 1.0);
  vec4 end = vec4(clipEnd(segmentEnd, segmentStart), 1.0);
  vec2 along = projectToPixels(end) - projectToPixels(start);
  vec2 across = vec2(-along.y, along.x) / max(length(along), 1e-6);
  // One extra pixel leaves room for antialiasing.
  float offset = corner.y * (halfSizes.z + 1.0);
  vec4 position = mix(start, end, corner.x);
  vec4 clip = planeToClip * position;

  gl_Position = vec4(clip.xy + across * offset / halfSizes.xy * clip.w, 0.0, clip.w);
  groundPosition = (planeToModel * position).xz;
  scaledOffset = offset * clip.w;
  depth = clip.w;
}
`,
  fragment: /* glsl */ `
const float FAR_SIDE_ALPHA = 0.6;

uniform vec3 halfSizes;
uniform vec4 color;
uniform float fadeStartRadius;
uniform float fadeEndRadius;
uniform float centerDepth;
in vec2 groundPosition;
in float scaledOffset;
in float depth;
out vec4 fragmentColor;

void main() {
  float coverage = clamp(halfSizes.z + 0.5 - abs(scaledOffset / depth), 0.0, 1.0);
  float fade = 1.0 - smoothstep(fadeStartRadius, fadeEndRadius, length(groundPosition));
  float alpha = color.a * coverage * fade * (depth > centerDepth ? FAR_SIDE_ALPHA : 1.0);
  fragmentColor = vec4(color.rgb, 1.0) * alpha;
}
`,
};

export function drawLines(context: PassContext, lineSets: readonly LineSet[], frame: PassFrame) {
  const { gl, cache } = context;
  const { viewport, pixelRatio } = frame;
  const program = context.bindProgram(SHADERS);
  program.setMatrix('planeToClip', frame.planeToClip);
  program.setMatrix('planeToModel', frame.planeToModel);

  for (const { paths, strokes, depthCenter, isUnfaded } of lineSets) {
    const fadeRadii = FADE_RADII[isUnfaded ? 'unfaded' : frame.background];
    program.setFloat('fadeStartRadius', fadeRadii.start);
    program.setFloat('fadeEndRadius', fadeRadii.end);
    const mesh = cache.getOrCreate(`lines/${getObjectId(paths)}`, () => createMesh(gl, paths));
    gl.bindVertexArray(mesh.vertexArray);
    program.setFloat('centerDepth', depthCenter ? getDepth(depthCenter, frame) : INFINITE_DEPTH);
    for (const { color, width } of strokes) {
      const halfSizes = [viewport.width, viewport.height, width * pixelRatio].map(
        (size) => size / 2,
      );
      const rgba = parseColor(color.padEnd('#RRGGBBAA'.length, 'F'));
      program.setVector3('halfSizes', halfSizes);
      program.setVector4(
        'color',
        rgba.map((channel) => channel / MAX_BYTE),
      );
      gl.drawArrays(gl.TRIANGLES, 0, mesh.vertexCount);
    }
  }
  gl.bindVertexArray(null);
}

function getDepth({ eastM, northM, heightM }: ScenePoint, { planeToClip }: PassFrame): number {
  return vec4.transformMat4(vec4.create(), [eastM, northM, heightM, 1], planeToClip)[3];
}

function buildVertices(paths: LineSet['paths']): Float32Array {
  const segmentCount = paths.reduce((count, path) => count + Math.max(path.length - 1, 0), 0);
  const vertices = new Float32Array(segmentCount * QUAD_CORNERS.length * FLOATS_PER_VERTEX);
  let offset = 0;
  const addPoint = ({ eastM, northM, heightM }: ScenePoint) => {
    vertices[offset++] = eastM;
    vertices[offset++] = northM;
    vertices[offset++] = heightM;
  };
  for (const path of paths) {
    for (let index = 1; index < path.length; index++) {
      for (const [end, side] of QUAD_CORNERS) {
        addPoint(path[index - 1]!);
        addPoint(path[index]!);
        vertices[offset++] = end;
        vertices[offset++] = side;
      }
    }
  }
  return vertices;
}

function createMesh(gl: Gl, paths: LineSet['paths']) {
  const vertices = buildVertices(paths);
  const vertexArray = gl.createVertexArray();
  const buffer = gl.createBuffer();
  gl.bindVertexArray(vertexArray);
  gl.bindBuffer(gl.ARRAY_BUFFER, buffer);
  gl.bufferData(gl.ARRAY_BUFFER, vertices, gl.STATIC_DRAW);
  const strideBytes = FLOATS_PER_VERTEX * vertices.BYTES_PER_ELEMENT;
  let offsetBytes = 0;
  ATTRIBUTE_SIZES.forEach((size, location) => {
    gl.enableVertexAttribArray(location);
    gl.vertexAttribPointer(location, size, gl.FLOAT, false, strideBytes, offsetBytes);
    offsetBytes += size * vertices.BYTES_PER_ELEMENT;
  });
  return {
    vertexArray,
    vertexCount: vertices.length / FLOATS_PER_VERTEX,
    dispose() {
      gl.deleteVertexArray(vertexArray);
      gl.deleteBuffer(buffer);
    },
  };
}
