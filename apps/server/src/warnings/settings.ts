import { z } from 'zod';

export const warningSettings = {
  NWS_API_URL: z.url({ protocol: /^https?$/ }).default('https://api.weather.gov'),
};
