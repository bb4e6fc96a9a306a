// Alerts modelled on the four products of Omaha's tornado warning 38 of 26 April 2024.
import { createAlertFeatures, type AlertOptions } from './alert-feature.ts';

const MILLS_COUNTY = { sameCodes: ['019129'], areaName: 'Mills, IA' };
const POTTAWATTAMIE_COUNTY = { sameCodes: ['019155'], areaName: 'Pottawattamie, IA' };

export const MINDEN_WARNING_ID = '2024-OAX-TO-W-0038';
export const MINDEN_TIMES_MS = {
  issue: Date.parse('2024-04-26T21:59Z'),
  trim: Date.parse('2024-04-26T22:18Z'),
  emergency: Date.parse('2024-04-26T22:43Z'),
  expiryNotice: Date.parse('2024-04-26T22:54Z'),
  expiry: Date.parse('2024-04-26T23:00Z'),
};

/** Reads a product's LAT...LON line: hundredths of a degree, west positive. */
function parseCorners(latLonLine: string): number[][] {
  return [...latLonLine.matchAll(/(\d+) (\d+)/g)].map(([, lat, lon]) => [
    -Number(lon) / 100,
    Number(lat) / 100,
  ]);
}

export const MINDEN_FIRST_ISSUE: AlertOptions = {
  event: 'tornadoWarning',
  action: 'NEW',
  office: 'OAX',
  eventNumber: 38,
  issueTimeMs: MINDEN_TIMES_MS.issue,
  sentTimeMs: MINDEN_TIMES_MS.issue,
  expiryTimeMs: MINDEN_TIMES_MS.expiry,
  sameCodes: [...MILLS_COUNTY.sameCodes, ...POTTAWATTAMIE_COUNTY.sameCodes],
  areaName: 'Mills, IA; Pottawattamie, IA',
  senderName: 'NWS Omaha/Valley NE',
  description: 'Text of the first issue.',
  corners: parseCorners('4100 9578 4105 9585 4151 9568 4150 9541'),
  level: 'observed',
};

const trim: AlertOptions = {
  ...MINDEN_FIRST_ISSUE,
  ...POTTAWATTAMIE_COUNTY,
  action: 'CON',
  sentTimeMs: MINDEN_TIMES_MS.trim,
  description: 'Text of the continuation.',
  corners: parseCorners('4117 9569 4118 9579 4151 9568 4150 9541'),
};

const emergency: AlertOptions = {
  ...trim,
  action: 'COR',
  sentTimeMs: MINDEN_TIMES_MS.emergency,
  description: 'Text of the emergency.',
  corners: parseCorners('4135 9555 4136 9565 4151 9560 4150 9542'),
  level: 'emergency',
};

export const MINDEN_ALERTS = createAlertFeatures([
  MINDEN_FIRST_ISSUE,
  { ...trim, ...MILLS_COUNTY, action: 'CAN', level: 'base' },
  trim,
  emergency,
  { ...emergency, action: 'EXP', sentTimeMs: MINDEN_TIMES_MS.expiryNotice, level: 'base' },
]);
