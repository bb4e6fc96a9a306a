import { getGroundTexture, getPaletteTexture, getTexelValue } from './grid-textures.ts';
import { RAY_VERTEX_SHADER, type PassContext, type PassFrame } from './render-pass.ts';
import type { VolumeScene } from './volume-scene.ts';

const SWEEP_BAND_DBZ = 5;

const FRAGMENT_SHADER = /* glsl */ `
const vec3 HORIZON_COLOR = vec3(0.035, 0.055, 0.086);
const vec3 ZENITH_COLOR = vec3(0.075, 0.125, 0.2);
const vec3 GROUND_COLOR = vec3(0.071, 0.102, 0.145);
const vec3 GREY_PER_BAND = vec3(0.033, 0.038, 0.046);
const float SWEEP_ALPHA = 0.6;

uniform sampler2D groundTexture;
uniform sampler2D paletteTexture;
uniform vec3 eyePosition;
// The width of a colour band, as a texel value.
uniform float bandWidth;
uniform float skyAlpha;
// 0 turns the sweep grey, so that its colours are not read as those of another product.
uniform float saturation;
in vec3 rayDirection;
in vec2 viewportPosition;
out vec4 fragmentColor;

// Interleaved gradient noise: a value from 0 to 1 that differs between neighbouring pixels.
float getPixelNoise() {
  return fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715))));
}

// The lowest sweep in flat bands. The position is east and north in model space.
vec4 getSweepColor(vec2 position) {
  float value = textureLod(groundTexture, position * 0.5 + 0.5, 0.0).r;
  float band = floor(value / bandWidth) + 0.5;
  vec4 color = textureLod(paletteTexture, vec2(band * bandWidth, 0.5), 0.0);
  color.rgb = mix(GREY_PER_BAND * band, color.rgb, saturation);
  return vec4(color.rgb, color.a * SWEEP_ALPHA * (1.0 - smoothstep(0.7, 0.98, length(position))));
}

// Under a sky the ground fades into the distance. Without one it is a disc.
vec4 getGroundColor() {
  if (eyePosition.y * rayDirection.y >= 0.0) return vec4(0.0);
  vec3 position = eyePosition - rayDirection * (eyePosition.y / rayDirection.y);
  vec4 sweep = getSweepColor(vec2(position.x, -position.z));
  vec2 fadeRadii = mix(vec2(0.97, 1.0), vec2(0.6, 2.2), skyAlpha);
  float alpha = 1.0 - smoothstep(fadeRadii.x, fadeRadii.y, length(position.xz));
  return vec4(mix(GROUND_COLOR, sweep.rgb, sweep.a), 1.0) * alpha;
}

void main() {
  vec3 sky = mix(HORIZON_COLOR, ZENITH_COLOR, smoothstep(0.6, 1.05, viewportPosition.y));
  vec4 ground = getGroundColor();
  fragmentColor = ground + vec4(sky, 1.0) * skyAlpha * (1.0 - ground.a);
  // Dithering hides the 8-bit steps of the dark gradients.
  fragmentColor.rgb += skyAlpha * (getPixelNoise() - 0.5) / 255.0;
}
`;

const SHADERS = { vertex: RAY_VERTEX_SHADER, fragment: FRAGMENT_SHADER };

/** Draws the sky, and the ground with the lowest sweep. */
export function drawBackground(context: PassContext, scene: VolumeScene, frame: PassFrame): void {
  const { reflectivity } = scene;
  const program = context.bindProgram(SHADERS);
  program.setTextures({
    groundTexture: getGroundTexture(context, reflectivity.grid),
    paletteTexture: getPaletteTexture(context, reflectivity),
  });
  program.setMatrix('clipToDirection', frame.clipToDirection);
  program.setVector3('eyePosition', frame.eyePosition);
  program.setFloat('bandWidth', getTexelValue(reflectivity.grid, SWEEP_BAND_DBZ));
  program.setFloat('saturation', scene.colorField ? 0 : 1);
  program.setFloat('skyAlpha', frame.background === 'sky' ? 1 : 0);
  context.gl.drawArrays(context.gl.TRIANGLES, 0, 3);
}
