// The wording that the app and push notifications share.
import type { Warning, WarningEvent } from './warning.ts';

export const WARNING_EVENT_NAMES: Record<WarningEvent, string> = {
  tornadoWarning: 'Tornado Warning',
  severeThunderstormWarning: 'Severe Thunderstorm Warning',
  flashFloodWarning: 'Flash Flood Warning',
  tornadoWatch: 'Tornado Watch',
  severeThunderstormWatch: 'Severe Thunderstorm Watch',
};

/** What people inside the area should do. */
export const WARNING_ADVICE: Record<WarningEvent, { action: string; detail: string }> = {
  tornadoWarning: {
    action: 'Take cover now.',
    detail: 'Go to a shelter, or an inside room on the lowest floor. Protect your head.',
  },
  severeThunderstormWarning: {
    action: 'Get indoors now.',
    detail: 'Stay in a sturdy building, away from windows.',
  },
  flashFloodWarning: {
    action: 'Move to higher ground.',
    detail: 'Never walk or drive into flood water.',
  },
  tornadoWatch: {
    action: 'Be ready to take cover.',
    detail: 'Tornadoes are possible. Know where you will shelter if a warning comes.',
  },
  severeThunderstormWatch: {
    action: 'Be ready to get indoors.',
    detail: 'Large hail and damaging wind are possible.',
  },
};

/** The event's name with its level: "Tornado Emergency", "PDS Tornado Watch". */
export function getWarningTitle({ event, level }: Pick<Warning, 'event' | 'level'>): string {
  const eventName = WARNING_EVENT_NAMES[event];
  switch (level) {
    case 'emergency':
      return eventName.replace('Warning', 'Emergency');
    case 'pds':
      return `PDS ${eventName}`;
    case 'destructive':
      return `Destructive ${eventName}`;
    case 'considerable':
      return `Considerable ${eventName}`;
    case 'observed':
      return `Observed ${eventName}`;
    case 'base':
      return eventName;
  }
}
