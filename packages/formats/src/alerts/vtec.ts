// The Valid Time Event Code, which names one warning across all the messages about it.
import { FormatError } from '@tornado/model/problem';
import type { WarningEvent } from '@tornado/model/warning';
import { z } from 'zod';

const VTEC_PATTERN =
  /^\/(?<productClass>\w)\.(?<action>\w{3})\.\w(?<office>\w{3})\.(?<phenomenon>\w\w)\.(?<significance>\w)\.(?<eventNumber>\d{4})\.(?<startTimeMs>\w{12})-(?<endTimeMs>\w{12})\/$/;
const TIME_PATTERN = /^(\d\d)(\d\d)(\d\d)T(\d\d)(\d\d)Z$/;
const UNSET_TIME = '000000T0000Z';

const EVENTS_BY_CODE: Partial<Record<string, WarningEvent>> = {
  'TO.W': 'tornadoWarning',
  'SV.W': 'severeThunderstormWarning',
  'FF.W': 'flashFloodWarning',
  'TO.A': 'tornadoWatch',
  'SV.A': 'severeThunderstormWatch',
};

const vtecTimeSchema = z
  .string()
  .regex(TIME_PATTERN)
  .transform((text) =>
    text === UNSET_TIME ? null : Date.parse(text.replace(TIME_PATTERN, '20$1-$2-$3T$4:$5Z')),
  )
  .pipe(z.number().nullable());

const vtecSchema = z.object({
  /** Operational, test, experimental, or an experimental code in an operational product. */
  productClass: z.enum(['O', 'T', 'E', 'X']),
  action: z.enum(['NEW', 'CON', 'EXT', 'EXA', 'EXB', 'COR', 'UPG', 'CAN', 'EXP', 'ROU']),
  /** Without its ICAO prefix: `OAX`. */
  office: z.string(),
  phenomenon: z.string(),
  significance: z.string(),
  eventNumber: z.coerce.number(),
  /** Null once the event has begun. */
  startTimeMs: vtecTimeSchema,
  /** Null for "until further notice". */
  endTimeMs: vtecTimeSchema,
});
export type Vtec = z.infer<typeof vtecSchema>;
type EventCode = Pick<Vtec, 'phenomenon' | 'significance'>;

/** Parses `/O.CON.KBMX.TO.W.0028.000000T0000Z-230112T1915Z/`, or throws FormatError. */
export function parseVtec(text: string): Vtec {
  const { data } = vtecSchema.safeParse(VTEC_PATTERN.exec(text.trim())?.groups);
  if (!data) throw new FormatError(`Invalid VTEC string ${text}`);
  return data;
}

/** Undefined for a hazard that the app does not show. */
export function findWarningEvent(code: EventCode): WarningEvent | undefined {
  return EVENTS_BY_CODE[`${code.phenomenon}.${code.significance}`];
}

/** Convective watches are numbered nationally, so every office's piece gets the same id. */
export function formatWarningId(
  {
    office,
    phenomenon,
    significance,
    eventNumber,
  }: EventCode & Pick<Vtec, 'office' | 'eventNumber'>,
  issueTimeMs: number,
): string {
  const year = new Date(issueTimeMs).getUTCFullYear();
  const issuer = significance === 'A' ? 'SPC' : office;
  return [year, issuer, phenomenon, significance, String(eventNumber).padStart(4, '0')].join('-');
}
