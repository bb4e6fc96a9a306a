import { GRID_HEIGHT_M } from '@tornado/model/grid';

import type { Program } from './gl-program.ts';
import { getPaletteTexture, getTexelValue, getVoxelTexture, MAX_BYTE } from './grid-textures.ts';
import { CORE_DBZ, getMarchShader } from './march-shader.ts';
import { RAY_VERTEX_SHADER, type PassContext, type PassFrame } from './render-pass.ts';
import { HEIGHT_EXAGGERATION } from './scene-space.ts';
import { MAX_SHELL_COUNT, selectVisibleShells } from './shells.ts';
import type { VolumeScene } from './volume-scene.ts';

const REFLECTIVITY_SHADERS = { vertex: RAY_VERTEX_SHADER, fragment: getMarchShader(false) };
const COLOR_FIELD_SHADERS = { vertex: RAY_VERTEX_SHADER, fragment: getMarchShader(true) };

const QUALITY_SETTINGS = {
  still: { stepCount: 192, refinementCount: 2 },
  moving: { stepCount: 60, refinementCount: 1 },
};
/**
 * In weaker echo CC is noise, and the anvil's outflow would hide the velocities of the core. The
 * grid's blur lowers the 35 dBZ of the debris rule to about this.
 */
const MIN_COLOR_FIELD_DBZ = 32;
const UNREACHABLE_TEXEL_VALUE = 2;

export function drawStorm(context: PassContext, scene: VolumeScene, frame: PassFrame): void {
  const { reflectivity, colorField, thresholdDbz } = scene;
  const { box, topHeightM, levelCount, scale } = reflectivity.grid;
  const { stepCount, refinementCount } = QUALITY_SETTINGS[frame.quality];
  const program = context.bindProgram(colorField ? COLOR_FIELD_SHADERS : REFLECTIVITY_SHADERS);
  const reflectivityTexture = getVoxelTexture(context, reflectivity.grid);
  if (colorField) {
    const shellTexture = getVoxelTexture(context, colorField.grid);
    program.setTextures({ reflectivityTexture, shellTexture });
    program.setFloat('minShellDbz', Math.max(thresholdDbz, MIN_COLOR_FIELD_DBZ));
  } else {
    const paletteTexture = getPaletteTexture(context, reflectivity);
    program.setTextures({ reflectivityTexture, paletteTexture });
  }
  const modelUnitsPerMeter = (2 * HEIGHT_EXAGGERATION[box.widthM]) / box.widthM;
  const echoTopM = Math.min(topHeightM + GRID_HEIGHT_M / levelCount, GRID_HEIGHT_M);
  program.setFloat('gridHeight', GRID_HEIGHT_M * modelUnitsPerMeter);
  program.setFloat('echoTopHeight', echoTopM * modelUnitsPerMeter);
  program.setFloat('fullScaleDbz', MAX_BYTE / scale);
  program.setFloat('thresholdDbz', thresholdDbz);
  program.setFloat('stepCount', stepCount);
  program.setFloat('refinementCount', refinementCount);
  program.setMatrix('clipToDirection', frame.clipToDirection);
  program.setVector3('eyePosition', frame.eyePosition);
  program.setVector3('lightDirection', frame.lightDirection);
  setShellUniforms(program, scene);
  context.gl.drawArrays(context.gl.TRIANGLES, 0, 3);
}

function setShellUniforms(program: Program, scene: VolumeScene): void {
  const { grid, colorTable } = scene.colorField ?? scene.reflectivity;
  const levels = new Float32Array(4 * (MAX_SHELL_COUNT + 1)).fill(UNREACHABLE_TEXEL_VALUE);
  const styles = new Float32Array(levels.length);
  selectVisibleShells(grid.product, colorTable, scene.thresholdDbz).forEach((shell, index) => {
    const color = shell.rgba.slice(0, 3).map((channel) => channel / MAX_BYTE);
    const alphas = [shell.faceAlpha, shell.rimAlpha].map(
      (alpha) => (alpha * shell.rgba[3]) / MAX_BYTE,
    );
    const isCore = grid.product !== 'REF' || shell.value >= CORE_DBZ;
    const inwardSign = shell.isInverted ? -1 : 1;
    levels.set([...color, getTexelValue(grid, shell.value)], 4 * index);
    styles.set([...alphas, inwardSign, Number(isCore)], 4 * index);
  });
  program.setVector4('shellLevels', levels);
  program.setVector4('shellStyles', styles);
}
