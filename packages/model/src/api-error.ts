import { z } from 'zod';

/** The body of every error response. */
export const apiErrorSchema = z.object({
  /** A stable kebab-case identifier that clients branch on, such as `not-found`. */
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
