// The ray marcher. Its lengths are kilometres of the 88 km grid, with heights exaggerated; on a
// wider grid they all scale with the width. Colours are premultiplied.
import { MAX_SHELL_COUNT } from './shells.ts';

/** Echo from this value up is the core of the storm, and weaker echo its envelope. */
export const CORE_DBZ = 38;

const DECLARATIONS = /* glsl */ `
const int MAX_SHELL_COUNT = ${MAX_SHELL_COUNT};
const int MAX_CROSSING_COUNT = 48;
const float GRID_RADIUS = 44.0;
// The storm fades out between these distances from the centre, so the grid has no visible edge.
const float FADE_START_RADIUS = 24.0;
const float FADE_END_RADIUS = 42.0;
const float CORE_DBZ = ${CORE_DBZ}.0;
const float MIN_OUTLINE_DBZ = 20.0;
const vec2 ANY_DBZ = vec2(-1.0, 1000.0);
const float OPAQUE_ALPHA = 0.98;
// A shorter ray takes fewer steps instead of shorter ones.
const float MIN_RAY_LENGTH = 70.0;
// A shell's outline fades in over this distance, plus this texel value for the grid's 8-bit steps.
const float SOFT_EDGE_WIDTH = 0.07;
const float SOFT_EDGE_VALUE = 0.5 / 255.0;

uniform sampler3D reflectivityTexture;
uniform sampler2D paletteTexture;
// The reflectivity of a texel of value 1.
uniform float fullScaleDbz;
uniform float thresholdDbz;
// These three are in model space.
uniform vec3 eyePosition;
uniform float gridHeight;
uniform float echoTopHeight;
uniform vec3 lightDirection;
uniform float stepCount;
uniform float refinementCount;
// Colour, then the texel value. Ascending, and padded with values that no texel reaches.
uniform vec4 shellLevels[MAX_SHELL_COUNT + 1];
// Face alpha, rim alpha, 1 if higher values are inside and else -1, and 1 for a core shell.
uniform vec4 shellStyles[MAX_SHELL_COUNT + 1];

#ifdef HAS_COLOR_FIELD
uniform sampler3D shellTexture;
// Shells are hidden in weaker echo than this.
uniform float minShellDbz;
#else
#define shellTexture reflectivityTexture
#endif

in vec3 rayDirection;
out vec4 fragmentColor;

// The envelope and the core accumulate separately, so that the envelope cannot wash out the core.
struct Layers {
  vec4 envelope;
  vec4 core;
};

// One step of a ray, with the texel values at its ends.
struct Segment {
  vec3 start;
  vec3 end;
  float startValue;
  float endValue;
};

struct Ray {
  vec3 direction;
  float remainingLength;
  float remainingSteps;
  // The latest step, with the values of shellTexture.
  Segment segment;
  float startDbz;
  float endDbz;
  // The lowest and highest values of shellTexture since the last shell.
  vec2 valueExtent;
};

// The fog between two shells: its optical depth, and its height and dBZ weighted by that depth.
struct Fog {
  float depth;
  float weightedHeight;
  float weightedDbz;
};
`;

const SAMPLING_FUNCTIONS = /* glsl */ `
// The texture's axes are height, east and north.
float sampleGrid(sampler3D grid, vec3 position) {
  vec3 scale = vec3(1.0 / gridHeight, 0.5, -0.5) / GRID_RADIUS;
  return textureLod(grid, position.yxz * scale + vec3(0.0, 0.5, 0.5), 0.0).r;
}

float sampleDbz(vec3 position) {
  return sampleGrid(reflectivityTexture, position) * fullScaleDbz;
}

// In texel values per kilometre, from samples at the four corners of a tetrahedron.
vec3 getGradient(sampler3D grid, vec3 position, float spacing) {
  vec2 offset = vec2(0.6, -0.6) * spacing;
  vec3 weightedSum =
    offset.xyy * sampleGrid(grid, position + offset.xyy) +
    offset.yxy * sampleGrid(grid, position + offset.yxy) +
    offset.yyx * sampleGrid(grid, position + offset.yyx) +
    offset.xxx * sampleGrid(grid, position + offset.xxx);
  return weightedSum / (4.0 * offset.x * offset.x) + 1e-7;
}

vec3 interpolateCrossing(Segment segment, float level) {
  float change = segment.endValue - segment.startValue;
  float fraction = abs(change) < 1e-6 ? 0.5 : (level - segment.startValue) / change;
  return mix(segment.start, segment.end, fraction);
}

// Where the segment reaches the level, refined by secant steps so that no step pattern shows.
vec3 findCrossing(sampler3D grid, Segment segment, float level) {
  for (float iteration = 0.0; iteration < refinementCount; iteration++) {
    vec3 position = interpolateCrossing(segment, level);
    float value = sampleGrid(grid, position);
    if ((value < level) == (segment.startValue < level)) {
      segment.start = position;
      segment.startValue = value;
    } else {
      segment.end = position;
      segment.endValue = value;
    }
  }
  return interpolateCrossing(segment, level);
}

// The distances at which the ray enters and leaves the cylinder that holds all visible echo.
vec2 clipRay(vec3 origin, vec3 direction) {
  float horizontalSquared = max(dot(direction.xz, direction.xz), 1e-8);
  float closestDistance = -dot(origin.xz, direction.xz) / horizontalSquared;
  vec2 closest = origin.xz + direction.xz * closestDistance;
  float clearance = FADE_END_RADIUS * FADE_END_RADIUS - dot(closest, closest);
  float halfChord = sqrt(max(clearance, 0.0) / horizontalSquared);

  float climb = abs(direction.y) < 1e-6 ? 1e-6 : direction.y;
  vec2 planeDistances = (vec2(0.0, echoTopHeight * GRID_RADIUS) - origin.y) / climb;
  return vec2(
    max(max(closestDistance - halfChord, min(planeDistances.x, planeDistances.y)), 0.0),
    min(closestDistance + halfChord, max(planeDistances.x, planeDistances.y)));
}
`;

const SHADING_FUNCTIONS = /* glsl */ `
float getEdgeFade(vec3 position) {
  return 1.0 - smoothstep(FADE_START_RADIUS, FADE_END_RADIUS, length(position.xz));
}

// Front-to-back compositing into one of the two layers. The core also hides the envelope behind it.
void addColor(inout Layers layers, vec3 color, float alpha, bool isCore) {
  vec4 visible = vec4(color, 1.0) * alpha * (1.0 - layers.core.a);
  if (isCore) layers.core += visible;
  else layers.envelope += visible * (1.0 - layers.envelope.a);
}

// The fraction of the light that passes the strong echo between a point and the light.
float getLightTransmission(vec3 position) {
  float nearShadow = smoothstep(38.0, 58.0, sampleDbz(position + 1.5 * lightDirection));
  float farShadow = smoothstep(38.0, 58.0, sampleDbz(position + 4.0 * lightDirection));
  return 1.0 - 0.275 * (nearShadow + farShadow);
}

struct Surface {
  vec3 color;
  float alpha;
  float brightness;
};

// A shell is dense at its rim, and fainter when seen from inside.
Surface shadeShell(vec3 position, vec3 outward, vec3 direction, vec3 color, vec2 faceAndRimAlpha) {
  bool isSolid = faceAndRimAlpha.y >= 1.0;
  float facing = -dot(outward, direction);
  vec3 normal = facing < 0.0 ? -outward : outward;
  float grazing = clamp(1.08 * (1.0 - abs(facing)), 0.0, 1.0);
  float rim = grazing * grazing * (isSolid ? 1.0 : grazing);

  float alpha = mix(faceAndRimAlpha.x, faceAndRimAlpha.y, rim) * getEdgeFade(position);
  if (facing < 0.0) alpha *= isSolid ? 0.5 : 0.3;
  // The rim peaks just inside the outline, where it would otherwise be thinner than a pixel.
  alpha *= smoothstep(-0.02, 0.16, abs(facing));

  float light = getLightTransmission(position);
  float brightness = 0.6 + 0.7 * max(dot(normal, lightDirection), 0.0) * light;
  float highlight = pow(max(dot(normal, normalize(lightDirection - direction)), 0.0), 40.0);
  return Surface(color * (brightness + 0.5 * rim) + 0.45 * highlight * light, alpha, brightness);
}

struct Crossing {
  Surface surface;
  bool isCore;
  bool isEntry;
  bool enclosesHigherValues;
  float level;
  // The difference from the level at which the shell has its full alpha.
  float softness;
};

// Steps miss some of the rays that only graze a shell, which would leave a ragged outline. The shell
// therefore fades in with the depth that a ray reaches inside it.
float getCoverage(Crossing crossing, Ray ray) {
  float deepestValue = crossing.enclosesHigherValues ? ray.valueExtent.y : ray.valueExtent.x;
  return smoothstep(0.0, crossing.softness, abs(deepestValue - crossing.level));
}

Crossing shadeCrossing(Ray ray, int shellIndex, bool isRising) {
  vec4 level = shellLevels[shellIndex];
  vec4 style = shellStyles[shellIndex];
  bool isCore = style.w > 0.5;
  vec3 position = findCrossing(shellTexture, ray.segment, level.w);
  // Weak echo has shallow gradients, in which the 8-bit steps would show at a close spacing.
  vec3 gradient = getGradient(shellTexture, position, isCore ? 0.6 : 1.7);
  vec3 outward = -style.z * normalize(gradient);
  Surface surface = shadeShell(position, outward, ray.direction, level.rgb, style.xy);
#ifdef HAS_COLOR_FIELD
  // These tables have pale colours, which full light would bleach.
  surface.color *= 0.85;
  surface.alpha *= smoothstep(minShellDbz - 3.0, minShellDbz + 3.0, sampleDbz(position));
#endif
  float softness = SOFT_EDGE_VALUE + SOFT_EDGE_WIDTH * length(gradient);
  bool enclosesHigherValues = style.z > 0.0;
  bool isEntry = isRising == enclosesHigherValues;
  Crossing crossing = Crossing(surface, isCore, isEntry, enclosesHigherValues, level.w, softness);
  if (!isEntry) crossing.surface.alpha *= getCoverage(crossing, ray);
  return crossing;
}

// Call it once the ray has marched from the crossing to the next shell.
void addCrossing(inout Layers layers, Crossing crossing, Ray ray) {
  float alpha = crossing.surface.alpha * (crossing.isEntry ? getCoverage(crossing, ray) : 1.0);
  addColor(layers, crossing.surface.color, alpha, crossing.isCore);
}

// With another product's shells, reflectivity is one grey shell that shows the storm's shape.
void addOutline(inout Layers layers, Ray ray, float outlineDbz) {
  const vec3 OUTLINE_COLOR = vec3(0.6, 0.68, 0.78);
  vec3 levels = vec3(ray.startDbz, ray.endDbz, outlineDbz) / fullScaleDbz;
  Segment segment = Segment(ray.segment.start, ray.segment.end, levels.x, levels.y);
  vec3 position = findCrossing(reflectivityTexture, segment, levels.z);
  vec3 outward = -normalize(getGradient(reflectivityTexture, position, 1.1));
  Surface surface = shadeShell(position, outward, ray.direction, OUTLINE_COLOR, vec2(0.1, 0.5));
  addColor(layers, surface.color, surface.alpha, false);
}

// Per kilometre: a thin haze up to 48 dBZ, and dense from 52.
float getFogDensity(float dbz) {
  float hazeDensity = 0.03 * clamp((dbz - thresholdDbz + 4.0) / 12.0, 0.0, 1.0);
  float coreDensity = mix(0.012, 0.3, clamp((dbz - 48.0) / 4.0, 0.0, 1.0));
  return dbz < CORE_DBZ ? hazeDensity : coreDensity * clamp(dbz - thresholdDbz + 1.0, 0.0, 1.0);
}

// Haze is deep blue near the ground and pale in the anvil. Core fog looks 3 dBZ stronger than it is.
void addFog(inout Layers layers, Fog fog, bool isCore, float brightness) {
  const vec3 LOW_COLOR = vec3(0.07, 0.20, 0.42);
  const vec3 HIGH_COLOR = vec3(0.66, 0.81, 0.97);
  float depth = max(fog.depth, 1e-6);
  vec3 hazeColor = mix(LOW_COLOR, HIGH_COLOR, smoothstep(2.0, 21.0, fog.weightedHeight / depth));
  vec2 palettePosition = vec2((fog.weightedDbz / depth + 3.0) / fullScaleDbz, 0.5);
  vec3 coreColor = textureLod(paletteTexture, palettePosition, 0.0).rgb * brightness;
  addColor(layers, isCore ? coreColor : hazeColor, 1.0 - exp(-fog.depth), isCore);
}

vec4 combineLayers(Layers layers) {
  vec4 envelope = layers.envelope * (1.0 - 0.93 * layers.core.a);
  return envelope + layers.core * (1.0 - envelope.a);
}
`;

const MAIN_FUNCTION = /* glsl */ `
// Divides the rest of the ray among its remaining steps, with shorter ones in strong echo.
void advanceRay(inout Ray ray) {
  float weight = mix(1.4, 0.5, clamp((ray.endDbz - 20.0) / 22.0, 0.0, 1.0));
  float evenLength = max(ray.remainingLength / ray.remainingSteps, MIN_RAY_LENGTH / stepCount);
  float stepLength = min(weight * evenLength, ray.remainingLength);
  vec3 end = ray.segment.end + ray.direction * stepLength;
  ray.remainingLength -= stepLength;
  ray.remainingSteps -= 1.0;
  ray.segment = Segment(ray.segment.end, end, ray.segment.endValue, sampleGrid(shellTexture, end));
  ray.valueExtent.x = min(ray.valueExtent.x, ray.segment.endValue);
  ray.valueExtent.y = max(ray.valueExtent.y, ray.segment.endValue);
  ray.startDbz = ray.endDbz;
#ifdef HAS_COLOR_FIELD
  ray.endDbz = sampleDbz(end);
#else
  ray.endDbz = ray.segment.endValue * fullScaleDbz;
#endif
}

Ray createRay() {
  vec3 origin = eyePosition * GRID_RADIUS;
  vec3 direction = normalize(rayDirection);
  vec2 span = clipRay(origin, direction);
  vec3 start = origin + direction * span.x;
  float value = sampleGrid(shellTexture, start);
  float dbz = sampleDbz(start);
  Segment segment = Segment(start, start, value, value);
  return Ray(direction, span.y - span.x, stepCount, segment, dbz, dbz, vec2(value));
}

bool isInRange(float value, vec2 range) {
  return value >= range.x && value < range.y;
}

// Steps until the ray ends or leaves either range. Shading stays outside this loop, because a GPU
// runs a branch for all neighbouring pixels whenever one of them takes it.
Fog marchToShell(inout Ray ray, vec2 valueRange, vec2 dbzRange) {
  Fog fog = Fog(0.0, 0.0, 0.0);
  while (min(ray.remainingLength, ray.remainingSteps) > 0.0) {
    if (!isInRange(ray.segment.endValue, valueRange) || !isInRange(ray.endDbz, dbzRange)) break;
    float previousLength = ray.remainingLength;
    advanceRay(ray);
    float density = getFogDensity(ray.endDbz) * getEdgeFade(ray.segment.end);
    float depth = density * (previousLength - ray.remainingLength);
    fog.depth += depth;
    fog.weightedHeight += depth * ray.segment.end.y;
    fog.weightedDbz += depth * ray.endDbz;
  }
  return fog;
}

int countShellsBelow(float value) {
  int count = 0;
  for (int index = 0; index < MAX_SHELL_COUNT; index++) count += int(value >= shellLevels[index].w);
  return count;
}

// The values between which a ray crosses no shell.
vec2 getValueRange(int shellsBelow) {
  return vec2(shellsBelow > 0 ? shellLevels[shellsBelow - 1].w : -1.0, shellLevels[shellsBelow].w);
}

void main() {
  Ray ray = createRay();
  Layers layers = Layers(vec4(0.0), vec4(0.0));
  int shellsBelow = countShellsBelow(ray.segment.endValue);
  Crossing crossing = Crossing(Surface(vec3(0.0), 0.0, 1.0), false, false, true, 0.0, 1.0);

  for (int crossingCount = 0; crossingCount < MAX_CROSSING_COUNT; crossingCount++) {
    vec2 valueRange = getValueRange(shellsBelow);
#ifdef HAS_COLOR_FIELD
    float outlineDbz = max(thresholdDbz, MIN_OUTLINE_DBZ);
    vec2 dbzRange = ray.endDbz < outlineDbz ? vec2(ANY_DBZ.x, outlineDbz) : vec2(outlineDbz, ANY_DBZ.y);
    marchToShell(ray, valueRange, dbzRange);
    if (!isInRange(ray.endDbz, dbzRange)) {
      addOutline(layers, ray, outlineDbz);
      continue;
    }
    addCrossing(layers, crossing, ray);
#else
    bool isInCore = shellsBelow > 0 && shellStyles[max(shellsBelow - 1, 0)].w > 0.5;
    Fog fog = marchToShell(ray, valueRange, ANY_DBZ);
    addCrossing(layers, crossing, ray);
    addFog(layers, fog, isInCore, crossing.surface.brightness);
#endif
    if (isInRange(ray.segment.endValue, valueRange) || layers.core.a > OPAQUE_ALPHA) break;

    bool isRising = ray.segment.endValue >= valueRange.y;
    crossing = shadeCrossing(ray, isRising ? shellsBelow : shellsBelow - 1, isRising);
    vec2 stepValues = vec2(ray.segment.startValue, ray.segment.endValue);
    ray.valueExtent = isRising ? stepValues : stepValues.yx;
    shellsBelow += isRising ? 1 : -1;
  }
  fragmentColor = combineLayers(layers);
}
`;

export function getMarchShader(hasColorField: boolean): string {
  return [
    hasColorField ? '#define HAS_COLOR_FIELD' : '',
    DECLARATIONS,
    SAMPLING_FUNCTIONS,
    SHADING_FUNCTIONS,
    MAIN_FUNCTION,
  ].join('\n');
}
