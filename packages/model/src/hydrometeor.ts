import { z } from 'zod';

/**
 * The gate value and legend label of each class. Values rise with the hazard, so that the maximum of
 * a block of gates keeps hail and possible debris. They must never be averaged or interpolated.
 */
export const HYDROMETEOR_CLASSES = {
  unknown: { value: 1, label: 'Unknown' },
  clutter: { value: 2, label: 'Ground clutter' },
  biological: { value: 3, label: 'Birds or insects' },
  iceCrystals: { value: 4, label: 'Ice crystals' },
  drySnow: { value: 5, label: 'Dry snow' },
  wetSnow: { value: 6, label: 'Wet snow' },
  rain: { value: 7, label: 'Rain' },
  bigDrops: { value: 8, label: 'Big drops' },
  graupel: { value: 9, label: 'Graupel' },
  heavyRain: { value: 10, label: 'Heavy rain' },
  hail: { value: 11, label: 'Hail with rain' },
  possibleDebris: { value: 12, label: 'Possible debris' },
} as const;
export type HydrometeorClass = keyof typeof HYDROMETEOR_CLASSES;

/** The layer in which snow melts, which decides between the rain and the ice classes. */
export const meltingLayerSchema = z.object({
  /** Heights above the antenna; negative when the whole column is frozen. */
  bottomHeightM: z.number(),
  topHeightM: z.number(),
  /**
   * - `brightBand`: measured from wet snow.
   * - `climatology`: assumed from latitude and season, so rain and snow may be confused.
   */
  source: z.enum(['brightBand', 'climatology']),
  /** The start of the volume that the layer was derived from. */
  timeMs: z.number(),
});
export type MeltingLayer = z.infer<typeof meltingLayerSchema>;
