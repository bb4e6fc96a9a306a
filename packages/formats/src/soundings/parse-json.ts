import { FormatError } from '@tornado/model/problem';
import { z } from 'zod';

/** Throws a FormatError that names `subject` and the first fault. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>, subject: string): Value {
  try {
    // Python, and so IEM's older responses, write a missing number as a bare NaN, which is not JSON.
    return schema.parse(JSON.parse(text.replaceAll(/\bNaN\b/g, 'null')));
  } catch (cause) {
    const issue = cause instanceof z.ZodError ? cause.issues[0] : undefined;
    const location = issue?.path.length ? ` at ${z.core.toDotPath(issue.path)}` : '';
    const reason = issue?.message ?? String(cause);
    throw new FormatError(`Invalid ${subject}${location}: ${reason}`, { cause });
  }
}
