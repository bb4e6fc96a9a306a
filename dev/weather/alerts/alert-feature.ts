// Writes alerts in the form that api.weather.gov serves.
import { hash } from 'node:crypto';

import type { Vtec } from '@tornado/formats/alerts/vtec';
import type { WarningEvent, WarningLevel } from '@tornado/model/warning';
import { WARNING_EVENT_NAMES } from '@tornado/model/warning-names';

const EVENT_FORMATS = {
  tornadoWarning: { vtecCode: 'TO.W', threatKey: 'tornadoDamageThreat' },
  severeThunderstormWarning: { vtecCode: 'SV.W', threatKey: 'thunderstormDamageThreat' },
  flashFloodWarning: { vtecCode: 'FF.W', threatKey: 'flashFloodDamageThreat' },
  tornadoWatch: { vtecCode: 'TO.A', threatKey: null },
  severeThunderstormWatch: { vtecCode: 'SV.A', threatKey: null },
};
const DAMAGE_THREATS: Partial<Record<WarningLevel, string>> = {
  considerable: 'CONSIDERABLE',
  pds: 'CONSIDERABLE',
  destructive: 'DESTRUCTIVE',
  emergency: 'CATASTROPHIC',
};
const MESSAGE_TYPES: Partial<Record<Vtec['action'], string>> = { NEW: 'Alert', CAN: 'Cancel' };

export interface AlertOptions {
  event: WarningEvent;
  action: Vtec['action'];
  office: string;
  eventNumber: number;
  issueTimeMs: number;
  sentTimeMs: number;
  expiryTimeMs: number;
  sameCodes: string[];
  areaName: string;
  senderName: string;
  description: string;
  /** `[lon, lat]` corners, without the closing one. A watch has none. */
  corners?: number[][];
  level?: WarningLevel;
  parameters?: Record<string, string[]>;
}

/** The fields that the stand-in itself reads. */
export interface AlertFeature {
  properties: {
    id: string;
    sent: string;
    expires: string;
    messageType: string;
    references: { identifier: string }[];
  };
}

/** Writes the messages of one warning, each referring to those sent before it. */
export function createAlertFeatures(messages: AlertOptions[]) {
  return messages.map((message) =>
    createAlertFeature(
      message,
      messages.filter(({ sentTimeMs }) => sentTimeMs < message.sentTimeMs),
    ),
  );
}

function createAlertFeature(options: AlertOptions, earlierMessages: AlertOptions[]) {
  const { event, action, corners, level = 'base' } = options;
  const { threatKey } = EVENT_FORMATS[event];
  const damageThreat = DAMAGE_THREATS[level];
  return {
    type: 'Feature',
    geometry: corners ? { type: 'Polygon', coordinates: [[...corners, corners[0]]] } : null,
    properties: {
      id: getMessageId(options),
      areaDesc: options.areaName,
      geocode: { SAME: options.sameCodes },
      references: earlierMessages.map((message) => ({
        identifier: getMessageId(message),
        sent: new Date(message.sentTimeMs).toISOString(),
      })),
      sent: new Date(options.sentTimeMs).toISOString(),
      expires: new Date(options.expiryTimeMs).toISOString(),
      status: 'Actual',
      messageType: MESSAGE_TYPES[action] ?? 'Update',
      event: WARNING_EVENT_NAMES[event],
      senderName: options.senderName,
      description: options.description,
      instruction: null,
      parameters: {
        VTEC: [formatVtec(options)],
        ...(event === 'tornadoWarning' && {
          tornadoDetection: [level === 'base' ? 'RADAR INDICATED' : 'OBSERVED'],
        }),
        ...(threatKey && damageThreat && { [threatKey]: [damageThreat] }),
        ...options.parameters,
      },
    },
  };
}

function getMessageId(options: AlertOptions): string {
  const identity = [formatVtec(options), options.sentTimeMs, options.sameCodes].join();
  return `urn:oid:2.49.0.1.840.0.${hash('sha1', identity)}.001.1`;
}

function formatVtec({
  action,
  office,
  event,
  eventNumber,
  issueTimeMs,
  expiryTimeMs,
}: AlertOptions) {
  const start = action === 'NEW' ? formatVtecTime(issueTimeMs) : '000000T0000Z';
  const number = String(eventNumber).padStart(4, '0');
  const { vtecCode } = EVENT_FORMATS[event];
  return `/O.${action}.K${office}.${vtecCode}.${number}.${start}-${formatVtecTime(expiryTimeMs)}/`;
}

function formatVtecTime(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(2, 16).replace(/[-:]/g, '')}Z`;
}
