import { z } from 'zod';

/** The request headers that identify one installation of the app and prove ownership of it. */
export const installHeadersSchema = z.object({
  'x-install-id': z.uuid(),
  'x-device-secret': z.uuid(),
});
export type InstallHeaders = z.infer<typeof installHeadersSchema>;
