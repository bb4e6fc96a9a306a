import { TZDate } from '@date-fns/tz';

import { useTheme } from '../../ui/theme';
import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../../ui/tokens';
import type { DateTimeFieldProps } from './date-time-field';

/** `2013-05-20T15:16`, as the input element takes it. */
function formatLocalTime(timeMs: number, timeZone: string): string {
  return new TZDate(timeMs, timeZone).toISOString().slice(0, 16);
}

function parseLocalTime(text: string, timeZone: string): number | null {
  const fields = /^([1-9]\d{3})-(\d\d)-(\d\d)T(\d\d):(\d\d)/.exec(text)?.slice(1).map(Number);
  if (!fields) return null;
  const [year, month, day, hour, minute] = fields as [number, number, number, number, number];
  return new TZDate(year, month - 1, day, hour, minute, timeZone).getTime();
}

/** The browser's own date and time picker. */
export function DateTimeField({ timeMs, timeZone, allowedSpan, onChange }: DateTimeFieldProps) {
  const { name: themeName, colors } = useTheme();
  return (
    // Uncontrolled, because a controlled input would discard a half-typed date.
    <input
      key={timeZone}
      type="datetime-local"
      aria-label="Date and time"
      defaultValue={timeMs === null ? '' : formatLocalTime(timeMs, timeZone)}
      min={formatLocalTime(allowedSpan.startTimeMs, timeZone)}
      max={formatLocalTime(allowedSpan.endTimeMs, timeZone)}
      style={{
        height: SIZE.mainButton,
        paddingInline: SPACING.lg,
        border: `1px solid ${colors.line}`,
        borderRadius: RADIUS.card,
        backgroundColor: colors.surface,
        color: colors.text,
        colorScheme: themeName,
        fontFamily: TYPOGRAPHY.body.fontFamily,
        fontSize: TYPOGRAPHY.heading.fontSize,
      }}
      onChange={(event) => onChange(parseLocalTime(event.target.value, timeZone))}
    />
  );
}
