import type { Flash, LightningBlock } from '@tornado/model/lightning';
import { MS_PER_MINUTE } from '@tornado/model/units';
import type { MapOverlay } from '@tornado/render/overlay';

const AGE_STEP_MS = 2 * MS_PER_MINUTE;
/** Newest first. A dark rim keeps a white dot visible on every radar colour and on the light map. */
const AGE_STYLES = [
  { color: '#FFFFFFFF', rimColor: '#0A0F16FF', radius: 3.2 },
  { color: '#FFFFFFC0', rimColor: '#0A0F16A0', radius: 2.6 },
  { color: '#FFFFFF90', rimColor: '#0A0F1670', radius: 2.3 },
  { color: '#FFFFFF68', rimColor: '#0A0F1650', radius: 2 },
  { color: '#FFFFFF48', rimColor: '#0A0F1638', radius: 2 },
];
export const DISPLAY_DURATION_MS = AGE_STYLES.length * AGE_STEP_MS;
/** Typical of flashes inside a storm. The satellites measure no height. */
const ILLUSTRATIVE_HEIGHT_M = 9000;

/** The flashes of the ten minutes up to `timeMs`, in the order of AGE_STYLES. */
export function groupFlashesByAge(blocks: readonly LightningBlock[], timeMs: number): Flash[][] {
  const groups = AGE_STYLES.map((): Flash[] => []);
  for (const { flashes } of blocks) {
    for (const flash of flashes)
      groups[Math.floor((timeMs - flash.timeMs) / AGE_STEP_MS)]?.push(flash);
  }
  return groups;
}

export function createFlashOverlay(ageGroups: Flash[][]): MapOverlay {
  const pointSets = AGE_STYLES.map((style, index) => ({
    ...style,
    positions: ageGroups[index]!,
    heightM: ILLUSTRATIVE_HEIGHT_M,
  }));
  return { pointSets: pointSets.filter(({ positions }) => positions.length > 0).reverse() };
}
