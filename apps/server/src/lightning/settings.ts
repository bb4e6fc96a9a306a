import { z } from 'zod';

export const SATELLITE_PLACEHOLDER = '{satellite}';

export const lightningSettings = {
  /** The placeholder stands for a satellite's number, such as 19. */
  GOES_BUCKET_URL_TEMPLATE: z
    .string()
    .regex(/^https?:\/\//)
    .includes(SATELLITE_PLACEHOLDER)
    .default(`https://noaa-goes${SATELLITE_PLACEHOLDER}.s3.amazonaws.com`),
};
