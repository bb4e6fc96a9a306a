export interface ModelLevel {
  pHpa: number;
  /** Above sea level. */
  hM: number;
  temperatureK: number;
  /** Along the axes of the model's grid. */
  gridUMps: number;
  gridVMps: number;
}

/** The values at one node of a weather model, as the model publishes them. */
export interface ModelColumn {
  surface: ModelLevel & { dewpointK: number };
  /** By falling pressure. Levels under the ground hold extrapolated values. */
  pressureLevels: (ModelLevel & { relativeHumidityPercent: number })[];
}
