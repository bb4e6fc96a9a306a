// Humidity is over liquid water at every temperature. Mixing ratios are in kg/kg.
import { clamp } from '@tornado/model/clamp';

export const ZERO_CELSIUS_K = 273.15;
/** In J/(kg K). */
export const DRY_AIR_GAS_CONSTANT = 287.047;
const DRY_AIR_SPECIFIC_HEAT = 1004.67;
/** In J/kg, at 0 °C. */
const VAPORIZATION_HEAT = 2_500_840;
/** Of water to dry air. */
const MOLAR_MASS_RATIO = 0.622;
const POISSON_EXPONENT = DRY_AIR_GAS_CONSTANT / DRY_AIR_SPECIFIC_HEAT;

/** Bolton's fit of saturation vapour pressure: e = 6.112 exp(17.67 T / (T + 243.5)). */
const BOLTON = { pressureHpa: 6.112, slope: 17.67, offsetC: 243.5 };

export function getVaporPressureHpa(dewpointC: number): number {
  return BOLTON.pressureHpa * Math.exp((BOLTON.slope * dewpointC) / (dewpointC + BOLTON.offsetC));
}

function getDewpointC(vaporPressureHpa: number): number {
  const logRatio = Math.log(vaporPressureHpa / BOLTON.pressureHpa);
  return (BOLTON.offsetC * logRatio) / (BOLTON.slope - logRatio);
}

/** The humidity is held to 1-100%, because 0% has no dewpoint. */
export function convertHumidityToDewpointC(tC: number, relativeHumidityPercent: number): number {
  const fraction = clamp(relativeHumidityPercent, 1, 100) / 100;
  return getDewpointC(fraction * getVaporPressureHpa(tC));
}

export function getMixingRatio(pHpa: number, dewpointC: number): number {
  const vaporPressureHpa = getVaporPressureHpa(dewpointC);
  return (MOLAR_MASS_RATIO * vaporPressureHpa) / (pHpa - vaporPressureHpa);
}

/** The temperature at which dry air would have the density of this moist air. */
export function getVirtualTemperatureC(tC: number, mixingRatio: number): number {
  const factor = (1 + mixingRatio / MOLAR_MASS_RATIO) / (1 + mixingRatio);
  return (tC + ZERO_CELSIUS_K) * factor - ZERO_CELSIUS_K;
}

/** The temperature in °C of unsaturated air that starts at `tC` and moves to `toHpa`. */
export function followDryAdiabat(tC: number, fromHpa: number, toHpa: number): number {
  return (tC + ZERO_CELSIUS_K) * (toHpa / fromHpa) ** POISSON_EXPONENT - ZERO_CELSIUS_K;
}

/** dT/d(ln p) = (Rd T + Lv r) / (cp + Lv² r ε / (Rd T²)), the pseudoadiabatic lapse rate. */
function getMoistLapseRate(tC: number, pHpa: number): number {
  const temperatureK = tC + ZERO_CELSIUS_K;
  const latentHeat = VAPORIZATION_HEAT * getMixingRatio(pHpa, tC);
  const expansionWork = DRY_AIR_GAS_CONSTANT * temperatureK;
  const condensationHeatCapacity =
    (latentHeat * VAPORIZATION_HEAT * MOLAR_MASS_RATIO) / (expansionWork * temperatureK);
  return (expansionWork + latentHeat) / (DRY_AIR_SPECIFIC_HEAT + condensationHeatCapacity);
}

/** The same for saturated air. It takes one midpoint step, so keep steps within about 25 hPa. */
export function followMoistAdiabat(tC: number, fromHpa: number, toHpa: number): number {
  const logStep = Math.log(toHpa / fromHpa);
  const midpointC = tC + (getMoistLapseRate(tC, fromHpa) * logStep) / 2;
  return tC + getMoistLapseRate(midpointC, Math.sqrt(fromHpa * toHpa)) * logStep;
}

/** The lifting condensation level, from Bolton's T = 56 + 1 / (1 / (Td - 56) + ln(T / Td) / 800). */
export function getLclPressureHpa(pHpa: number, tC: number, mixingRatio: number): number {
  const temperatureK = tC + ZERO_CELSIUS_K;
  const vaporPressureHpa = (pHpa * mixingRatio) / (MOLAR_MASS_RATIO + mixingRatio);
  const dewpointK = getDewpointC(vaporPressureHpa) + ZERO_CELSIUS_K;
  const lclK = 56 + 1 / (1 / (dewpointK - 56) + Math.log(temperatureK / dewpointK) / 800);
  return Math.min(pHpa, pHpa * (lclK / temperatureK) ** (1 / POISSON_EXPONENT));
}
