// A second implementation of STP that shares no code or method with the product's: it integrates in
// height, and lifts the parcel by conserving Bolton's equivalent potential temperature.
const STEP_M = 10;
const GRAVITY_MPS2 = 9.81;
const POISSON_EXPONENT = 0.2857;

export type ShownLevel = Record<
  'pHpa' | 'heightM' | 'temperatureK' | 'dewpointK' | 'uMps' | 'vMps',
  number
>;

const getSum = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

function resampleLevels(levels: ShownLevel[]): ShownLevel[] {
  return Array.from({ length: levels.at(-1).heightM / STEP_M }, (_, index) => {
    const upperIndex = levels.findIndex(({ heightM }) => heightM > index * STEP_M);
    const [lower, upper] = levels.slice(upperIndex - 1);
    const fraction = (index * STEP_M - lower.heightM) / (upper.heightM - lower.heightM);
    const entries = Object.entries(lower).map(([key, value]) => [
      key,
      value + (upper[key] - value) * fraction,
    ]);
    return Object.fromEntries(entries);
  });
}

function getMassWeightedMean(samples: ShownLevel[], getValue: (sample: ShownLevel) => number) {
  const getDensity = (sample: ShownLevel) => sample.pHpa / sample.temperatureK;
  return (
    getSum(samples.map((sample) => getValue(sample) * getDensity(sample))) /
    getSum(samples.map(getDensity))
  );
}

function getSaturationRatio(pHpa: number, temperatureK: number): number {
  const vaporHpa = 6.112 * Math.exp((17.67 * (temperatureK - 273.15)) / (temperatureK - 29.65));
  return (0.622 * vaporHpa) / (pHpa - vaporHpa);
}

function getSaturatedThetaE(pHpa: number, temperatureK: number): number {
  const ratio = getSaturationRatio(pHpa, temperatureK);
  const thetaK = temperatureK * (1000 / pHpa) ** (0.2854 * (1 - 0.28 * ratio));
  return thetaK * Math.exp((3376 / temperatureK - 2.54) * ratio * (1 + 0.81 * ratio));
}

function liftParcel(samples: ShownLevel[]) {
  const mixedLayer = samples.filter(({ pHpa }) => pHpa >= samples[0].pHpa - 100);
  const thetaK = getMassWeightedMean(
    mixedLayer,
    ({ pHpa, temperatureK }) => temperatureK * (1000 / pHpa) ** POISSON_EXPONENT,
  );
  const startRatio = getMassWeightedMean(mixedLayer, ({ pHpa, dewpointK }) =>
    getSaturationRatio(pHpa, dewpointK),
  );
  const getDryParcelK = (pHpa: number) => thetaK * (pHpa / 1000) ** POISSON_EXPONENT;
  const lcl = samples.find(
    ({ pHpa }) => getSaturationRatio(pHpa, getDryParcelK(pHpa)) <= startRatio,
  );
  const thetaE = getSaturatedThetaE(lcl.pHpa, getDryParcelK(lcl.pHpa));

  const result = { cape: 0, cin: 0, lclM: lcl.heightM };
  let parcelK = 0;
  for (const { pHpa, temperatureK, dewpointK } of samples) {
    if (pHpa >= lcl.pHpa) parcelK = getDryParcelK(pHpa);
    else while (getSaturatedThetaE(pHpa, parcelK) > thetaE) parcelK -= 0.01;
    const parcelVirtualK =
      parcelK * (1 + 0.61 * Math.min(startRatio, getSaturationRatio(pHpa, parcelK)));
    const virtualK = temperatureK * (1 + 0.61 * getSaturationRatio(pHpa, dewpointK));
    const energy = GRAVITY_MPS2 * (parcelVirtualK / virtualK - 1) * STEP_M;
    if (energy > 0 && pHpa < lcl.pHpa) result.cape += energy;
    if (energy < 0 && pHpa > 500) result.cin += energy;
  }
  return result;
}

function measureWinds(samples: ShownLevel[]) {
  const getMeanWind = (bottomM: number, topM: number) => {
    const layer = samples.slice(bottomM / STEP_M, topM / STEP_M + 1);
    return ['uMps', 'vMps'].map((key) => getMassWeightedMean(layer, (sample) => sample[key]));
  };
  const [meanU, meanV] = getMeanWind(0, 6000);
  const [lowU, lowV] = getMeanWind(0, 500);
  const [highU, highV] = getMeanWind(5500, 6000);
  const deviationRad = Math.atan2(highV - lowV, highU - lowU) - Math.PI / 2;
  const stormU = meanU + 7.5 * Math.cos(deviationRad);
  const stormV = meanV + 7.5 * Math.sin(deviationRad);

  const helicityTerms = samples.slice(0, 1000 / STEP_M).map(({ uMps, vMps }, index) => {
    const next = samples[index + 1];
    return (vMps - stormV) * (next.uMps - uMps) - (uMps - stormU) * (next.vMps - vMps);
  });
  const [surface, top] = [samples[0], samples[6000 / STEP_M]];
  return {
    helicity: getSum(helicityTerms),
    shearMps: Math.hypot(top.uMps - surface.uMps, top.vMps - surface.vMps),
  };
}

export function applyStpFormula({ cape, cin, lclM, helicity, shearMps }): number {
  const lclTerm = lclM < 1000 ? 1 : Math.max(0, (2000 - lclM) / 1000);
  const shearTerm = shearMps < 12.5 ? 0 : Math.min(1.5, shearMps / 20);
  const cinTerm = cin > -50 ? 1 : Math.max(0, (200 + cin) / 150);
  return (cape / 1500) * lclTerm * (helicity / 150) * shearTerm * cinTerm;
}

export function computeReferenceStp(levels: ShownLevel[]): number {
  const samples = resampleLevels(levels);
  return applyStpFormula({ ...liftParcel(samples), ...measureWinds(samples) });
}
