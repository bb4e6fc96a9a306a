import type { Flash } from '@tornado/model/lightning';
import { MS_PER_SECOND } from '@tornado/model/units';

const MEMORY_FILE_PATH = '/glm-output.nc';
const TIME_SCALE_SECONDS = 25 / 65_535;
const TIME_OFFSET_SECONDS = -5;
const ENERGY_SCALE_J = 1e-15;
const ENERGY_CODE = 200;

/** The flash variables of a GLM Level 2 file, packed as in current files. */
export async function writeGlmFile(flashes: Flash[], startTimeMs: number): Promise<Uint8Array> {
  const h5wasm = await import('h5wasm');
  const { FS } = await h5wasm.ready;
  const file = new h5wasm.File(MEMORY_FILE_PATH, 'w');

  function addPackedVariable(
    name: string,
    getCode: (flash: Flash, index: number) => number,
    scale = 1,
    offset = 0,
  ) {
    const variable = file.create_dataset({ name, data: Int16Array.from(flashes, getCode) });
    variable.create_attribute('_Unsigned', 'true');
    variable.create_attribute('scale_factor', Float32Array.of(scale));
    variable.create_attribute('add_offset', Float32Array.of(offset));
    return variable;
  }

  file.create_dataset({ name: 'flash_lat', data: Float32Array.from(flashes, ({ lat }) => lat) });
  file.create_dataset({ name: 'flash_lon', data: Float32Array.from(flashes, ({ lon }) => lon) });
  addPackedVariable('flash_id', (_flash, index) => index);
  addPackedVariable('flash_quality_flag', () => 0);
  addPackedVariable('flash_energy', () => ENERGY_CODE, ENERGY_SCALE_J);
  const timeVariable = addPackedVariable(
    'flash_time_offset_of_first_event',
    ({ timeMs }) =>
      Math.round(
        ((timeMs - startTimeMs) / MS_PER_SECOND - TIME_OFFSET_SECONDS) / TIME_SCALE_SECONDS,
      ),
    TIME_SCALE_SECONDS,
    TIME_OFFSET_SECONDS,
  );
  const baseTime = new Date(startTimeMs).toISOString().replace('T', ' ').replace('Z', '');
  timeVariable.create_attribute('units', `seconds since ${baseTime}`);
  file.close();

  const bytes = FS.readFile(MEMORY_FILE_PATH);
  FS.unlink(MEMORY_FILE_PATH);
  return bytes;
}
