import { z } from 'zod';

export const MAX_DIAGNOSTIC_EVENT_COUNT = 50;
export const DIAGNOSTIC_RETENTION_DAYS = 30;
const MAX_DETAIL_LENGTH = 4000;

const diagnosticEventSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('screen'), detail: z.string().regex(/^\w{1,60}$/) }),
  z.object({ kind: z.literal('error'), detail: z.string().max(MAX_DETAIL_LENGTH) }),
]);
export type DiagnosticEvent = z.infer<typeof diagnosticEventSchema>;

export const diagnosticBatchSchema = z.object({
  appVersion: z.string().regex(/^[\w.+-]{1,30}$/),
  platform: z.enum(['ios', 'android', 'web']),
  events: z.array(diagnosticEventSchema).min(1).max(MAX_DIAGNOSTIC_EVENT_COUNT),
});
export type DiagnosticBatch = z.infer<typeof diagnosticBatchSchema>;

const URL_PATTERN = /\b[a-z]+:\/\/[^\s)"']+/gi;

/** A stack frame keeps its script name and position. Any other URL can name a place or a share. */
function redactUrl(url: string): string {
  const lastSegment = url.slice(url.lastIndexOf('/') + 1);
  return /^[\w.-]+\.js:\d+:\d+$/.test(lastSegment) ? lastSegment : '[url]';
}

// The server runs these on untrusted text, so each must match in linear time.
const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/(?<![\w.+'-])[\w.+'-]+@[\w-]+\.[\w.-]+/g, '[email]'],
  [/\beyJ[\w.-]+/g, '[token]'],
  [/\b[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}[\w.-]*/gi, '[id]'],
  // Coordinates.
  [/-?\b\d{1,3}\.\d+/g, '[number]'],
  // PostgreSQL cannot store NUL in text.
  [/\0/g, ''],
];

/** Removes from an error's text whatever could identify a person or a place, and truncates it. */
export function redactErrorDetail(detail: string): string {
  let redacted = detail.slice(0, MAX_DETAIL_LENGTH).replace(URL_PATTERN, redactUrl);
  for (const [pattern, replacement] of REDACTIONS)
    redacted = redacted.replace(pattern, replacement);
  return redacted.slice(0, MAX_DETAIL_LENGTH);
}
