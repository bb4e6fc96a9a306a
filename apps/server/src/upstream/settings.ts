import { z } from 'zod';

export const upstreamSettings = {
  /** Providers ask that this names the operator and a way to contact them. */
  UPSTREAM_USER_AGENT: z.string().min(1).default('tornado-radar-weather'),
  /** A request fails when the provider takes this long to finish it or to send another 64 kB. */
  UPSTREAM_IDLE_TIMEOUT_MS: z.coerce.number().int().positive().default(15_000),
  /** The Iowa Environmental Mesonet, which several features read. */
  IEM_URL: z.url({ protocol: /^https?$/ }).default('https://mesonet.agron.iastate.edu'),
};
