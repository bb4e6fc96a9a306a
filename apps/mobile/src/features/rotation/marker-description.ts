import type {
  BoundedLength,
  OfficialMesocyclone,
  OfficialStormTrack,
  OfficialTvs,
} from '@tornado/model/official-markers';
import type { Circulation } from '@tornado/model/rotation';
import type { StormMotion } from '@tornado/model/storm-motion';

import type { Format } from '../settings/use-format';
import type { CoupletMarker, RotationMarker } from './marker';

export interface MarkerFact {
  label: string;
  value: string;
}

interface MarkerDescription {
  title: string;
  /** Most important first. */
  facts: MarkerFact[];
  /** Whole sentences. */
  evidence: string[];
  /** The feature's own official motion, if it has one. */
  motion?: StormMotion | null;
}

const BOUND_PREFIXES = { exact: '', atMost: '≤ ', atLeast: '≥ ' };
const UNREADABLE_TABLE_TEXT =
  'The official product gives no readable measurements for this marker.';

const MESOCYCLONE_CATEGORY_TEXTS = {
  lowBased: 'It reaches down to the lowest part of the storm that the radar sees.',
  elevated: 'It was detected aloft only.',
  weak: 'Its strength rank is under 5, the threshold for a mesocyclone.',
};

export function describeMarker(marker: RotationMarker, format: Format): MarkerDescription {
  switch (marker.type) {
    case 'couplet':
      return describeCouplet(marker, format);
    case 'mesocyclone':
      return describeMesocyclone(marker.feature, format);
    case 'tvs':
      return describeTvs(marker.feature, format);
    case 'stormTrack':
      return describeStormTrack(marker.feature, format);
  }
}

/** Null without possible debris. */
export function describeDebris({ possibleDebris }: Circulation, format: Format): string | null {
  const [lowest] = possibleDebris;
  const highest = possibleDebris.at(-1);
  if (!lowest || !highest) return null;
  return (
    `Correlation falls to ${lowest.minCorrelation.toFixed(2)} in echo of up to ` +
    `${Math.round(lowest.maxReflectivityDbz)} dBZ, seen as high as ` +
    `${format.formatBeamHeight(highest.beamHeightM)}. A tornado may be lofting debris.`
  );
}

function describeCouplet(marker: CoupletMarker, format: Format): MarkerDescription {
  const circulation = marker.feature;
  const { kind, sense, rings, evidence } = circulation;
  const { formatVelocity } = format;
  const reachesLowestBeam = rings[0]?.tiltDeg === evidence.searchedTiltsDeg[0];
  const base = {
    valueM: circulation.baseHeightM,
    bound: reachesLowestBeam ? 'atMost' : 'exact',
  } as const;
  const reachesHighestBeam = rings.at(-1)?.tiltDeg === marker.highestTiltDeg;
  const top = {
    valueM: circulation.topHeightM,
    bound: reachesHighestBeam ? 'atLeast' : 'exact',
  } as const;
  return {
    title: kind === 'tvs' ? 'TVS-level couplet' : 'Meso-level couplet',
    facts: [
      { label: 'ΔV', value: formatVelocity(circulation.deltaVMps) },
      { label: 'Rotational velocity', value: formatVelocity(circulation.rotationalVelocityMps) },
      { label: 'Width', value: format.formatDistance(circulation.widthM) },
      { label: 'Sense', value: sense === 'cyclonic' ? 'Cyclonic' : 'Anticyclonic' },
      { label: 'Base', value: formatBoundedHeight(base, format) },
      { label: 'Top', value: formatBoundedHeight(top, format) },
    ],
    evidence: listCoupletEvidence(circulation, format),
  };
}

function listCoupletEvidence(circulation: Circulation, format: Format): string[] {
  const { kind, rings, evidence, possibleDebris } = circulation;
  const formatTilt = (tiltDeg: number) => `${tiltDeg.toFixed(1)}°`;
  const formatRadialVelocity = (velocityMps: number) =>
    `${format.formatVelocity(Math.abs(velocityMps))} ${velocityMps < 0 ? 'inbound' : 'outbound'}`;
  const tracing = rings.length > 1 ? `, and traced through ${rings.length} tilts` : ' only';

  const sentences = [
    `${formatRadialVelocity(evidence.minVelocityMps)} beside ` +
      `${formatRadialVelocity(evidence.maxVelocityMps)} at ${formatTilt(evidence.strongestTiltDeg)}, ` +
      `in echo of up to ${Math.round(evidence.maxReflectivityDbz)} dBZ.`,
    `Found at ${evidence.detectedTiltsDeg.map(formatTilt).join(', ')}${tracing}.`,
    `A vortex explains ${Math.round(100 * evidence.explainedVariance)}% of the velocity pattern across ${evidence.gateCount} gates.`,
  ];
  if (kind === 'tvs' && possibleDebris.length === 0) {
    sentences.push(
      evidence.hasCorrelationData
        ? 'No sign of possible debris. Many tornadoes show none.'
        : 'This scan has no dual polarization, so possible debris can’t be checked.',
    );
  }
  return sentences;
}

function describeMesocyclone(mesocyclone: OfficialMesocyclone, format: Format): MarkerDescription {
  const { category, attributes } = mesocyclone;
  const title = category === 'weak' ? 'Weak circulation' : 'Mesocyclone';
  const evidence = [
    'Flagged by the radar’s Mesocyclone Detection Algorithm.',
    MESOCYCLONE_CATEGORY_TEXTS[category],
  ];
  if (!attributes) return { title, facts: [], evidence: [...evidence, UNREADABLE_TABLE_TEXT] };

  const { baseHeight, depth } = attributes;
  const { formatVelocity, formatBeamHeight } = format;
  return {
    title,
    facts: [
      { label: 'ΔV', value: formatVelocity(attributes.lowLevelDeltaVMps) },
      {
        label: 'Rotational velocity',
        value: formatVelocity(attributes.lowLevelRotationalVelocityMps),
      },
      { label: 'Width', value: format.formatDistance(2 * mesocyclone.radiusM) },
      { label: 'Sense', value: 'Cyclonic' },
      { label: 'Base', value: formatBoundedHeight(baseHeight, format) },
      { label: 'Top', value: formatBeamHeight(baseHeight.valueM + depth.valueM) },
    ],
    evidence: [
      ...evidence,
      `Strength rank ${attributes.strengthRank} of 25. Rotation peaks at ` +
        `${formatVelocity(attributes.maxRotationalVelocityMps)}, ${formatBeamHeight(attributes.maxRotationHeightM)} up.`,
    ],
    motion: attributes.motion,
  };
}

function describeTvs({ isElevated, attributes }: OfficialTvs, format: Format): MarkerDescription {
  const title = isElevated ? 'Elevated vortex signature' : 'Tornado vortex signature';
  const evidence = ['Flagged by the radar’s Tornado Detection Algorithm.'];
  if (!attributes) return { title, facts: [], evidence: [...evidence, UNREADABLE_TABLE_TEXT] };

  const { formatVelocity, formatBeamHeight } = format;
  return {
    title,
    facts: [
      { label: 'ΔV', value: formatVelocity(attributes.lowLevelDeltaVMps) },
      { label: 'Rotational velocity', value: formatVelocity(attributes.lowLevelDeltaVMps / 2) },
      { label: 'Width', value: 'Gate to gate' },
      { label: 'Sense', value: 'Cyclonic' },
      { label: 'Base', value: formatBoundedHeight(attributes.baseHeight, format) },
      { label: 'Top', value: formatBoundedHeight(attributes.topHeight, format) },
    ],
    evidence: [
      ...evidence,
      `ΔV peaks at ${formatVelocity(attributes.maxDeltaVMps)}, ${formatBeamHeight(attributes.maxDeltaVHeightM)} up.`,
    ],
  };
}

function describeStormTrack(track: OfficialStormTrack, format: Format): MarkerDescription {
  const { stormId, motion, forecastTrack, forecastIntervalMs } = track;
  const evidence = ['The core of a storm cell, as tracked by the radar. It need not be rotating.'];
  if (forecastTrack.length > 1 && forecastIntervalMs !== null) {
    evidence.push(
      `Dots on the map mark its forecast position every ${format.formatDuration(forecastIntervalMs)}.`,
    );
  }
  return { title: stormId ? `Storm cell ${stormId}` : 'Storm cell', facts: [], evidence, motion };
}

function formatBoundedHeight({ valueM, bound }: BoundedLength, format: Format): string {
  return BOUND_PREFIXES[bound] + format.formatBeamHeight(valueM);
}
