import { EARTH_RADIUS_M } from '@tornado/model/geo';
import { CODE_NOT_SCANNED } from '@tornado/model/patch';
import { CODE_RANGE_FOLDED } from '@tornado/model/volume';
import { EFFECTIVE_EARTH_RADIUS_M } from '@tornado/science/beam-geometry';

/**
 * The palette is indexed by gate code, so every code gets exactly its table colour. It extends past
 * 0 to 255 because subtracting the storm motion moves codes out of that range.
 */
export const PALETTE_FIRST_CODE = -256;
export const PALETTE_CODE_COUNT = 768;

const SHADER_BODY = `
uniform shader codes;
uniform shader palette;
uniform shader lowerPatch;

uniform float hasLowerPatch;
uniform float2 siteLatSinCos;
uniform float2 elevationSinCos;
uniform float firstAzimuthDeg;
uniform float azimuthStepDeg;
uniform float azimuthCount;
uniform float firstGateM;
uniform float gateSpacingM;
uniform float gateCount;
uniform float stormHeadingDeg;
uniform float stormSpeedCodes;
uniform float hatchPeriodKm;
uniform float4 rangeFoldedColor;

const float EARTH_RADIUS_M = ${EARTH_RADIUS_M.toFixed(1)};
const float EFFECTIVE_EARTH_RADIUS_M = ${EFFECTIVE_EARTH_RADIUS_M.toFixed(1)};
const float CODE_RANGE_FOLDED = ${CODE_RANGE_FOLDED.toFixed(1)};
const float CODE_NOT_SCANNED = ${CODE_NOT_SCANNED.toFixed(1)};
const float PALETTE_FIRST_CODE = ${PALETTE_FIRST_CODE.toFixed(1)};
const int MAX_KERNEL_ROWS = 16;

// The projection uses series in small offsets from the radar. The built-in atan, exp and sin are
// too coarse on some backends, and put pixels in the wrong gate.

// For 0 <= x <= 1. Abramowitz and Stegun (1964), formula 4.4.49.
float getArctangent(float x) {
  float square = x * x;
  float sum = -0.0161657367 + square * 0.0028662257;
  sum = 0.0429096138 + square * sum;
  sum = -0.07528964 + square * sum;
  sum = 0.1065626393 + square * sum;
  sum = -0.1420889944 + square * sum;
  sum = 0.1999355085 + square * sum;
  sum = -0.3333314528 + square * sum;
  return x * (1.0 + square * sum);
}

float getAzimuthDeg(float2 eastNorth) {
  float2 size = abs(eastNorth);
  float angle = degrees(getArctangent(min(size.x, size.y) / max(max(size.x, size.y), 1e-20)));
  if (size.x > size.y) angle = 90.0 - angle;
  if (eastNorth.y < 0.0) angle = 180.0 - angle;
  return eastNorth.x < 0.0 ? 360.0 - angle : angle;
}

// The east and north components, at the radar, of the unit vector from the earth's centre to the
// point at a Mercator offset in radians. Their length is the sine of the great-circle arc.
float2 getEastNorth(float2 offset) {
  float sinSiteLat = siteLatSinCos.x;
  float cosSiteLat = siteLatSinCos.y;
  float halfY = 0.5 * offset.y;
  float tanhHalfY = halfY * (1.0 - halfY * halfY * (1.0 / 3.0 - halfY * halfY * 2.0 / 15.0));
  float tanHalfLatDelta = cosSiteLat * tanhHalfY / (1.0 + sinSiteLat * tanhHalfY);
  float sinLatDelta = 2.0 * tanHalfLatDelta / (1.0 + tanHalfLatDelta * tanHalfLatDelta);
  float cosLat = cosSiteLat * (1.0 - tanHalfLatDelta * sinLatDelta) - sinSiteLat * sinLatDelta;
  float lonSquare = offset.x * offset.x;
  float sinLonDelta = offset.x * (1.0 - lonSquare * (1.0 / 6.0 - lonSquare / 120.0));
  float versineLonDelta = lonSquare * (0.5 - lonSquare / 24.0);
  return float2(cosLat * sinLonDelta, sinLatDelta + sinSiteLat * cosLat * versineLonDelta);
}

// r = R sin(s / R) / cos(e + s / R) for ground range s, as in beam-geometry.ts.
float getSlantRangeM(float sinArc) {
  float square = sinArc * sinArc;
  float groundRangeM = EARTH_RADIUS_M * sinArc * (1.0 + square * (1.0 / 6.0 + square * 0.075));
  float angle = groundRangeM / EFFECTIVE_EARTH_RADIUS_M;
  float sinAngle = angle * (1.0 - angle * angle / 6.0);
  float cosAngle = 1.0 - angle * angle / 2.0;
  float cosSum = elevationSinCos.y * cosAngle - elevationSinCos.x * sinAngle;
  return EFFECTIVE_EARTH_RADIUS_M * sinAngle / cosSum;
}

// A cell is (gate column, azimuth row).
float readCode(float2 cell) {
  return floor(float(codes.eval(cell + 0.5).a) * 255.0 + 0.5);
}

float4 readFourGates(float2 cell) {
  return float4(
    readCode(cell + float2(-1.0, 0.0)),
    readCode(cell),
    readCode(cell + float2(1.0, 0.0)),
    readCode(cell + float2(2.0, 0.0)));
}

// 1 for each code that holds a value, 0 for each flag.
float4 getValueMask(float4 gateCodes) {
  return step(CODE_RANGE_FOLDED + 0.5, gateCodes) - step(CODE_NOT_SCANNED - 0.5, gateCodes);
}

// The Mitchell-Netravali cubic at four distances. A softness of 0 is Catmull-Rom, which keeps peaks;
// 1 is the B-spline, which averages noise.
float4 getCubicWeights(float4 offsets, float softness) {
  float4 outer = max(2.0 - abs(offsets), 0.0);
  float4 inner = max(1.0 - abs(offsets), 0.0);
  float4 bSpline = (outer * outer * outer - 4.0 * inner * inner * inner) / 6.0;
  float4 catmullRom = 0.5 * outer * outer * (outer - 1.0) + inner * inner * (1.0 - 2.0 * inner);
  return mix(catmullRom, bSpline, softness);
}

// Near the radar a gate is much longer than it is wide, and a kernel of one row would draw radial
// streaks. The kernel is stretched over more rows to stay round on the ground.
float getKernelWidthRows(float column, bool hasFineGates) {
  float rowWidthM = max(firstGateM + column * gateSpacingM, 1.0) * radians(azimuthStepDeg);
  // Coarse gates come from 1-degree radials, even where each radial fills two rows.
  float minWidthRows = hasFineGates ? 1.0 : max(1.0, 1.0 / azimuthStepDeg);
  float widthM = gateSpacingM * (hasFineGates ? 0.5 : 0.85);
  return clamp(widthM / rowWidthM, minWidthRows, float(MAX_KERNEL_ROWS) / 4.0);
}

bool isClearAir(float2 position, float widthRows) {
  float2 first = floor(position - 0.5 * float2(1.0, widthRows));
  float2 last = floor(position + 0.5 * float2(1.0, widthRows));
  float cornerCodeSum = readCode(first) + readCode(last)
    + readCode(float2(first.x, last.y)) + readCode(float2(last.x, first.y));
  return cornerCodeSum + readCode(floor(position)) == 0.0;
}

// Returns (code, opacity). A flag never enters the sum: it is replaced by the mean of the nearby
// values, and a below-threshold one only rounds off the echo's outline. The result is clamped to
// the gates that were read, so smoothing cannot show a peak that the radar did not measure.
float2 interpolateCode(float2 position) {
  bool hasFineGates = gateSpacingM < 400.0;
  float softness = hasFineGates ? 1.0 : 0.2;
  float2 center = position - 0.5;
  float widthRows = getKernelWidthRows(center.x, hasFineGates);
  if (isClearAir(position, widthRows)) return float2(0.0);

  float2 firstCell = floor(center - float2(0.0, 2.0 * widthRows - 1.0));
  float4 gateOffsets = float4(-1.0, 0.0, 1.0, 2.0) + firstCell.x - center.x;
  float4 gateWeights = getCubicWeights(gateOffsets, softness);
  // The mean needs weights that are never negative.
  float4 gateMeanWeights = getCubicWeights(gateOffsets, 1.0);

  // Weighted sums of the values, of the gates that hold one, of those with echo, and of all gates.
  float4 sums = float4(0.0);
  float2 meanSums = float2(0.0);
  float4 lowest = float4(CODE_NOT_SCANNED);
  float4 highest = float4(0.0);
  for (int index = 0; index < MAX_KERNEL_ROWS; index++) {
    float2 cell = firstCell + float2(0.0, float(index));
    float4 rowOffset = float4((cell.y - center.y) / widthRows);
    if (rowOffset.x >= 2.0) break;
    float4 gateCodes = readFourGates(cell);
    float4 mask = getValueMask(gateCodes);
    float4 values = gateCodes * mask;
    sums += getCubicWeights(rowOffset, softness).x
      * (gateWeights * float4x4(values, mask, step(0.5, gateCodes), float4(1.0)));
    meanSums += getCubicWeights(rowOffset, 1.0).x
      * float2(dot(gateMeanWeights, values), dot(gateMeanWeights, mask));
    lowest = min(lowest, mix(lowest, values, mask));
    highest = max(highest, values);
  }
  if (meanSums.y < 0.01) return float2(0.0);

  sums /= sums.w;
  float code = sums.x + (1.0 - sums.y) * meanSums.x / meanSums.y;
  float minCode = min(min(lowest.x, lowest.y), min(lowest.z, lowest.w));
  float maxCode = max(max(highest.x, highest.y), max(highest.z, highest.w));
  return float2(clamp(code, minCode, maxCode), smoothstep(0.3, 0.7, sums.z));
}

half4 getHatchColor(float2 offsetKm) {
  float phase = abs(fract((offsetKm.x + offsetKm.y) / hatchPeriodKm) - 0.5);
  return half4(0.5, 0.55, 0.6, 1.0) * half(0.08 + 0.25 * smoothstep(0.3, 0.45, phase));
}

half4 main(float2 offsetKm) {
  float2 eastNorth = getEastNorth(float2(offsetKm.x, -offsetKm.y) * (1000.0 / EARTH_RADIUS_M));
  float2 position = float2(
    (getSlantRangeM(length(eastNorth)) - firstGateM) / gateSpacingM + 0.5,
    min(mod(getAzimuthDeg(eastNorth) - firstAzimuthDeg, 360.0), 359.999) / azimuthStepDeg);
  if (position.x < 0.0 || position.x >= gateCount || position.y >= azimuthCount) {
    return lowerPatch.eval(offsetKm);
  }

  float code = readCode(floor(position));
  if (code == CODE_NOT_SCANNED) {
    return hasLowerPatch > 0.5 ? lowerPatch.eval(offsetKm) : getHatchColor(offsetKm);
  }
  if (code == CODE_RANGE_FOLDED) return half4(rangeFoldedColor.rgb1 * rangeFoldedColor.a);

  float2 codeAndOpacity = float2(code, step(0.5, code));
  if (IS_SMOOTHED) codeAndOpacity = interpolateCode(position);
  float radialAzimuthDeg = firstAzimuthDeg + (floor(position.y) + 0.5) * azimuthStepDeg;
  float stormCodes = stormSpeedCodes * cos(radians(radialAzimuthDeg - stormHeadingDeg));
  // The 0.01 keeps a rounding error from dropping a whole code into the texel below it.
  float texel = floor(codeAndOpacity.x + 0.01) - floor(stormCodes + 0.5) - PALETTE_FIRST_CODE;
  return palette.eval(float2(texel + 0.5, 0.5)) * half(codeAndOpacity.y);
}
`;

/**
 * SkSL that draws one patch. Its coordinates are Mercator kilometres from the radar, y down.
 * `isSmoothed` is a constant so that the compiler drops the interpolation from the raw variant.
 */
export function getRadarShaderSource(isSmoothed: boolean): string {
  return `const bool IS_SMOOTHED = ${isSmoothed};${SHADER_BODY}`;
}
