import { warningEventSchema, type WarningEvent } from '@tornado/model/warning';
import { WARNING_EVENT_NAMES } from '@tornado/model/warning-names';

import { Card } from '../../ui/card';
import { ToggleRow } from '../../ui/toggle-row';

interface EventOptionsProps {
  events: WarningEvent[];
  onChange: (events: WarningEvent[]) => void;
}

export function EventOptions({ events, onChange }: EventOptionsProps) {
  return (
    <Card variant="rows">
      {warningEventSchema.options.map((event, index) => (
        <ToggleRow
          key={event}
          title={WARNING_EVENT_NAMES[event]}
          hasDivider={index > 0}
          isOn={events.includes(event)}
          onChange={(isOn) =>
            onChange(isOn ? [...events, event] : events.filter((other) => other !== event))
          }
        />
      ))}
    </Card>
  );
}
