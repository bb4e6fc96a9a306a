import { hasRecordings } from '@tornado/dev/recordings';
import { readFeedRecording } from '@tornado/dev/weather/alerts/recorded-alerts';
import { selectActiveWarnings, selectWarningsAt } from '@tornado/model/warning';
import { describe, expect, it } from 'vitest';

import { parseIemWarnings } from './iem-warnings.ts';
import { parseIemWatches } from './iem-watches.ts';
import { parseNwsAlerts } from './nws-alerts.ts';
import { buildVersions } from './test/build-versions.ts';

function countByKind(warnings) {
  const groups = Map.groupBy(warnings, ({ event, level }) => `${event} ${level}`);
  return Object.fromEntries([...groups].map(([kind, group]) => [kind, group.length]));
}

const wrapInFeatures = (messages) => messages.map((properties) => ({ geometry: null, properties }));

/**
 * Derives the active events without VTEC actions or times: a county is warned until the `ends` of
 * its latest CAP message, unless that message is a Cancel.
 */
function listExpectedIds(messages, timeMs) {
  const messagesByCounty = new Map();
  const sentMessages = messages
    .filter(({ sent }) => Date.parse(sent) <= timeMs)
    .sort((first, second) => Date.parse(first.sent) - Date.parse(second.sent));
  for (const message of sentMessages) {
    const [, , office, phenomenon, significance, number] = message.parameters.VTEC[0].split('.');
    const id = [
      2022,
      significance === 'A' ? 'SPC' : office.slice(1),
      phenomenon,
      significance,
      number,
    ].join('-');
    for (const county of message.geocode.UGC) messagesByCounty.set(id + county, { ...message, id });
  }
  const activeMessages = [...messagesByCounty.values()].filter(
    ({ messageType, ends }) => messageType !== 'Cancel' && timeMs < Date.parse(ends),
  );
  return new Set(activeMessages.map(({ id }) => id));
}

describe.skipIf(!hasRecordings)('recordings', () => {
  it.each([
    [
      'active_20230112T1905Z_tornado-emergency.json',
      {
        'tornadoWarning emergency': 2,
        'severeThunderstormWarning considerable': 3,
        'severeThunderstormWarning base': 3,
        'flashFloodWarning base': 2,
        'tornadoWatch base': 4,
      },
    ],
    [
      'active_20240509T0448Z_outbreak.json',
      {
        'tornadoWarning base': 2,
        'severeThunderstormWarning considerable': 1,
        'severeThunderstormWarning base': 7,
        'flashFloodWarning emergency': 2,
        'flashFloodWarning considerable': 2,
        'flashFloodWarning base': 14,
        'tornadoWatch base': 4,
      },
    ],
  ])('finds the active set and levels of %s', (fileName, expectedCounts) => {
    const recording = readFeedRecording(`alerts/${fileName}`);
    const warnings = selectActiveWarnings(
      buildVersions(recording.features),
      Date.parse(recording.updated),
    );
    expect(parseNwsAlerts(recording).problems).toEqual([]);
    expect(countByKind(warnings)).toEqual(expectedCounts);
  });

  it('has the right active set after each of the 234 lifecycle messages, live and in hindsight', () => {
    const messages = readFeedRecording('alerts/properties-only_202203_lifecycle.json');
    const allVersions = buildVersions(wrapInFeatures(messages));
    const listIds = (warnings) => new Set(warnings.map(({ id }) => id));
    expect(messages).toHaveLength(234);

    for (const timeMs of new Set(
      messages.flatMap(({ sent, ends }) => [sent, ends].map(Date.parse)),
    )) {
      const sentMessages = messages.filter(({ sent }) => Date.parse(sent) <= timeMs);
      const liveWarnings = selectActiveWarnings(
        buildVersions(wrapInFeatures(sentMessages)),
        timeMs,
      );
      const expectedIds = listExpectedIds(messages, timeMs);
      expect(listIds(liveWarnings), new Date(timeMs).toISOString()).toEqual(expectedIds);
      expect(listIds(selectWarningsAt(allVersions, timeMs))).toEqual(expectedIds);
    }
  });

  it('raises the level of exactly the lifecycle warnings whose text confirms a tornado', () => {
    const messages = readFeedRecording('alerts/properties-only_202203_lifecycle.json');
    const versions = buildVersions(wrapInFeatures(messages)).filter(
      ({ event }) => event === 'tornadoWarning',
    );
    const getText = ({ textIds }) => messages.find(({ id }) => id === textIds[0]).description;
    const confirmedVersions = versions.filter((version) => /confirmed/i.test(getText(version)));
    expect(confirmedVersions.length).toBeGreaterThan(0);
    expect(versions.filter(({ level }) => level !== 'base')).toEqual(confirmedVersions);
  });

  it('reads a PDS tornado warning', () => {
    const features = wrapInFeatures(readFeedRecording('alerts/properties-only_202204_pds.json'));
    expect(buildVersions(features)).toMatchObject([{ level: 'pds', isPds: true }]);
  });

  it('reads the Moore emergency from the IEM polygons', () => {
    const { items, problems } = parseIemWarnings(
      readFeedRecording('iem/sbw_20130520T2012Z_moore.geojson'),
    );
    expect(problems).toEqual([]);
    expect(selectWarningsAt(items, Date.parse('2013-05-20T20:12Z'))[0]).toMatchObject({
      id: '2013-OUN-TO-W-0026',
      level: 'emergency',
      isPds: false,
    });
  });

  it('reads the PDS flags of the IEM watches', () => {
    expect(parseIemWatches(readFeedRecording('iem/spcwatch_20240426.geojson')).items).toEqual(
      [139, 140, 141].map((number) => ({ id: `2024-SPC-TO-A-0${number}`, isPds: false })),
    );
  });
});
