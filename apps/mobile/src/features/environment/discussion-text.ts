import type { Discussion } from '@tornado/model/outlook';

const BODY_PATTERN = /Areas affected[\s\S]*?(?=\s*\.\.\.Please see )/i;

/** "SEVERE POTENTIAL...WATCH LIKELY" becomes "Severe potential, watch likely". */
export function formatSubject({ subject }: Discussion): string {
  return subject.charAt(0) + subject.slice(1).toLowerCase().replaceAll('...', ', ');
}

/** Leaves out the transmission header and the coordinates. Any other layout is returned whole. */
export function extractDiscussionBody(text: string): string {
  return BODY_PATTERN.exec(text)?.[0] ?? text;
}
