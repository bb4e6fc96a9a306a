import { ApiError, NetworkError } from './api-client';

const CAUSES_BY_ERROR_CODE: Record<string, string> = {
  'upstream-unavailable': 'The data provider isn’t answering.',
  busy: 'Our server is busy.',
  'rate-limited': 'You’ve loaded a lot in a short time.',
  // A captive portal, or a proxy whose server is down.
  'invalid-response': 'Our server can’t be reached.',
};

/** One sentence on why a request failed. It blames the user's connection only when that may be so. */
export function describeFailure(error: unknown): string {
  if (error instanceof NetworkError) return 'Check your connection.';
  if (!(error instanceof ApiError)) return 'Something went wrong.';
  return CAUSES_BY_ERROR_CODE[error.code] ?? 'Our server is having trouble.';
}
