import type { WarningEvent, WarningLevel } from '@tornado/model/warning';

interface ImpactTags {
  /** `CONSIDERABLE`, `DESTRUCTIVE` or `CATASTROPHIC`. */
  damageThreat?: string | null;
  /** `RADAR INDICATED`, `OBSERVED` or `POSSIBLE`. */
  tornadoDetection?: string | null;
}

export function getWarningLevel(event: WarningEvent, tags: ImpactTags): WarningLevel {
  const isTornadoWarning = event === 'tornadoWarning';
  switch (tags.damageThreat) {
    case 'CATASTROPHIC':
      return 'emergency';
    case 'DESTRUCTIVE':
      return 'destructive';
    case 'CONSIDERABLE':
      return isTornadoWarning ? 'pds' : 'considerable';
    default:
      return isTornadoWarning && tags.tornadoDetection === 'OBSERVED' ? 'observed' : 'base';
  }
}
