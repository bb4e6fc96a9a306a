import { z, ZodError } from 'zod';

import { ApiError, NetworkError } from '../../services/api-client';
import { describeFailure } from '../../services/describe-failure';

const retryDelaySchema = z.object({ retryAfterSeconds: z.number() });

function describeRetryDelay(details: unknown): string {
  const minutes = Math.ceil(
    (retryDelaySchema.safeParse(details).data?.retryAfterSeconds ?? 0) / 60,
  );
  if (minutes <= 1) return 'a minute';
  return minutes <= 60 ? `${minutes} minutes` : `${Math.ceil(minutes / 60)} hours`;
}

/** Says what went wrong with an account action, and what to do next. */
export function describeAccountError(error: Error): string {
  if (error instanceof ZodError && error.issues[0]) return error.issues[0].message;
  if (error instanceof NetworkError) return 'Can’t connect. Check your signal, then try again.';
  if (error instanceof ApiError) {
    switch (error.code) {
      case 'invalid-code':
        return 'That code is wrong or has expired. Check it, or get a new one.';
      case 'rate-limited':
        return `Too many tries. Try again in ${describeRetryDelay(error.details)}.`;
      case 'mail-unavailable':
        return 'We couldn’t send the email. Check the address, or try again later.';
    }
  }
  return `${describeFailure(error)} Try again in a moment.`;
}
