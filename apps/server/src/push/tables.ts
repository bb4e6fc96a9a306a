import type { WarningEvent } from '@tornado/model/warning';

export type PushTables = {
  pushSubscriptions: {
    installKey: string;
    pushToken: string;
    timeZone: string;
    events: WarningEvent[];
  };
  pushPlaces: {
    installKey: string;
    name: string;
    /** A PostgreSQL point: `(lon,lat)`. */
    position: string;
  };
  pushDeliveries: {
    warningId: string;
    installKey: string;
    levelRank: number;
    sentAt: Date;
    pushToken: string;
    /** Set from the push service's ticket until its receipt has been read. */
    ticketId: string | null;
  };
};
