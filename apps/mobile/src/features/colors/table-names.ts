import { MAX_COLOR_TABLE_NAME_LENGTH, type SavedColorTable } from '@tornado/model/color-settings';

const PAL_EXTENSION_PATTERN = /(\.pal3?)?(\.txt)?$/i;
/** Room for a space and three digits. */
const MAX_SUFFIX_LENGTH = 4;

/** `baseName`, or the first of "baseName 2", "baseName 3"... that no saved table has. */
export function getUnusedName(baseName: string, savedTables: SavedColorTable[]): string {
  const usedNames = new Set(savedTables.map(({ name }) => name));
  const prefix = baseName.slice(0, MAX_COLOR_TABLE_NAME_LENGTH - MAX_SUFFIX_LENGTH).trim();
  let name = prefix;
  for (let number = 2; usedNames.has(name); number++) name = `${prefix} ${number}`;
  return name;
}

export function getNameFromFileName(fileName: string): string {
  return fileName.replace(PAL_EXTENSION_PATTERN, '').replaceAll('_', ' ').trim();
}

/** Leaves out what any file system or URI gives a meaning to. */
export function getPalFileName(name: string): string {
  return `${name.replaceAll(/[\s\\/:*?"<>|.%#]+/g, ' ').trim() || 'Colors'}.pal`;
}
