import type { ChartRotation, RotationPass } from '@tornado/model/life-chart';
import type { ScanDetail } from '@tornado/model/radar-api';
import type { Circulation, RotationFrame } from '@tornado/model/rotation';

/** Reduces one volume's rotation frames to what a life chart needs. */
export function createRotationPasses(
  { scanId, cuts }: ScanDetail,
  frames: readonly RotationFrame[],
): RotationPass[] {
  return frames.map(({ cutIndex, timeMs, circulations }) => {
    const sweepTimesMs = cuts[cutIndex]?.sweepTimesMs ?? {};
    return {
      scanId,
      timeMs: Math.min(timeMs, ...Object.values(sweepTimesMs)),
      hasCorrelationData: 'CC' in sweepTimesMs,
      rotations: circulations.map(summarizeCirculation),
    };
  });
}

export function summarizeCirculation(circulation: Circulation): ChartRotation {
  const { lat, lon, sense, deltaVMps, possibleDebris, rings } = circulation;
  return {
    lat,
    lon,
    isCyclonic: sense === 'cyclonic',
    deltaVMps,
    hasPossibleDebris: possibleDebris.length > 0,
    rings: rings.map((ring) => ({
      beamHeightM: Math.round(ring.beamHeightM),
      deltaVMps: ring.deltaVMps,
    })),
  };
}
