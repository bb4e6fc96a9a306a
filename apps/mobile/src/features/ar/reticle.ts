import type { Gl } from '@tornado/render/volume/gl';
import { Program } from '@tornado/render/volume/gl-program';
import type { ReadonlyMat4 } from 'gl-matrix';

const VERTEX_SHADER = /* glsl */ `
const float HALF_SIDE = 1.1;
uniform mat4 modelToClip;
out vec2 discPosition;

void main() {
  discPosition = (vec2((gl_VertexID & 1) * 2, gl_VertexID & 2) - 1.0) * HALF_SIDE;
  gl_Position = modelToClip * vec4(discPosition.x, 0.0, discPosition.y, 1.0);
}
`;

// White marks on a dark casing are visible on any surface.
const FRAGMENT_SHADER = /* glsl */ `
const float DOT_RADIUS = 0.035;
const float RING_HALF_WIDTH = 0.01;
const float CASING_WIDTH = 0.008;
const float CASING_ALPHA = 0.6;
const float FILL_ALPHA = 0.25;
in vec2 discPosition;
out vec4 fragmentColor;

void main() {
  float radius = length(discPosition);
  float blur = fwidth(radius);
  float markDistance = min(radius - DOT_RADIUS, abs(radius - 1.0) - RING_HALF_WIDTH);
  float mark = 1.0 - smoothstep(-blur, blur, markDistance);
  float casing = 1.0 - smoothstep(-blur, blur, markDistance - CASING_WIDTH);
  float shade = max(casing * CASING_ALPHA, step(radius, 1.0) * FILL_ALPHA);
  fragmentColor = vec4(vec3(mark), mix(shade, 1.0, mark));
}
`;

/** Returns a function that draws the outline and centre of the unit disc in the plane y = 0. */
export function createReticlePass(gl: Gl): (modelToClip: ReadonlyMat4) => void {
  const program = new Program(gl, VERTEX_SHADER, FRAGMENT_SHADER);
  return (modelToClip) => {
    gl.disable(gl.BLEND);
    program.bindProgram();
    program.setMatrix('modelToClip', modelToClip);
    gl.drawArrays(gl.TRIANGLE_STRIP, 0, 4);
  };
}
