import { MINDEN_ALERTS } from '@tornado/dev/weather/alerts/minden-warning';
import { FormatError } from '@tornado/model/problem';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseNwsAlerts } from './nws-alerts.ts';

const [ALERT] = MINDEN_ALERTS;

const parseAlerts = (...features) => parseNwsAlerts({ features });
const changeProperties = (changes) => ({
  ...ALERT,
  properties: { ...ALERT.properties, ...changes },
});
const changeParameters = (changes) =>
  changeProperties({ parameters: { ...ALERT.properties.parameters, ...changes } });

it.each([
  ['status', changeProperties({ status: 'Test' })],
  ['VTEC class', changeParameters({ VTEC: ['/T.NEW.KOAX.TO.W.0038.240426T2159Z-240426T2300Z/'] })],
])('drops a message whose %s marks a test', (_, alert) => {
  expect(parseAlerts(alert)).toEqual({ items: [], problems: [] });
});

it('reports an alert with an impossible VTEC time', () => {
  const alert = changeParameters({ VTEC: ['/O.NEW.KOAX.TO.W.0038.240426T2159Z-241326T2300Z/'] });
  expect(parseAlerts(alert).problems).toMatchObject([{ code: 'malformed-feature' }]);
});

it('keeps an alert whose polygon is malformed, so that its counties can be drawn', () => {
  const alert = { ...ALERT, geometry: { type: 'Polygon', coordinates: [[[0, 0]]] } };
  expect(parseAlerts(alert).items).toMatchObject([
    { polygons: null, zoneCodes: ['019129', '019155'] },
  ]);
});

it('converts hail and wind tags to SI units', () => {
  const [alert] = parseAlerts(
    changeParameters({ maxHailSize: ['Up to .75'], maxWindGust: ['70 MPH'] }),
  ).items;
  expect(alert).toMatchObject({ hailDiameterM: 0.01905, windGustMps: 31.29 });
});

it('rejects a body that is not a feature collection', () => {
  expect(() => parseNwsAlerts({ title: 'Bad Request', status: 400 })).toThrow(FormatError);
});

it('keeps a valid alert beside any malformed one', () => {
  const propertyName = fc.constantFrom(...Object.keys(ALERT.properties));
  const malformedAlert = fc.oneof(
    fc.jsonValue(),
    fc.dictionary(propertyName, fc.jsonValue()).map(changeProperties),
  );
  const [expectedAlert] = parseAlerts(ALERT).items;
  fc.assert(
    fc.property(malformedAlert, (alert) => {
      expect(parseAlerts(alert, ALERT).items.at(-1)).toEqual(expectedAlert);
    }),
  );
});

it('reads a hail size that overflows as missing', () => {
  const alert = changeParameters({ maxHailSize: ['9'.repeat(400)] });
  expect(parseAlerts(alert).items[0].hailDiameterM).toBeNull();
});
