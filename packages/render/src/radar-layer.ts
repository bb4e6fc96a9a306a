import { parseColor, type ColorTable } from '@tornado/model/color-table';
import { EARTH_RADIUS_M, type LatLon } from '@tornado/model/geo';
import type { Patch } from '@tornado/model/patch';
import type { StormMotion } from '@tornado/model/storm-motion';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';

import { getWorldSize, projectToWorld, type Box } from './camera.ts';
import { getObjectId } from './object-id.ts';
import { convertBoxToRect, recordPicture, type RenderContext } from './painter.ts';
import type { PictureCache } from './picture-cache.ts';
import {
  createProgramShader,
  fillWithShader,
  type PatchInputs,
  type RadarProgram,
} from './radar-program.ts';
import { getRadarShaderSource } from './radar-shader.ts';
import { createCodeShader, createPaletteShader } from './radar-textures.ts';
import type { AnchoredPicture } from './scene.ts';
import { BLEND_MODE_DST_IN, type SkRuntimeEffect, type SkShader } from './skia.ts';

/** The zoom at which a screen point is one Mercator kilometre, the shader's unit. */
const SHADER_ZOOM = Math.log2((2 * Math.PI * EARTH_RADIUS_M) / 1000 / getWorldSize(0));
const HATCH_PERIOD_POINTS = 8;
/** About the length of the shader's source. */
const EFFECT_BYTES = 8000;

/** Only the alpha is used. */
const WEAK_ECHO_MASK: ColorTable = {
  stops: [
    { value: 25, color: '#00000059' },
    { value: 35, color: '#000000FF' },
  ],
  extendsBelow: true,
  rangeFoldedColor: '#000000FF',
};

export interface RadarLayer {
  site: LatLon;
  /**
   * Bottom to top: each patch replaces those before it wherever it has scanned. Textures are cached
   * by object identity, so a patch must not be mutated.
   */
  patches: readonly Patch[];
  /** Cached by object identity. */
  colorTable: ColorTable;
  isSmoothed: boolean;
  /** Subtracted from velocity patches to show storm-relative velocity. */
  stormMotion?: StormMotion;
  /** Lets `drawScene` replace `stormMotion` on the UI thread. */
  isMotionDraggable?: boolean;
  /** Reflectivity of the whole cut. Gates under 35 dBZ in it are dimmed, since their CC is noisy. */
  reflectivityMask?: Patch;
}

function getSinCos(angleDeg: number): number[] {
  return [Math.sin(angleDeg * RADIANS_PER_DEGREE), Math.cos(angleDeg * RADIANS_PER_DEGREE)];
}

function getUniforms(layer: RadarLayer, patch: Patch, zoom: number): PatchInputs['uniforms'] {
  return {
    hasLowerPatch: Number(patch !== layer.patches[0]),
    siteLatSinCos: getSinCos(layer.site.lat),
    elevationSinCos: getSinCos(patch.elevationDeg),
    firstAzimuthDeg: patch.firstAzimuthDeg,
    azimuthStepDeg: patch.azimuthStepDeg,
    azimuthCount: patch.azimuthCount,
    firstGateM: patch.firstGateM,
    gateSpacingM: patch.gateSpacingM,
    gateCount: patch.gateCount,
    hatchPeriodKm: HATCH_PERIOD_POINTS * 2 ** (SHADER_ZOOM - zoom),
    rangeFoldedColor: parseColor(layer.colorTable.rangeFoldedColor).map((channel) => channel / 255),
  };
}

function compileEffect({ skia }: RenderContext, { isSmoothed }: RadarLayer): SkRuntimeEffect {
  const effect = skia.RuntimeEffect.Make(getRadarShaderSource(isSmoothed));
  if (!effect) throw new Error('The radar shader does not compile');
  return effect;
}

function createPatchShader(context: RenderContext, layer: RadarLayer, zoom: number): SkShader {
  const patches = layer.patches.map((patch) => ({
    uniforms: getUniforms(layer, patch, zoom),
    scale: patch.scale,
    codeShader: createCodeShader(context, patch),
    paletteShader: createPaletteShader(context, layer.colorTable, patch),
  }));
  const effect = context.resources.getOrCreate(
    `radar-effect/${layer.isSmoothed}`,
    EFFECT_BYTES,
    () => compileEffect(context, layer),
  );
  const shader = createProgramShader(context.skia, { effect, patches }, layer.stormMotion);
  for (const { codeShader, paletteShader } of patches) {
    codeShader.dispose();
    paletteShader.dispose();
  }
  return shader;
}

/** Its Skia objects go to the UI thread, so the scene owns them and not the evicting cache. */
function buildRadarProgram(
  context: RenderContext,
  pictures: PictureCache,
  layer: RadarLayer,
  zoom: number,
): RadarProgram {
  const { colorTable, isSmoothed } = layer;
  return {
    effect: pictures.getOrRecord(['effect', isSmoothed], () => compileEffect(context, layer)),
    patches: layer.patches.map((patch) => ({
      uniforms: getUniforms(layer, patch, zoom),
      scale: patch.scale,
      codeShader: pictures.getOrRecord(['codes', getObjectId(patch)], () =>
        createCodeShader(context, patch),
      ),
      paletteShader: pictures.getOrRecord(
        ['palette', ...[patch, colorTable].map(getObjectId)],
        () => createPaletteShader(context, colorTable, patch),
      ),
    })),
  };
}

function createLayerShader(context: RenderContext, layer: RadarLayer, zoom: number): SkShader {
  const shader = createPatchShader(context, layer, zoom);
  if (!layer.reflectivityMask) return shader;

  const maskLayer = {
    site: layer.site,
    patches: [layer.reflectivityMask],
    colorTable: WEAK_ECHO_MASK,
    isSmoothed: false,
  };
  const mask = createPatchShader(context, maskLayer, zoom);
  const maskedShader = context.skia.Shader.MakeBlend(BLEND_MODE_DST_IN, shader, mask);
  shader.dispose();
  mask.dispose();
  return maskedShader;
}

/** A square around the radar, in Mercator kilometres, that contains every gate. */
function getCoverageBox({ site, patches }: RadarLayer): Box {
  const rangeM = Math.max(
    0,
    ...patches.map((patch) => patch.firstGateM + patch.gateCount * patch.gateSpacingM),
  );
  const polewardLatRad = Math.abs(site.lat) * RADIANS_PER_DEGREE + rangeM / EARTH_RADIUS_M;
  const radiusKm = rangeM / 1000 / Math.cos(polewardLatRad);
  return { minX: -radiusKm, minY: -radiusKm, maxX: radiusKm, maxY: radiusKm };
}

export function buildRadarPicture(
  context: RenderContext,
  pictures: PictureCache,
  layer: RadarLayer,
  cameraZoom: number,
): AnchoredPicture {
  const zoom = Math.round(cameraZoom);
  const { site, patches, colorTable, isSmoothed, stormMotion, reflectivityMask } = layer;
  const keyParts = [
    ...['radar', zoom, site.lat, site.lon, isSmoothed],
    ...[stormMotion?.headingDeg, stormMotion?.speedMps],
    ...[colorTable, reflectivityMask, ...patches].map(getObjectId),
  ];
  const box = getCoverageBox(layer);
  const bounds = convertBoxToRect(box);
  const picture = pictures.getOrRecord(keyParts, () =>
    recordPicture(context, box, ({ canvas }) =>
      fillWithShader(context.skia, canvas, bounds, createLayerShader(context, layer, zoom)),
    ),
  );
  const draggableRadar = layer.isMotionDraggable
    ? { program: buildRadarProgram(context, pictures, layer, zoom), bounds }
    : undefined;
  return { picture, anchor: projectToWorld(site), zoom: SHADER_ZOOM, draggableRadar };
}
